import { defineStrings } from '@/i18n/defineStrings';

export const receipt = defineStrings({
  'pt-BR': {
    scanTitle: 'Importar nota fiscal',
    scanHint: 'Aponte para o QR code no fim da nota',
    offer: {
      title: 'Importar esta nota fiscal',
      message: 'Loja, itens e preços automáticos',
      signInMessage: 'Entre com seu e-mail para guardar a compra',
    },
    link: {
      open: 'Colar o link da nota',
      label: 'Link da nota',
      hint: 'Pode colar a mensagem inteira. Por enquanto, só notas de Mato Grosso.',
      submit: 'Buscar a nota',
      errors: {
        empty: 'Cole o link da nota.',
        noLink: 'Não há link de nota fiscal neste texto.',
        accessKey: 'Só a chave de acesso não basta. Escaneie o QR code ou cole o link completo.',
      },
    },
    progress: {
      title: 'Buscando a nota…',
      message: 'Consultando o portal da Sefaz de Mato Grosso.',
      slowMessage: 'O portal está mais lento que o normal.',
    },
    failed: 'A nota não foi importada',
    scanAnother: 'Escanear outra nota',
    viewPurchase: 'Ver a compra',
    previewTitle: 'Conferir nota',
    documentType: 'NFC-e',
    newStore: 'Loja nova',
    onSave: 'Ao salvar',
    removeFromList: 'Tirar da lista o que já comprei',
    clearCart: 'Tirar da lista o que sobrou no carrinho',
    replacePurchase: 'Substituir a compra de {{total}}',
    replaceHint:
      'Você já registrou uma compra neste dia. Se for a mesma, substitua para não contar duas vezes.',
    outsideWindow: {
      title: 'Nota com mais de 90 dias',
      message: 'Ela fica guardada, mas só aparece no histórico com o Pro.',
      saved: 'Nota guardada. Ela aparece com o Pro.',
      undone: 'Importação desfeita',
      alreadyImported:
        'Ela está guardada, mas tem mais de 90 dias e só aparece no histórico com o Pro.',
    },
    saved: 'Nota importada',
  },
  en: {
    scanTitle: 'Import receipt',
    scanHint: 'Point at the QR code at the end of the receipt',
    offer: {
      title: 'Import this receipt',
      message: 'Store, items and prices fill in automatically',
      signInMessage: 'Sign in with your e-mail to save the purchase',
    },
    link: {
      open: 'Paste the receipt link',
      label: 'Receipt link',
      hint: 'You can paste the whole message. Mato Grosso receipts only, for now.',
      submit: 'Find the receipt',
      errors: {
        empty: 'Paste the link of the receipt.',
        noLink: 'There is no receipt link in this text.',
        accessKey: 'The access key alone is not enough. Scan the QR code or paste the whole link.',
      },
    },
    progress: {
      title: 'Fetching the receipt…',
      message: 'Asking the Mato Grosso tax portal.',
      slowMessage: 'The portal is slower than usual.',
    },
    failed: 'The receipt was not imported',
    scanAnother: 'Scan another receipt',
    viewPurchase: 'View the purchase',
    previewTitle: 'Review receipt',
    documentType: 'NFC-e',
    newStore: 'New store',
    onSave: 'When you save',
    removeFromList: 'Remove what I bought from the list',
    clearCart: 'Remove what is left in the cart',
    replacePurchase: 'Replace the {{total}} purchase',
    replaceHint:
      'You already recorded a purchase on this day. If it is the same trip, replace it so that it counts once.',
    outsideWindow: {
      title: 'This receipt is over 90 days old',
      message: 'It will be kept, but shows in History only with Pro.',
      saved: 'Receipt kept. It shows with Pro.',
      undone: 'Import undone',
      alreadyImported: 'It is kept, but it is over 90 days old and shows in History only with Pro.',
    },
    saved: 'Receipt imported',
  },
});
