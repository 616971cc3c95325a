import { defineStrings } from '@/i18n/defineStrings';

export const product = defineStrings({
  'pt-BR': {
    title: 'Produto',
    unnamed: 'Produto sem nome',
    scanAnother: 'Escanear outro produto',
    barcode: 'Código {{barcode}}',
    ingredients: 'Ingredientes',
    noIngredients: 'Os ingredientes ainda não foram cadastrados. Confira o rótulo.',
    credit: 'Dados: Open Food Facts (ODbL).\nImagens: CC BY-SA.',
    openSource: 'Ver no Open Food Facts',
    missing: {
      notFound: {
        title: 'Não está na base de dados',
        message:
          'Ninguém cadastrou este produto ainda. Use os botões abaixo para adicionar pelo nome.',
      },
      unavailable: {
        title: 'Sem conexão com a base de produtos',
        message: 'Você ainda pode adicionar pelo nome.',
      },
      rateLimited: {
        title: 'Muitas consultas seguidas',
        message: 'Espere um minuto ou adicione pelo nome.',
      },
      storeLabel: {
        title: 'Etiqueta da balança',
        message: 'Este código só vale dentro da loja, então o item é adicionado pelo nome.',
      },
      invalid: {
        title: 'Código de barras inválido',
        message: 'Escaneie de novo, ou use os botões abaixo para adicionar pelo nome.',
      },
    },
    nameLabel: 'Nome do produto',
    addToList: 'Pôr na lista',
    addToCart: 'Pôr no carrinho',
    confirmAdd: 'Adicionar',
    addedToList: '{{name}} na lista',
    addedToCart: '{{name}} no carrinho',
    onList: '{{measure}} na lista',
    inCart: '{{measure}} no carrinho',
    lineTotal: 'Total do item',
    attach: {
      question: 'É o item “{{name}}” da sua lista?',
      accept: 'É este',
      decline: 'Não é este',
      done: '“{{typedName}}” agora é {{name}}',
    },
  },
  en: {
    title: 'Product',
    unnamed: 'Unnamed product',
    scanAnother: 'Scan another product',
    barcode: 'Barcode {{barcode}}',
    ingredients: 'Ingredients',
    noIngredients: 'The ingredients have not been entered yet. Check the label.',
    credit: 'Data: Open Food Facts (ODbL).\nImages: CC BY-SA.',
    openSource: 'View on Open Food Facts',
    missing: {
      notFound: {
        title: 'Not in the database',
        message: 'Nobody has entered this product yet. Use the buttons below to add it by name.',
      },
      unavailable: {
        title: 'Offline, product not cached',
        message: 'You can still add it by name.',
      },
      rateLimited: {
        title: 'Offline, product not cached',
        message: 'Too many look-ups in a row. Wait a minute, or add it by name.',
      },
      storeLabel: {
        title: 'Scale label',
        message: 'This code only works inside the store, so the item is added by name.',
      },
      invalid: {
        title: 'Invalid barcode',
        message: 'Scan it again, or use the buttons below to add it by name.',
      },
    },
    nameLabel: 'Product name',
    addToList: 'Add to list',
    addToCart: 'Add to cart',
    confirmAdd: 'Add',
    addedToList: '{{name}} is on the list',
    addedToCart: '{{name}} is in the cart',
    onList: '{{measure}} on the list',
    inCart: '{{measure}} in the cart',
    lineTotal: 'Item total',
    attach: {
      question: 'Is this the “{{name}}” on your list?',
      accept: 'Attach',
      decline: 'Not this one',
      done: '“{{typedName}}” is now {{name}}',
    },
  },
});
