import { defineStrings } from '@/i18n/defineStrings';

export const account = defineStrings({
  'pt-BR': {},
  en: {},
});
