import { defineStrings } from '@/i18n/defineStrings';

export const allergens = defineStrings({
  'pt-BR': {
    name: { gluten: 'Glúten', lactose: 'Lactose' },
    status: {
      yes: 'Contém',
      no: 'Não contém',
      unknown: 'Não confirmado',
      traces: 'Pode conter',
      conflict: 'Contém, mas os dados divergem',
      lactoseFreeDairy: 'Sem lactose, contém leite',
    },
    warning: {
      gluten: {
        contains: 'Contém glúten',
        mayContain: 'Pode conter glúten',
        notConfirmed: 'Glúten não confirmado',
      },
      lactose: {
        contains: 'Contém lactose',
        mayContain: 'Pode conter lactose',
        notConfirmed: 'Lactose não confirmada',
      },
      noneConfirmed: 'Glúten e lactose não confirmados',
    },
    avoided: {
      gluten: 'Você marcou que evita glúten.',
      lactose: 'Você marcou que evita lactose.',
    },
    conflict: 'Os dados deste produto divergem. Confira o rótulo.',
    notConfirmed: 'Faltam dados. Confira o rótulo.',
    question: {
      title: 'Você evita algum destes?',
      message:
        'Avisamos quando um produto tiver. A escolha fica só neste aparelho, e você muda em Conta.',
      skip: 'Agora não',
      done: 'Pronto',
    },
  },
  en: {
    name: { gluten: 'Gluten', lactose: 'Lactose' },
    status: {
      yes: 'Contains',
      no: 'Does not contain',
      unknown: 'Not confirmed',
      traces: 'May contain',
      conflict: 'Contains, but the data disagree',
      lactoseFreeDairy: 'Lactose-free, contains milk',
    },
    warning: {
      gluten: {
        contains: 'Contains gluten',
        mayContain: 'May contain gluten',
        notConfirmed: 'Gluten not confirmed',
      },
      lactose: {
        contains: 'Contains lactose',
        mayContain: 'May contain lactose',
        notConfirmed: 'Lactose not confirmed',
      },
      noneConfirmed: 'Gluten and lactose not confirmed',
    },
    avoided: {
      gluten: 'You chose to avoid gluten.',
      lactose: 'You chose to avoid lactose.',
    },
    conflict: 'The data on this product disagree. Check the label.',
    notConfirmed: 'There is not enough data to be sure. Check the label.',
    question: {
      title: 'Do you avoid either of these?',
      message: 'We warn you when a product has it. It stays on this phone; change it in Account.',
      skip: 'Not now',
      done: 'Done',
    },
  },
});
