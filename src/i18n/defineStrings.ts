type Strings = { [key: string]: string | Strings };

/** Pairs the translations of one feature. A key that either language lacks fails the type check. */
export function defineStrings<T extends Strings>(translations: { 'pt-BR': T; en: NoInfer<T> }) {
  return translations;
}
