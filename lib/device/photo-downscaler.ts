import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const PHOTO_WIDTH_PX = 720;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG without the source's metadata to the cache directory, and returns its URI. */
export async function downscalePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const image = await context.resize({ width: PHOTO_WIDTH_PX }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the native bitmaps before the next garbage collection.
  context.release();
  image.release();
  return uri;
}
