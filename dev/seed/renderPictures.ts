import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

function readSvg(pictureName: string): Promise<string> {
  return readFile(`test/samples/pictures/${pictureName}.svg`, 'utf8');
}

function rasterizeSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

export async function renderPicture(pictureName: string): Promise<Buffer> {
  return rasterizeSvg(await readSvg(pictureName));
}

/** `title` and `total` are inserted as SVG markup. */
export async function renderReceipt(title: string, total: string): Promise<Buffer> {
  const template = await readSvg('receipt');
  return rasterizeSvg(template.replace('{title}', () => title).replaceAll('{total}', () => total));
}
