import { defineStrings } from '@/i18n/defineStrings';

export const checkout = defineStrings({
  'pt-BR': {},
  en: {},
});
