import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

/** A Linux desktop often has no Korean font, so the checkout page serves the app's. */
export function readCheckoutFont(): Promise<Buffer> {
  // Only the bundled functions serve the page, and the bundle is two directories below the repository's root.
  return readFile(resolve(__dirname, '../../app/assets/fonts/Pretendard-SemiBold.otf'));
}
