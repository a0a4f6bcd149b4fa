import { Directory, File, Paths } from 'expo-file-system';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Refusal } from '@/lib/errors/refusal';
import type { BackupFolder } from '@/types/backup.types';
import { fileAt } from './files';

const UNFINISHED = '.part';

/** expo-file-system cannot reach Download, so this goes by its plain path. */
function createDownloadFolder(): BackupFolder {
  const { fs } = BlobUtil;
  const folder = `${fs.dirs.LegacyDownloadDir}/Awhile`;
  const plainPath = (file: File) => decodeURI(file.uri.replace('file://', ''));
  const list = async () => ((await fs.isDir(folder)) ? fs.ls(folder) : []);
  const remove = (name: string) => fs.unlink(`${folder}/${name}`);

  return {
    list,
    remove,
    async add(from, name) {
      await requireStoragePermission();
      if (!(await fs.isDir(folder))) await fs.mkdir(folder);
      for (const old of await list()) {
        if (old.startsWith('awhile-') && old.endsWith(UNFINISHED)) await remove(old);
      }
      await fs.cp(plainPath(fileAt(from)), `${folder}/${name}${UNFINISHED}`);
      await fs.mv(`${folder}/${name}${UNFINISHED}`, `${folder}/${name}`);
    },
    copyOut: async (name, to) => void (await fs.cp(`${folder}/${name}`, plainPath(fileAt(to)))),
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

/** iOS has no folder that an app can write unasked and that outlives it. */
function createAppFolder(): BackupFolder {
  const folder = new Directory(Paths.document, 'backups');
  return {
    list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    async add(from, name) {
      folder.create({ idempotent: true });
      await fileAt(from).move(new File(folder, name), { overwrite: true });
    },
    copyOut: (name, to) => new File(folder, name).copy(fileAt(to), { overwrite: true }),
    remove: async (name) => new File(folder, name).delete(),
  };
}

export const createBackupFolder = Platform.OS === 'ios' ? createAppFolder : createDownloadFolder;
