import { defineStrings } from '@/i18n/defineStrings';

export const listItem = defineStrings({
  'pt-BR': {
    inStock: 'você tem {{amount}}',
    moveUp: 'Mover para cima',
    moveDown: 'Mover para baixo',
    moved: 'Posição {{position}} de {{count}}',
    labelTotal: 'Total da etiqueta',
    priceKind: 'Como informar o preço',
    labelTotalHint: 'O valor impresso pela balança.',
    lineTotalHint: 'Total do item: {{amount}}',
    unitPriceHint: 'Sai a {{amount}}/{{unit}}',
    unitPriceTooLarge: 'O preço por {{unit}} passa de R$ 99.999,99. Confira a quantidade.',
  },
  en: {
    inStock: 'you have {{amount}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: 'Position {{position}} of {{count}}',
    labelTotal: 'Label total',
    priceKind: 'How to enter the price',
    labelTotalHint: 'The amount that the scale printed.',
    lineTotalHint: 'Item total: {{amount}}',
    unitPriceHint: 'That is {{amount}}/{{unit}}',
    unitPriceTooLarge: 'The price per {{unit}} is over R$ 99.999,99. Check the quantity.',
  },
});
