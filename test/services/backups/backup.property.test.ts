import * as fc from 'fast-check';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { atPlace } from '@/services/places/place.service';
import { attachPhoto, everythingIn, restore, zipOf } from '../../support/backups';
import { addPlace } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'"\'\\\n\t,{}[]%'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});
const anyNumber = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1.000003e6);

const anyLog = fc.record({
  name: anyText,
  lat: anyNumber(-90, 90),
  lng: anyNumber(-180, 180),
  photos: fc.array(fc.uint8Array(), { maxLength: 2 }),
  details: fc.record({
    at: fc.integer({ min: 0, max: 1_800_000_000_000 }),
    note: fc.option(anyText),
    amount: fc.option(anyNumber(0, 1000)),
    scale: fc.option(fc.integer({ min: 1, max: 10 })),
  }),
});

test('any data survives a backup and a restore', async () => {
  const survives = fc.asyncProperty(fc.array(anyLog, { minLength: 1 }), async (logs) => {
    const [app, fresh] = [createTestApp({ plan: 'pro' }), createTestApp()];
    logs.forEach(({ name, lat, lng, photos, details }, index) => {
      const item = addItem(app, { name: `${index} ${name}` });
      const place = addPlace(app, item.name, { lat, lng });
      const log = logItem(app, item.id, { ...details, ...atPlace(app, place.id) });
      photos.forEach((bytes) => attachPhoto(app, { kind: 'log', id: log.id }, bytes));
    });

    await restore(fresh, await zipOf(app));

    expect(everythingIn(fresh)).toEqual(everythingIn(app));
  });

  await fc.assert(survives, { seed: 2027, numRuns: 60 });
});
