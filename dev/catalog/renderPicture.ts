import path from 'node:path';
import sharp from 'sharp';

const PICTURE_DIRECTORY = path.join(import.meta.dirname, 'pictures');
const SVG_SIZE = 64;
const SVG_DENSITY = 72;
const OUTPUT_SIZE = 512;
// The SVGs have their own inset of about 5 units; with this padding the margin is about 12% per side.
const PADDING = 26;

/** Renders `pictures/<id>.svg` as a 512 px square PNG with a transparent background. */
export function renderMaterialPicture(id: string): Promise<Buffer> {
  const contentSize = OUTPUT_SIZE - 2 * PADDING;
  const density = (SVG_DENSITY * contentSize) / SVG_SIZE;

  return sharp(path.join(PICTURE_DIRECTORY, `${id}.svg`), { density })
    .resize(contentSize, contentSize)
    .extend({ top: PADDING, right: PADDING, bottom: PADDING, left: PADDING, background: 'transparent' })
    .png()
    .toBuffer();
}
