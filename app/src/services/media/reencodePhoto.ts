import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary, upright copy without metadata. It also converts HEIC, which the server refuses. */
export async function reencodePhoto(sourceUri: string, fileName: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's dimensions can be 0 or ignore the orientation, so they are read from the decoded image.
    const decoded = await context.renderAsync();
    const { width, height } = decoded;
    decoded.release();
    if (Math.max(width, height) > MAX_SIDE) {
      context.resize(width >= height ? { width: MAX_SIDE } : { height: MAX_SIDE });
    }
    const image = await context.renderAsync();
    const format = fileName.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
