import { defineStrings } from '@/i18n/defineStrings';

export const sync = defineStrings({
  'pt-BR': {
    offline: 'Sem conexão',
    unreachable: 'Sem sincronizar',
    unsaved: 'Erro ao salvar',
    pendingLabel: '{{count}} a enviar',
    savedLocally:
      'Pode continuar. Suas alterações ficam guardadas neste aparelho e são enviadas assim que der.',
    pending_zero: 'Nenhuma alteração esperando',
    pending_one: '1 alteração esperando para ser enviada',
    pending_other: '{{count}} alterações esperando para serem enviadas',
  },
  en: {
    offline: 'No connection',
    unreachable: 'Not synced',
    unsaved: 'Not saved',
    pendingLabel: '{{count}} to send',
    savedLocally:
      'Keep going. Your changes are saved on this phone and will be sent as soon as possible.',
    pending_zero: 'No changes waiting',
    pending_one: '1 change waiting to be sent',
    pending_other: '{{count}} changes waiting to be sent',
  },
});
