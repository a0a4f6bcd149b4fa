import { get, set } from 'idb-keyval';
import type { FilePath, Files } from '@/types/files.types';
import { createFakeFiles } from '../../test/fakes/files';

const KEY = 'files';

/**
 * The fake files, kept in the browser's storage. Sharing downloads, and picking opens a chooser.
 */
export async function openBrowserFiles(): Promise<Files> {
  const stored = (await get<Map<FilePath, Uint8Array[]>>(KEY)) ?? new Map();
  const files = createFakeFiles(stored);
  const photoUrls = new Map<FilePath, string>();
  let saveTimer: ReturnType<typeof setTimeout>;

  const urlOf = (path: FilePath, type: string) =>
    URL.createObjectURL(new Blob([files.read(path).slice()], { type }));

  function saveSoon() {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => set(KEY, stored), 50);
  }

  return {
    ...files,
    append(path, bytes) {
      files.append(path, bytes);
      saveSoon();
    },
    remove(path) {
      files.remove(path);
      saveSoon();
    },
    uri(path) {
      const url = photoUrls.get(path) ?? urlOf(path, 'image/jpeg');
      photoUrls.set(path, url);
      return url;
    },
    async pick() {
      const chosen = await chooseFile();
      files.picked = chosen ? new Uint8Array(await chosen.arrayBuffer()) : null;
      return files.pick();
    },
    async share(path, mimeType) {
      const link = { href: urlOf(path, mimeType), download: path.split('/')[1] };
      Object.assign(document.createElement('a'), link).click();
      return true;
    },
  };
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
