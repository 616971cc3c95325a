import { defineStrings } from '@/i18n/defineStrings';

export const list = defineStrings({
  'pt-BR': {},
  en: {},
});
