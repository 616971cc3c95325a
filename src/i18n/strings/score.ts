import { defineStrings } from '@/i18n/defineStrings';

export const score = defineStrings({
  'pt-BR': {
    label: 'Pontuação',
    outOf: 'de 100',
    summary: 'Pontuação {{score}} de 100',
    none: 'Sem pontuação',
    band: { good: 'Boa', fair: 'Regular', poor: 'Ruim' },
    incomplete: 'Dados incompletos',
    missing: 'Sem valor confiável para {{nutriments}}.',
    unknownAddedSugar: 'Açúcar adicionado desconhecido',
    totalSugars: 'Não entrou na pontuação. Açúcares totais: {{amount}} por {{basis}}.',
    prepared: 'Calculada para o produto depois do preparo.',
    explanation: {
      title: 'Como calculamos',
      headings: {
        formula: 'A conta',
        bands: 'As faixas',
        flags: 'Os alertas',
        otherScales: 'Outras escalas',
      },
      base: 'Ponto de partida',
      energy: 'Calorias',
      fiber: 'Fibras',
      protein: 'Proteínas',
      formula:
        'Usamos os valores por {{basis}}. Cada “alto em” tira 15 pontos, e cada 25 kcal tiram 1, até 20. Cada grama de fibra soma 2 e cada grama de proteína soma 1, até 10 cada. O resultado é arredondado e fica entre 0 e 100.',
      bands:
        'Boa: 70 a 100. Regular: 40 a 69. Ruim: 0 a 39. A fórmula é generosa e não considera aditivos, então olhe também os alertas e os ingredientes.',
      flags:
        'Os alertas “alto em” são cálculo nosso. A embalagem pode não ter o selo oficial: leite, óleo e queijo são isentos por lei.',
      otherScales:
        'Nutri-Score (de A, melhor, a E) e NOVA (de 1, in natura, a 4, ultraprocessado) vêm do Open Food Facts e não entram na conta.',
    },
  },
  en: {
    label: 'Score',
    outOf: 'out of 100',
    summary: 'Score {{score}} out of 100',
    none: 'No score',
    band: { good: 'Good', fair: 'Fair', poor: 'Poor' },
    incomplete: 'Incomplete data',
    missing: 'No reliable value for {{nutriments}}.',
    unknownAddedSugar: 'Added sugar unknown',
    totalSugars: 'It is not counted in the score. Total sugars: {{amount}} per {{basis}}.',
    prepared: 'Calculated for the product as prepared.',
    explanation: {
      title: 'How we calculate',
      headings: {
        formula: 'The formula',
        bands: 'The bands',
        flags: 'The flags',
        otherScales: 'Other scales',
      },
      base: 'Starting point',
      energy: 'Calories',
      fiber: 'Fibre',
      protein: 'Protein',
      formula:
        'We use the values per {{basis}}. Each “high in” takes off 15 points, and every 25 kcal takes off 1, up to 20. Each gram of fibre adds 2 and each gram of protein adds 1, up to 10 each. The result is rounded and kept between 0 and 100.',
      bands:
        'Good: 70 to 100. Fair: 40 to 69. Poor: 0 to 39. The formula is generous and ignores additives, so read the flags and the ingredients too.',
      flags:
        'The “high in” flags are our own calculation. The package may lack the official label: milk, oil and cheese are exempt by law.',
      otherScales:
        'Nutri-Score (from A, best, to E) and NOVA (from 1, unprocessed, to 4, ultra-processed) come from Open Food Facts and are not part of the sum.',
    },
  },
});
