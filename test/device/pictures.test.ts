import '../phone/native/install';
import { deleteCachedPictures, deleteFile } from '@/device/files';
import { createPictures } from '@/device/pictures';
import { emptyFolder, filesIn, writeFile } from '../phone/native/disk';
import { gallery } from '../phone/native/pictures';

const pictures = createPictures({ deleteFile, deleteLeftovers: deleteCachedPictures });
const takePicture = (content) => writeFile('app/cache/Camera/new.jpg', content);

beforeEach(() => emptyFolder('app/cache'));

test.each([
  [4000, 3000, 1600],
  [3000, 4000, 1200],
  [800, 600, 800],
])('a picture of %i by %i is encoded afresh, %i wide', async (width, height, expected) => {
  const jpeg = await pictures.takeAsJpeg(takePicture(JSON.stringify({ width, height })));

  expect(atob(jpeg)).toBe(`JPEG ${expected} wide`);
});

test('the camera’s original is deleted once it has been taken in', async () => {
  await pictures.takeAsJpeg(takePicture('{"width":800,"height":600}'));

  expect(filesIn('app/cache/Camera')).toEqual([]);
});

test('an original that cannot be read is deleted too', async () => {
  await expect(pictures.takeAsJpeg(takePicture('not a picture'))).rejects.toThrow();

  expect(filesIn('app/cache/Camera')).toEqual([]);
});

test('pictures chosen beyond the limit are not kept', async () => {
  gallery.chosen = ['one', 'two', 'three'];

  await pictures.pickFromGallery(2);

  expect(filesIn('app/cache/ImagePicker')).toEqual(['0.jpg', '1.jpg']);
});
