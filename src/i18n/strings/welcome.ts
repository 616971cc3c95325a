import { defineStrings } from '@/i18n/defineStrings';

export const welcome = defineStrings({
  'pt-BR': {
    tagline: 'Saiba o que você leva\ne quanto você paga.',
    scanTitle: 'Escaneie no corredor',
    scanMessage: 'Pontuação, alertas e ingredientes',
    listTitle: 'Lista que soma sozinha',
    listMessage: 'Funciona mesmo sem sinal',
    receiptTitle: 'Importe a nota fiscal',
    receiptMessage: 'Loja, itens e preços pelo QR code',
    scanWithoutAccount: 'Escanear sem conta',
    session_expired: {
      title: 'Sua sessão terminou',
      message: 'Entre de novo. O que ainda não foi enviado continua guardado neste aparelho.',
    },
    account_deleted: {
      title: 'Conta excluída',
      message: 'Seus dados foram apagados do servidor e deste aparelho.',
    },
  },
  en: {
    tagline: 'Know what you buy\nand what you pay.',
    scanTitle: 'Scan in the aisle',
    scanMessage: 'Score, warnings and ingredients',
    listTitle: 'A list that adds itself up',
    listMessage: 'Works even without a signal',
    receiptTitle: 'Import your receipt',
    receiptMessage: 'Store, items and prices by QR code',
    scanWithoutAccount: 'Scan without an account',
    session_expired: {
      title: 'Your session has ended',
      message: 'Sign in again. Anything not sent yet is still saved on this phone.',
    },
    account_deleted: {
      title: 'Account deleted',
      message: 'Your data was erased from the server and from this phone.',
    },
  },
});
