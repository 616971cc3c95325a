import { defineStrings } from '@/i18n/defineStrings';

export const summary = defineStrings({
  'pt-BR': {
    title: 'Resumo',
    period: 'Últimos 12 meses',
    average: 'Média de {{amount}} por mês',
    averageSince: 'Média de {{amount}} por mês desde {{month}}',
    thisMonth: 'Este mês',
    highestMonth: 'Maior gasto · {{month}}',
    byCategory: 'Por categoria',
    byStore: 'Por loja',
    purchaseCount_one: '{{count}} compra',
    purchaseCount_other: '{{count}} compras',
    openHistory: 'Abre as compras no histórico',
    hint: 'Toque em uma barra para ver as compras.',
    emptyTitle: 'Nenhuma compra nos últimos 12 meses',
    emptyMessage:
      'Finalize uma compra ou importe uma nota para ver seus gastos por mês, categoria e loja.',
    errorTitle: 'O resumo não carregou',
    staleTitle: 'Mostrando o último resumo salvo',
  },
  en: {
    title: 'Summary',
    period: 'Last 12 months',
    average: '{{amount}} a month on average',
    averageSince: '{{amount}} a month on average since {{month}}',
    thisMonth: 'This month',
    highestMonth: 'Highest · {{month}}',
    byCategory: 'By category',
    byStore: 'By store',
    purchaseCount_one: '{{count}} purchase',
    purchaseCount_other: '{{count}} purchases',
    openHistory: 'Opens its purchases in History',
    hint: 'Tap a bar to see its purchases.',
    emptyTitle: 'No purchases in the last 12 months',
    emptyMessage:
      'Finish a purchase or import a receipt to see your spending by month, category and store.',
    errorTitle: 'The summary did not load',
    staleTitle: 'Showing the last saved summary',
  },
});
