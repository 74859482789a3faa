import { LIMITS, Refusal } from '../core';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Refuses a file over the size limit, and one whose signature is neither JPEG's nor PNG's. */
export function assertPhotoFile(bytes: Uint8Array): void {
  if (bytes.length > LIMITS.photoBytes) throw new Refusal('photo_too_large');
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (!hasSignature(JPEG_SIGNATURE) && !hasSignature(PNG_SIGNATURE))
    throw new Refusal('photo_format_unsupported');
}
