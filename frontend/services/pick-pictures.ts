import { MAX_PICTURE_SIDE } from '@event-companion/contract/shared/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from './api';

/** iPhones hand over HEIC, which the server cannot read, and a full-size photo would crawl over a venue's Wi-Fi. */
async function forUpload({ uri, width, height, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PICTURE_SIDE)
    context.resize(width > height ? { width: MAX_PICTURE_SIDE } : { height: MAX_PICTURE_SIDE });
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.85 });
  // Their pixels are native memory, which the garbage collector is in no hurry to free.
  image.release();
  context.release();
  return { uri: saved.uri, name: `picture.${format}`, type: `image/${format}` };
}

/** Opens the photo library. Empty if the person closes it. */
export async function pickPictures({ many = false } = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: many });
  const files: PickedFile[] = [];
  // One at a time: each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) files.push(await forUpload(asset));
  return files;
}
