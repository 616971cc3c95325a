import { defineStrings } from '@/i18n/defineStrings';

export const scanner = defineStrings({
  'pt-BR': {},
  en: {},
});
