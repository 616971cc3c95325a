import { defineStrings } from '@/i18n/defineStrings';

export const errors = defineStrings({
  'pt-BR': {},
  en: {},
});
