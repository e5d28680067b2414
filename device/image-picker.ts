import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';

export type PickedImage = { base64: string; aspectRatio: number };

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

// iOS can return full-size HEIC, TIFF or AVIF, so every image is re-encoded.
async function convertToJpeg({ uri }: ImagePickerAsset): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const width = Math.max(1, Math.round(original.width * scale));
  const height = Math.max(1, Math.round(original.height * scale));
  const resized = await context.resize({ width, height }).renderAsync();
  const { base64 } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
  return { base64, aspectRatio: width / height };
}

/** Opens the photo library. Resolves to undefined if the user cancels. */
export async function pickImage(): Promise<PickedImage | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return asset && convertToJpeg(asset);
}

/** Returns the image that was picked while Android had destroyed the activity, if any. */
export async function recoverPickedImage(): Promise<PickedImage | undefined> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset && convertToJpeg(asset);
}
