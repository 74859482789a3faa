// Renders the app icons from their SVG sources. Usage: npx tsx scripts/renderIcons.ts
import path from 'node:path';
import sharp from 'sharp';

interface Icon {
  name: string;
  size: number;
  hasAlpha: boolean;
}

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../app/assets/images');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');

const ICONS: Icon[] = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', size: 1024, hasAlpha: false },
  { name: 'adaptive-icon', size: 1024, hasAlpha: true },
  { name: 'monochrome-icon', size: 1024, hasAlpha: true },
  { name: 'splash-icon', size: 1024, hasAlpha: true },
  { name: 'notification-icon', size: 96, hasAlpha: true },
];

async function renderIcon({ name, size, hasAlpha }: Icon): Promise<void> {
  const image = sharp(path.join(SOURCE_DIRECTORY, `${name}.svg`)).resize(size, size);
  const output = hasAlpha ? image : image.removeAlpha();
  await output.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

Promise.all(ICONS.map(renderIcon)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
