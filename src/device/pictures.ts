import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Pictures } from '@/types/photo.types';

const LONGEST_SIDE = 1600;

/** The camera and the gallery both hand over a copy in the cache, with its position in it. */
interface PictureCache {
  deleteFile(uri: string): void;
  deleteLeftovers(): void;
}

export function createPictures({ deleteFile, deleteLeftovers }: PictureCache): Pictures {
  return {
    deleteLeftovers,

    async pickFromGallery(limit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      });
      // Older Android pickers ignore the limit.
      const uris = (assets ?? []).map((asset) => asset.uri);
      uris.slice(limit).forEach((uri) => deleteFile(uri));
      return uris.slice(0, limit);
    },

    async takeAsJpeg(uri) {
      try {
        const small = await saveSmallCopy(uri);
        deleteFile(small.uri);
        if (!small.base64) throw new Error('The picture came back empty.');
        return small.base64;
      } finally {
        deleteFile(uri);
      }
    },
  };
}

/** Encoding the pixels afresh is what drops the metadata, so a small picture goes through it too. */
async function saveSmallCopy(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const image = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  [context, original, image].forEach((bitmap) => bitmap.release());
  return saved;
}
