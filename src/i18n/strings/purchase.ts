import { defineStrings } from '@/i18n/defineStrings';

export const purchase = defineStrings({
  'pt-BR': {
    title: 'Compra',
    totalPaid: 'Total pago',
    source: { manual: 'Pela lista', receipt: 'Nota fiscal' },
    pending: 'Aguardando envio',
    noPrice: 'Sem preço',
    errorTitle: 'Não foi possível abrir a compra',
    signedOutTitle: 'Entre para ver esta compra',
    signedOutMessage: 'Suas compras ficam salvas na sua conta.',
  },
  en: {
    title: 'Purchase',
    totalPaid: 'Total paid',
    source: { manual: 'From the list', receipt: 'Receipt' },
    pending: 'Waiting to be sent',
    noPrice: 'No price',
    errorTitle: 'The purchase could not be opened',
    signedOutTitle: 'Sign in to see this purchase',
    signedOutMessage: 'Purchases are saved to your account.',
  },
});
