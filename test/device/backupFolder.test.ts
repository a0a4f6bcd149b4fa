import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createBackupFolder } from '@/device/backupFolder';
import { phoneFiles } from '@/device/files';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { LegacyDownloadDir: '/sdcard/Download' },
    isDir: async () => false,
    mkdir: jest.fn(),
    cp: jest.fn(),
    mv: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  phoneFiles.remove('scratch/backup.zip');
  phoneFiles.append('scratch/backup.zip', Uint8Array.of(1, 2, 3));
});

test('a file reads back from any offset what was appended to it', () => {
  phoneFiles.append('scratch/backup.zip', Uint8Array.of(4, 5));

  expect([...phoneFiles.read('scratch/backup.zip', 2, 10)]).toEqual([3, 4, 5]);
});

if (Platform.OS === 'android') {
  const onAndroidApi = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

  test('a backup gets its name in Download/Awhile once it has been copied there', async () => {
    onAndroidApi(34);

    await createBackupFolder().add('scratch/backup.zip', 'a.zip');

    expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
      '/sdcard/Download/Awhile/a.zip.part',
      '/sdcard/Download/Awhile/a.zip',
    );
  });

  test('a copy that fails never gets its name', async () => {
    onAndroidApi(34);
    BlobUtil.fs.cp.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createBackupFolder().add('scratch/backup.zip', 'a.zip')).rejects.toThrow('ENOSPC');
    expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
  });

  test('on Android 10, refused storage permission says how to allow it', async () => {
    onAndroidApi(29);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    await expect(createBackupFolder().add('scratch/backup.zip', 'a.zip')).rejects.toThrow(
      'Allow Storage',
    );
  });
}
