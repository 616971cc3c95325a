import { defineStrings } from '@/i18n/defineStrings';

export const listMenu = defineStrings({
  'pt-BR': {
    title: 'Opções da lista',
    groupByAisle: 'Agrupar por corredor',
    groupByAisleMessage: 'Hortifrúti, padaria, limpeza…',
    rename: 'Renomear lista',
    nameLabel: 'Nome da lista',
    nameTooLong: 'Use até {{maxLength}} caracteres.',
    share: 'Compartilhar como texto',
    shareMessage: 'Para mandar por mensagem',
    shareFailed: 'Não foi possível abrir o compartilhamento.',
  },
  en: {
    title: 'List options',
    groupByAisle: 'Group by aisle',
    groupByAisleMessage: 'Produce, bakery, cleaning…',
    rename: 'Rename list',
    nameLabel: 'List name',
    nameTooLong: 'Use up to {{maxLength}} characters.',
    share: 'Share as text',
    shareMessage: 'To send in a message',
    shareFailed: 'Sharing could not be opened.',
  },
});
