import { defineStrings } from '@/i18n/defineStrings';

export const product = defineStrings({
  'pt-BR': {},
  en: {},
});
