import { defineStrings } from '@/i18n/defineStrings';

export const signIn = defineStrings({
  'pt-BR': {},
  en: {},
});
