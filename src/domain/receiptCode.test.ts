import { findReceiptCode } from './receiptCode';

const KEY = '51270112ABC34501DE35650010000001231123456783';
const LINK = `http://www.sefaz.mt.gov.br/nfce/consultanfce?p=${KEY}|3|1`;

test.each([
  LINK,
  LINK.replaceAll('|', '%7C'),
  `${LINK}|10|25.90|||ab+c/d==`,
  `https://www.sefaz.mt.gov.br/nfce/consultanfce?chNFe=${KEY}&nVersao=100&tpAmb=1`,
  `www.nfce.example/qrcode?p=35${KEY.slice(2)}|2|1|1|ABCDEF`,
])('keeps %s whole', (link) => {
  expect(findReceiptCode(link)).toBe(link);
});

test.each([`Olha a nota: ${LINK}.`, `nota:${LINK}\nvaleu`, `(${LINK})`, `*${LINK}*`])(
  'finds the link in %j',
  (message) => {
    expect(findReceiptCode(message)).toBe(LINK);
  },
);

test.each(['', '7890000000017', 'https://example.com/menu?p=2', KEY])('%j is no link', (text) => {
  expect(findReceiptCode(text)).toBeNull();
});
