import { defineStrings } from '@/i18n/defineStrings';

export const purchase = defineStrings({
  'pt-BR': {},
  en: {},
});
