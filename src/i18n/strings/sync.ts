import { defineStrings } from '@/i18n/defineStrings';

export const sync = defineStrings({
  'pt-BR': {
    offline: 'Sem conexão',
    unreachable: 'Não sincronizado',
    unsaved: 'Erro ao salvar',
    pendingLabel: '{{count}} a enviar',
    savedLocally:
      'Pode continuar. Suas alterações ficam salvas neste aparelho e serão enviadas assim que possível.',
    pending_zero: 'Nenhuma alteração pendente',
    pending_one: '1 alteração aguardando envio',
    pending_other: '{{count}} alterações aguardando envio',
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
