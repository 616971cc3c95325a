import { defineStrings } from '@/i18n/defineStrings';

export const navigation = defineStrings({
  'pt-BR': {
    list: 'Lista',
    stock: 'Estoque',
    history: 'Histórico',
    account: 'Conta',
    scan: 'Escanear produto',
    notFoundTitle: 'Esta tela não existe',
    notFoundMessage: 'O link pode estar incompleto ou desatualizado.',
    rejectedEdit: 'Uma alteração não foi salva. {{reason}}',
    rejectedNamedEdit: '“{{name}}”: alteração não salva. {{reason}}',
    rejectedCheckout: 'A compra não foi salva. {{reason}}',
    openList: 'Ir para a lista',
    crashMessage: 'Não foi possível abrir esta tela. Seus dados continuam salvos.',
  },
  en: {
    list: 'List',
    stock: 'Stock',
    history: 'History',
    account: 'Account',
    scan: 'Scan product',
    notFoundTitle: 'This screen does not exist',
    notFoundMessage: 'The link may be incomplete or out of date.',
    rejectedEdit: 'A change was not saved. {{reason}}',
    rejectedNamedEdit: '“{{name}}”: change not saved. {{reason}}',
    rejectedCheckout: 'The purchase was not saved. {{reason}}',
    openList: 'Go to the list',
    crashMessage: 'This screen could not be opened. Your data is still saved.',
  },
});
