import { Dirs, FileSystem } from 'react-native-file-access';
import { removeSharedFiles, shareablePath } from './shareablePath';

jest.mock('react-native-file-access', () => jest.requireActual('../../test/libraries/fileAccess'));

const share = async name => FileSystem.writeFile(await shareablePath(name), 'Dear Iberia');

test('a slash in the name makes no folder', async () => {
  expect(await shareablePath('261/2004.pdf')).toMatch(/\/261-2004\.pdf$/);
});

test('two files can be made at once', async () => {
  await expect(Promise.all([share('letter.pdf'), share('backup.zip')])).resolves.toHaveLength(2);
});

test('shared files go, with those of version 1.0, and what libraries keep there stays', async () => {
  await share('backup.zip');
  await FileSystem.writeFile(`${Dirs.CacheDir}/Demand letter IB 1331.pdf`, '');
  await FileSystem.writeFile(`${Dirs.CacheDir}/Landed Late 2027-01-07.json`, '');
  await FileSystem.mkdir(`${Dirs.CacheDir}/WebView`);

  await removeSharedFiles();

  expect(await FileSystem.ls(Dirs.CacheDir)).toEqual(['WebView']);
});

test('a file that comes while the rest are being removed is kept', async () => {
  await share('old.pdf');

  await Promise.all([removeSharedFiles(), share('new.pdf')]);

  expect(await FileSystem.exists(await shareablePath('new.pdf'))).toBe(true);
});
