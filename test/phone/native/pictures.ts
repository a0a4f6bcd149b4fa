import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { writeFile } from './disk';

// Here a picture's file holds its size as JSON, and a JPEG is the text "JPEG <width> wide".

/** What the user chooses in the gallery next. */
export const gallery = { chosen: [] };

function manipulate(uri) {
  let resizedTo;
  const context = {
    release() {},
    resize({ width }) {
      resizedTo = width;
      return context;
    },
    async renderAsync() {
      const size = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
      const jpeg = `JPEG ${resizedTo} wide`;
      return {
        ...size,
        release() {},
        saveAsync: async ({ base64 }) => ({
          uri: writeFile('app/cache/ImageManipulator/small.jpg', jpeg),
          base64: base64 ? btoa(jpeg) : undefined,
        }),
      };
    },
  };
  return context;
}

export const pictureModules = {
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({
      assets: gallery.chosen.map((content, index) => ({
        uri: writeFile(`app/cache/ImagePicker/${index}.jpg`, content),
      })),
    }),
  },
};
