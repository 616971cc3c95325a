import { defineStrings } from '@/i18n/defineStrings';

export const common = defineStrings({
  'pt-BR': {
    appName: 'Cesta Clara',
    back: 'Voltar',
    close: 'Fechar',
    cancel: 'Cancelar',
    save: 'Salvar',
    delete: 'Excluir',
    undo: 'Desfazer',
    retry: 'Tentar de novo',
    loading: 'Carregando',
    signIn: 'Entrar com e-mail',
    errorTitle: 'Algo deu errado',
    offlineTitle: 'Sem conexão',
    namesAndMore: '{{names}} e mais {{count}}',
    itemCount_zero: 'Nenhum item',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} itens',
    disclaimer:
      'As pontuações são estimativas feitas com dados do Open Food Facts, que podem estar incompletos. Confira o rótulo. O app não é um dispositivo médico e não dá orientação médica ou nutricional.',
  },
  en: {
    appName: 'Cesta Clara',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',
    undo: 'Undo',
    retry: 'Retry',
    loading: 'Loading',
    signIn: 'Sign in with e-mail',
    errorTitle: 'Something went wrong',
    offlineTitle: 'No connection',
    namesAndMore: '{{names}} and {{count}} more',
    itemCount_zero: 'No items',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
    disclaimer:
      'Scores are estimates based on Open Food Facts data, which may be incomplete. Check the label. The app is not a medical device and gives no medical or nutritional advice.',
  },
});
