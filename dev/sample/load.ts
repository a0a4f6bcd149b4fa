import { createRuntime } from '@/runtime';
import {
  listJourneyEntries,
  listJourneys,
  saveJourneyEntry,
} from '@/services/journeys/journey.service';
import { draftPhoto } from '@/services/photos/photo.service';
import { refreshPlan } from '@/services/pro/billing.service';
import type { Device } from '@/types/device.types';
import { fillSample } from './sample';

/** For `?sample=month` and `?sample=decade`, in a preview whose data has been cleared. */
export async function loadSample(device: Device, options: URLSearchParams): Promise<void> {
  const app = createRuntime(device);
  fillSample(app, options.get('sample') === 'decade' ? { logs: 100_000 } : { days: 31 });

  for (const entry of listJourneys(app).flatMap(({ id }) => listJourneyEntries(app, id))) {
    if (entry.note) {
      saveJourneyEntry(app, {
        ...entry,
        photos: [await draftPhoto(app, drawBruise(entry.severity))],
      });
    }
  }

  if (options.get('plan') !== 'free') await device.billing.purchase();
  await refreshPlan(app);
  await app.settled();

  // A reload then keeps what has been done to the sample.
  ['sample', 'plan'].forEach((option) => options.delete(option));
  history.replaceState(null, '', options.size > 0 ? `?${options}` : '/');
}

function drawBruise(severity: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  const bruise = pen.createRadialGradient(190, 190, 0, 200, 200, 40 + severity * 16);
  bruise.addColorStop(0, `hsl(310 25% ${75 - severity * 4}%)`);
  bruise.addColorStop(1, '#dcb196');
  pen.fillStyle = bruise;
  pen.fillRect(0, 0, 400, 400);
  return canvas.toDataURL();
}
