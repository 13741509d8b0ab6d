import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../image-encoder';

export function createNativeImageEncoder(): ImageEncoder {
  return {
    encodeJpeg: async (sourceUri, { computeSize, quality }) => {
      const context = ImageManipulator.manipulate(sourceUri);
      const uprightImage = await context.renderAsync();
      const { width, height } = uprightImage;
      const scaledImage = await context.resize(computeSize({ width, height })).renderAsync();
      const { uri } = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      // A decoded photo holds about 50 MB that the garbage collector would free much later.
      for (const sharedObject of [context, uprightImage, scaledImage]) sharedObject.release();
      return uri;
    },
  };
}
