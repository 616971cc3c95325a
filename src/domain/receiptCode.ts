/** Every state's link carries the access key in `p` or, in version 1, in `chNFe`. */
const ACCESS_KEY_PARAMETER = /[?&](p|chNFe)=\d{6}/i;
/** Messages wrap a link in brackets, quotes or emphasis, or end a sentence with it. */
const TEXT_BEFORE_LINK = /^.*?(?=https?:\/\/|www\.)/i;
const PUNCTUATION_AFTER_LINK = /[.,;:!?)\]>"'”’*_]{1,8}$/;
/** The capacity of a QR code. */
const MAX_CODE_LENGTH = 4_296;

/**
 * Returns the receipt link in scanned or pasted text. It accepts any state and any key, so that the
 * server can name what is wrong with it.
 */
export function findReceiptCode(text: string): string | null {
  const word = text
    .split(/\s+/)
    .find(
      (candidate) => candidate.length <= MAX_CODE_LENGTH && ACCESS_KEY_PARAMETER.test(candidate),
    );
  return word?.replace(TEXT_BEFORE_LINK, '').replace(PUNCTUATION_AFTER_LINK, '') ?? null;
}
