export const CODE_LENGTH = 6;

const STANDALONE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Reads a code from typed digits, or from pasted text that may hold other numbers too. */
export function parseSignInCode(text: string): string {
  return STANDALONE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
