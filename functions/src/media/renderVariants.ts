import { LIMITS, Refusal, type MediaKind, type MediaVariant } from '@bulbit/domain';

import type { StoredBlob } from './blobStorage';

/** The longest side in pixels. Both limits keep a blob below the 10 MB of one Firestore commit. */
const MAX_JPEG_SIDE = 2048;
const MAX_PNG_SIDE = 1024;
const THUMBNAIL_SIDE = 480;
const JPEG_QUALITY = 82;

function refuseUndecodable(): never {
  throw new Refusal('photo_format_unsupported');
}

/** Re-encodes `bytes` upright. sharp writes no metadata unless it is told to. */
export async function renderVariants(
  bytes: Buffer,
  kind: MediaKind,
): Promise<Record<MediaVariant, StoredBlob>> {
  const { default: sharp } = await import('sharp');
  // Reading the header decodes no pixels, so it needs no limit.
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseUndecodable);
  if (header.width * header.height > LIMITS.photoPixelCount) throw new Refusal('photo_dimensions_exceeded');
  const isTransparent = kind === 'material' && header.hasAlpha;

  async function renderVariant(source: Buffer, maxSide: number): Promise<StoredBlob> {
    const image = sharp(source, { failOn: 'error' })
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
    const encoded = isTransparent
      ? image.png()
      : image.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY });
    return {
      bytes: await encoded.toBuffer().catch(refuseUndecodable),
      contentType: isTransparent ? 'image/png' : 'image/jpeg',
    };
  }

  const full = await renderVariant(bytes, isTransparent ? MAX_PNG_SIDE : MAX_JPEG_SIDE);
  return { full, thumbnail: await renderVariant(full.bytes, THUMBNAIL_SIDE) };
}
