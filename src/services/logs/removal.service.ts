import { deleteLogs, insertLog, selectLogRecord } from '@/db/log.queries';
import { insertPhoto, selectPhotos } from '@/db/photo.queries';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import { readSoundPhoto, storePhotoFile } from '@/services/photos/photoFiles.service';
import { findEntry } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { PhotoOwner } from '@/types/photo.types';
import { finishSaving } from './logging.service';
import { checkNewLog } from './logRules.service';

/** Takes back a removal. */
export type PutBack = () => void;

export function removeLogs(app: AppRuntime, ids: string[]): PutBack {
  const putBacks = ids.map((id) => remember(app, id));
  commit(app, () => deleteLogs(app.db, ids));
  return () => commit(app, () => putBacks.forEach((putBack) => putBack?.()));
}

/** Holds the photos in memory, because their files are deleted with the log. */
function remember(app: AppRuntime, id: string): PutBack | null {
  const record = selectLogRecord(app.db, id);
  if (!record) return null;
  const mix = findEntry(app, id)?.mix;
  const owner: PhotoOwner = { kind: 'log', id };
  const jpegs = selectPhotos(app.db, owner).flatMap((photo) => readSoundPhoto(app, photo) ?? []);

  return () => {
    const item = getItem(app, record.itemId);
    if (record.state === 'running') checkNewLog(app, item, record);
    insertLog(app.db, record);
    finishSaving(app, item, id, mix);
    for (const jpeg of jpegs) {
      insertPhoto(app.db, owner, { id: app.device.newId(), ...storePhotoFile(app, jpeg) });
    }
  };
}
