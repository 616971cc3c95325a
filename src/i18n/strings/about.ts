import { defineStrings } from '@/i18n/defineStrings';

export const about = defineStrings({
  'pt-BR': {
    title: 'Sobre e privacidade',
    version: 'Versão {{version}}',
    promise: 'Sem anúncios. Seus dados não são vendidos nem compartilhados.',
    disclaimerTitle: 'Confira sempre o rótulo',
    storage: 'O que fica onde',
    topics: {
      device: {
        title: 'Neste aparelho',
        message:
          'O que você evita (glúten, lactose) nunca é enviado e fica fora dos backups. A câmera só lê códigos: nenhuma imagem é guardada. O aparelho também mantém uma cópia da lista, do estoque, das compras e dos produtos vistos, para abrir sem sinal.',
      },
      server: {
        title: 'No nosso servidor',
        message:
          'Seu e-mail, sessões, lista, estoque, lojas, compras, vínculos de produtos e o estado da assinatura. Em Conta, você exporta ou exclui tudo.',
      },
      receipts: {
        title: 'Notas fiscais',
        message:
          'O servidor consulta a Sefaz de Mato Grosso e guarda a loja, a data, os itens, os valores e a chave da nota. Seu CPF não é guardado.',
      },
      referencePrices: {
        title: 'Preço de referência',
        message:
          'É a mediana do que ao menos três pessoas pagaram em uma loja. Não identifica ninguém e continua existindo se você excluir a conta.',
      },
      lookups: {
        title: 'Consultas de produtos',
        message:
          'O código de barras vai ao Open Food Facts, que vê o endereço de internet do aparelho, mas não a sua conta. Ele também vai ao nosso servidor, para buscar preços.',
      },
    },
    score: 'Como funciona a pontuação',
    scoreBasis: '100 g ou 100 ml',
    credits: 'Créditos',
    openFoodFacts: 'Dados (ODbL) e imagens (CC BY-SA) dos produtos',
    lucide: 'Ícones (licença ISC)',
  },
  en: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    promise: 'No ads. Your data is not sold or shared.',
    disclaimerTitle: 'Always check the label',
    storage: 'What is stored where',
    topics: {
      device: {
        title: 'On this phone',
        message:
          'What you avoid (gluten, lactose) is never sent and stays out of backups. The camera only reads codes: no image is kept. The phone also keeps a copy of your list, stock, purchases and viewed products, so that they open without a signal.',
      },
      server: {
        title: 'On our server',
        message:
          'Your e-mail, sessions, list, stock, stores, purchases, product links and subscription status. Under Account you can export or delete all of it.',
      },
      receipts: {
        title: 'Receipts',
        message:
          'The server asks the Mato Grosso tax portal and keeps the store, date, items, amounts and the receipt’s key. Your CPF is not kept.',
      },
      referencePrices: {
        title: 'Reference prices',
        message:
          'The median of what at least three people paid at one store. It identifies no one, and remains if you delete your account.',
      },
      lookups: {
        title: 'Product look-ups',
        message:
          'The barcode goes to Open Food Facts, which sees the phone’s internet address but not your account. It also goes to our server, to find prices.',
      },
    },
    score: 'How the score works',
    scoreBasis: '100 g or 100 ml',
    credits: 'Credits',
    openFoodFacts: 'Product data (ODbL) and images (CC BY-SA)',
    lucide: 'Icons (ISC licence)',
  },
});
