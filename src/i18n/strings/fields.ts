import { defineStrings } from '@/i18n/defineStrings';

export const fields = defineStrings({
  'pt-BR': {
    name: 'Nome',
    quantity: 'Quantidade',
    unit: 'Unidade',
    decrease: 'Diminuir a quantidade',
    increase: 'Aumentar a quantidade',
    priceLabel: { un: 'Preço por unidade', kg: 'Preço por kg', l: 'Preço por litro' },
    pricePlaceholder: { un: 'Preço', kg: 'Preço/kg', l: 'Preço/L' },
    priceOf: 'Preço de {{name}}',
    nameError: {
      empty: 'Digite o nome do item.',
      tooLong: 'O nome pode ter até 120 caracteres.',
    },
    priceError: {
      empty: 'Digite o preço.',
      notANumber: 'Digite o preço só com números, como 5,49.',
      tooLarge: 'O preço máximo é R$ 99.999,99.',
      tooPrecise: 'O preço tem só duas casas decimais.',
      notPositive: 'O preço deve ser maior que zero.',
    },
    quantityError: {
      empty: 'Digite a quantidade.',
      notANumber: 'Digite a quantidade só com números, como 1,5.',
      tooLarge: 'A quantidade máxima é 99.999.',
      tooPrecise: 'Use até quatro casas decimais.',
      notPositive: 'A quantidade deve ser maior que zero.',
    },
  },
  en: {
    name: 'Name',
    quantity: 'Quantity',
    unit: 'Unit',
    decrease: 'Decrease the quantity',
    increase: 'Increase the quantity',
    priceLabel: { un: 'Price per unit', kg: 'Price per kg', l: 'Price per litre' },
    pricePlaceholder: { un: 'Price', kg: 'Price/kg', l: 'Price/L' },
    priceOf: 'Price of {{name}}',
    nameError: {
      empty: 'Type the name of the item.',
      tooLong: 'A name can have up to 120 characters.',
    },
    priceError: {
      empty: 'Type the price.',
      notANumber: 'Type the price in digits, such as 5,49.',
      tooLarge: 'The highest price is R$ 99.999,99.',
      tooPrecise: 'A price has only two decimal places.',
      notPositive: 'The price must be above zero.',
    },
    quantityError: {
      empty: 'Type the quantity.',
      notANumber: 'Type the quantity in digits, such as 1,5.',
      tooLarge: 'The largest quantity is 99.999.',
      tooPrecise: 'Use up to four decimal places.',
      notPositive: 'The quantity must be above zero.',
    },
  },
});
