import { defineStrings } from '@/i18n/defineStrings';

export const prices = defineStrings({
  'pt-BR': {
    cheapest: 'mais barato',
    stale: 'antigo',
    title: 'Seus preços',
    perUnit: 'Preços por {{unit}}',
    chartLabel:
      'Preço médio por mês: de {{firstPrice}} em {{firstMonth}} a {{lastPrice}} em {{lastMonth}}',
    chartPending: 'O gráfico aparece quando houver compras em dois meses.',
    empty: 'Você ainda não comprou este produto. Ponha no carrinho com o preço para começar.',
    errorTitle: 'Não foi possível carregar seus preços',
    invitationTitle: 'Quanto você já pagou?',
    invitationMessage: 'Com o Pro, veja o preço em cada loja e ao longo dos anos.',
    referenceTitle: 'Preço de referência',
    referenceNote: 'Mediana do que três ou mais pessoas pagaram. Não identifica ninguém.',
  },
  en: {
    cheapest: 'cheapest',
    stale: 'old',
    title: 'Your prices',
    perUnit: 'Prices per {{unit}}',
    chartLabel:
      'Average price by month: from {{firstPrice}} in {{firstMonth}} to {{lastPrice}} in {{lastMonth}}',
    chartPending: 'The chart appears once you have purchases in two months.',
    empty: 'You have not bought this product yet. Add it to the cart with its price to start.',
    errorTitle: 'Your prices could not be loaded',
    invitationTitle: 'What did you pay before?',
    invitationMessage: 'With Pro, see the price at each store and over the years.',
    referenceTitle: 'Reference price',
    referenceNote: 'The median of what three or more people paid. It identifies no one.',
  },
});
