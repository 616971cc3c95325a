const HANDLE = 'M25 41C25 3 75 3 75 41h-6.5C68.5 12 31.5 12 31.5 41Z';
const LEAF = 'M45 38c-3-9 3-14 13-13 0 9-5 14-13 13Z';
const RIM = 'M14 41h72a5 5 0 0 1 0 10H14a5 5 0 0 1 0-10Z';
const BODY = 'M16 55h68l-5.5 26a10 10 0 0 1-9.8 8H31.3a10 10 0 0 1-9.8-8Z';

/** The left edge and the width of each bar that is cut out of the body. */
const BARS = [
  [30, 5],
  [38.5, 2.5],
  [44.5, 7],
  [55, 2.5],
  [61, 2.5],
  [66.5, 3.5],
];

/** A basket whose slats are a barcode, on a 100 by 100 grid. Fill it with the even-odd rule. */
export const LOGO_PATH = [
  HANDLE,
  LEAF,
  RIM,
  BODY,
  ...BARS.map(([left, width]) => `M${left} 62h${width}v20H${left}Z`),
].join('');
