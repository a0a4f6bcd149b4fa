import { Directory } from 'expo-file-system';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Refusal } from '@/lib/errors/refusal';
import type { BackupFolder, BackupStore } from '@/types/backup.types';
import type { Device } from '@/types/device.types';
import { type FolderBookmarksModule, loadFolderBookmarks } from '../../modules/folder-bookmarks';
import { fileAt, plainPath } from './files';

const UNFINISHED = '.part';

const CHOSEN_FOLDER_KEY = 'backupFolder';

interface ChosenFolder {
  name: string;
  bookmark: string;
}

export function createBackupFolder(preferences: Device['preferences']): BackupFolder {
  return Platform.OS === 'ios' ? createChosenFolder(preferences) : createDownloadFolder();
}

function createDownloadFolder(): BackupFolder {
  const store = storeAt(() => `${BlobUtil.fs.dirs.LegacyDownloadDir}/Awhile`);
  return {
    ...store,
    name: () => 'Download/Awhile',
    async add(from, name) {
      await requireStoragePermission();
      await store.add(from, name);
    },
  };
}

/** iOS lets an app back into a folder after a restart only through a bookmark. */
function createChosenFolder(preferences: Device['preferences']): BackupFolder {
  const bookmarks = loadFolderBookmarks();
  const getChosen = () =>
    JSON.parse(preferences.getItem(CHOSEN_FOLDER_KEY) ?? 'null') as ChosenFolder | null;
  const setChosen = (folder: ChosenFolder) =>
    preferences.setItem(CHOSEN_FOLDER_KEY, JSON.stringify(folder));

  function openChosen(): string {
    const chosen = getChosen();
    const opened = chosen && bookmarks?.open(chosen.bookmark);
    // A bookmark follows its folder into Recently Deleted.
    if (!opened || opened.path.includes('/.Trash')) {
      throw new Refusal('The backup folder has gone. Choose one in Settings.');
    }
    setChosen({ ...chosen, bookmark: opened.bookmark });
    return opened.path;
  }

  async function choose(module: FolderBookmarksModule): Promise<boolean> {
    // The picker rejects when it is cancelled.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (directory) setChosen({ name: directory.name, bookmark: module.create(directory.uri) });
    return directory !== null;
  }

  return {
    ...storeAt(openChosen),
    name: () => getChosen()?.name ?? null,
    choose: bookmarks ? () => choose(bookmarks) : undefined,
  };
}

/** expo-file-system cannot reach these folders, so this goes by their plain paths. */
function storeAt(openFolder: () => string): BackupStore {
  const { fs } = BlobUtil;
  const pathOf = (name: string) => `${openFolder()}/${name}`;
  const list = async () => ((await fs.isDir(openFolder())) ? fs.ls(openFolder()) : []);
  const remove = async (name: string) => fs.unlink(pathOf(name));

  // Android refuses to delete what an earlier install left.
  async function removeUnfinished() {
    const names = (await list()).filter(
      (name) => name.startsWith('awhile-') && name.endsWith(UNFINISHED),
    );
    await Promise.allSettled(names.map(remove));
  }

  return {
    list,
    remove,
    async add(from, name) {
      if (!(await fs.isDir(openFolder()))) await fs.mkdir(openFolder());
      try {
        await fs.cp(plainPath(fileAt(from)), pathOf(name + UNFINISHED));
        await fs.mv(pathOf(name + UNFINISHED), pathOf(name));
      } finally {
        await removeUnfinished();
      }
    },
    copyOut: async (name, to) => void (await fs.cp(pathOf(name), plainPath(fileAt(to)))),
  };
}

/** From Android 11, an app needs no permission for its own files in Download. */
async function requireStoragePermission(): Promise<void> {
  if (Number(Platform.Version) >= 30) return;
  if (
    (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) !== 'granted'
  ) {
    throw new Refusal('Allow Storage for Awhile in your phone’s settings.');
  }
}
