import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Returns the URI of an upright JPEG copy, at most 1024 px on its long side and without EXIF data. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // Only the decoded image has the EXIF rotation applied to its width and height.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const resized = await context.renderAsync();
    const { uri } = await resized
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => resized.release());
    return uri;
  } finally {
    context.release();
  }
}
