import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Pictures } from '@/types/photo.types';

const LONGEST_SIDE = 1600;

export function createPictures(takeBytes: (uri: string) => Promise<Uint8Array>): Pictures {
  return {
    async pickFromGallery(limit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      });
      return (assets ?? []).slice(0, limit).map((asset) => asset.uri);
    },

    // Encoding the pixels afresh is what drops the metadata, so a small picture goes through it
    // too.
    async shrink(uri) {
      const context = ImageManipulator.manipulate(uri);
      const original = await context.renderAsync();
      const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
      const image = await context
        .resize({ width: Math.round(original.width * scale) })
        .renderAsync();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
      [context, original, image].forEach((bitmap) => bitmap.release());
      return takeBytes(saved.uri);
    },
  };
}
