import { defineStrings } from '@/i18n/defineStrings';

export const welcome = defineStrings({
  'pt-BR': {},
  en: {},
});
