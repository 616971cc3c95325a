import { defineStrings } from '@/i18n/defineStrings';

export const nutrition = defineStrings({
  'pt-BR': {
    title: 'Tabela nutricional · por {{basis}}',
    preparedTitle: 'Tabela nutricional · por {{basis}}, depois do preparo',
    empty: 'A tabela nutricional deste produto ainda não foi cadastrada.',
    nutriment: {
      energyKcal: 'Valor energético',
      carbohydrates: 'Carboidratos',
      sugars: 'Açúcares totais',
      addedSugars: 'Açúcares adicionados',
      protein: 'Proteínas',
      fat: 'Gorduras totais',
      satFat: 'Gorduras saturadas',
      fiber: 'Fibras',
      sodiumMg: 'Sódio',
    },
    highIn: {
      addedSugar: 'Alto em açúcar adicionado',
      saturatedFat: 'Alto em gordura saturada',
      sodium: 'Alto em sódio',
    },
    flag: {
      addedSugar: 'Açúcar adicionado',
      saturatedFat: 'Gordura saturada',
      sodium: 'Sódio',
      high: 'Alto',
      notHigh: 'Não é alto',
      unknown: 'Desconhecido',
      threshold: 'Alto a partir de {{threshold}} por {{basis}}',
    },
  },
  en: {
    title: 'Nutrition · per {{basis}}',
    preparedTitle: 'Nutrition · per {{basis}}, as prepared',
    empty: 'The nutrition table of this product has not been entered yet.',
    nutriment: {
      energyKcal: 'Energy',
      carbohydrates: 'Carbohydrates',
      sugars: 'Total sugars',
      addedSugars: 'Added sugars',
      protein: 'Protein',
      fat: 'Total fat',
      satFat: 'Saturated fat',
      fiber: 'Fibre',
      sodiumMg: 'Sodium',
    },
    highIn: {
      addedSugar: 'High in added sugar',
      saturatedFat: 'High in saturated fat',
      sodium: 'High in sodium',
    },
    flag: {
      addedSugar: 'Added sugar',
      saturatedFat: 'Saturated fat',
      sodium: 'Sodium',
      high: 'High',
      notHigh: 'Not high',
      unknown: 'Unknown',
      threshold: 'High from {{threshold}} per {{basis}}',
    },
  },
});
