import { defineStrings } from '@/i18n/defineStrings';

export const scanner = defineStrings({
  'pt-BR': {
    title: 'Escanear produto',
    listTitle: 'Adicionar à lista',
    hint: 'Aponte para o código de barras',
    turnTorchOn: 'Ligar a lanterna',
    turnTorchOff: 'Desligar a lanterna',
    permission: {
      title: 'A câmera está bloqueada',
      message:
        'O Cesta Clara usa a câmera só para ler códigos. Nenhuma imagem é guardada nem enviada.',
      allow: 'Permitir a câmera',
      openSettings: 'Abrir configurações',
    },
    cameraFailed: {
      title: 'A câmera não abriu',
      message: 'Outro app pode estar usando a câmera. Tente de novo ou use o botão abaixo.',
    },
    manualEntry: {
      open: 'Digitar o código',
      label: 'Código de barras',
      hint: 'Os números que ficam embaixo das barras.',
      submit: 'Buscar produto',
      errors: {
        empty: 'Digite os números do código.',
        notDigits: 'Use só números.',
        wrongLength: 'O código tem 8, 12 ou 13 números.',
        wrongCheckDigit: 'Algum número está errado. Confira na embalagem.',
      },
    },
    lookingUp: 'Buscando o nome…',
    missingName: {
      notFound: 'Não está na base de dados',
      unnamed: 'Produto sem nome',
      unavailable: 'Sem conexão',
      rateLimited: 'Muitas consultas',
    },
    nameWillFollow: 'O nome chega depois.',
    lateWarning: 'Atenção: um produto escaneado antes tem algo que você evita.',
    dismissWarning: 'Entendi',
    nameNow: 'Digitar o nome',
    nameMessage: 'O item já foi adicionado. Dê um nome a ele para reconhecer depois.',
    mergedIntoList: '{{name}}: {{measure}} na lista',
  },
  en: {
    title: 'Scan a product',
    listTitle: 'Add to list',
    hint: 'Point at the barcode',
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    permission: {
      title: 'The camera is blocked',
      message: 'Cesta Clara uses the camera only to read codes. No image is stored or sent.',
      allow: 'Allow the camera',
      openSettings: 'Open settings',
    },
    cameraFailed: {
      title: 'The camera did not start',
      message: 'Another app may be using the camera. Retry, or use the button below.',
    },
    manualEntry: {
      open: 'Type the code',
      label: 'Barcode',
      hint: 'The digits printed under the bars.',
      submit: 'Find product',
      errors: {
        empty: 'Type the digits of the code.',
        notDigits: 'Use digits only.',
        wrongLength: 'A barcode has 8, 12 or 13 digits.',
        wrongCheckDigit: 'One of the digits is wrong. Check the package.',
      },
    },
    lookingUp: 'Looking up the name…',
    missingName: {
      notFound: 'Not in the database',
      unnamed: 'Unnamed product',
      unavailable: 'Offline, product not cached',
      rateLimited: 'Too many look-ups',
    },
    nameWillFollow: 'The name will follow.',
    lateWarning: 'Warning: a product that you scanned earlier has something that you avoid.',
    dismissWarning: 'Got it',
    nameNow: 'Type the name',
    nameMessage: 'The item has been added. Give it a name that you will recognize.',
    mergedIntoList: '{{name}}: {{measure}} on the list',
  },
});
