import { strToU8, zipSync } from 'fflate';
import version1 from '../../fixtures/backup-v1.json';
import { everythingIn, PHOTO, restore } from '../../support/backups';
import { createTestApp } from '../../support/testApp';

test('a backup of version 1 restores with every record', async () => {
  const app = createTestApp();
  const { photos, ...records } = version1.tables;

  await restore(
    app,
    zipSync({
      'awhile.json': strToU8(JSON.stringify(version1)),
      [`photos/${photos[0].fileName}`]: PHOTO,
    }),
  );

  expect(everythingIn(app)).toMatchObject({ ...records, photos: [{ bytes: PHOTO }] });
});
