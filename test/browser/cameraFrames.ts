import { writeFileSync } from 'node:fs';

import { raw } from 'bwip-js/node';

export interface CameraCode {
  format: 'ean13' | 'qrcode';
  text: string;
}

const WIDTH = 1280;
const HEIGHT = 720;
const BAR_HEIGHT_MODULES = 50;
const [INK_LUMA, PAPER_LUMA, NEUTRAL_CHROMA] = [24, 225, 128];

/** Returns the symbol as rows of modules, where true is dark. */
function encodeModules({ format, text }: CameraCode): boolean[][] {
  const [symbol] = raw({ bcid: format, text });
  if (!symbol) throw new Error(`bwip-js returned no ${format} symbol for text ${text}`);
  if ('sbs' in symbol) {
    const row = symbol.sbs.flatMap((width, index) => Array(width).fill(index % 2 === 0));
    return Array(BAR_HEIGHT_MODULES).fill(row);
  }
  return Array.from({ length: symbol.pixy }, (_, rowIndex) =>
    symbol.pixs.slice(rowIndex * symbol.pixx, (rowIndex + 1) * symbol.pixx).map(Boolean),
  );
}

function drawLumaPlane(modules: boolean[][]) {
  const columnCount = modules[0]?.length ?? 0;
  const moduleSize = Math.floor(400 / columnCount);
  const left = Math.floor((WIDTH - columnCount * moduleSize) / 2);
  const top = Math.floor((HEIGHT - modules.length * moduleSize) / 2);
  return Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) => {
    const column = Math.floor(((index % WIDTH) - left) / moduleSize);
    const row = Math.floor((Math.floor(index / WIDTH) - top) / moduleSize);
    return modules[row]?.[column] ? INK_LUMA : PAPER_LUMA;
  });
}

/** Writes the one-frame Y4M video that Chromium loops as its camera. Null shows a dark scene. */
export function writeCameraVideo(path: string, code: CameraCode | null) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const luma = code ? drawLumaPlane(encodeModules(code)) : Buffer.alloc(WIDTH * HEIGHT, 80);
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  writeFileSync(path, Buffer.concat([Buffer.from(header), luma, chroma]));
}
