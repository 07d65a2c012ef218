import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { pdf } from './pdf';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const files: Map<string, string> = jest.requireMock('react-native-file-access').FileSystem
  .filesystem;
const WHITE_A4 = { width: 595, height: 842, bgColor: '#FFFFFF' };

beforeEach(() => {
  files.clear();
  FileSystem.mkdir = jest.fn();
  let converting = false;
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
    if (converting) throw new Error('Another PDF conversion is currently in progress');
    converting = true;
    await FileSystem.writeFile('/tmp/PDF_8f3a.pdf', html);
    converting = false;
    return { filePath: '/tmp/PDF_8f3a.pdf' };
  });
});

test('Android prints on white A4 with the margins of the HTML', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pdf.make('<p>Letter</p>', 'letter.pdf');
  expect(generatePDF).toHaveBeenLastCalledWith({ ...WHITE_A4, html: '<p>Letter</p>' });
});

test('iOS prints on white A4 with 20 mm of padding in place of those margins', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await pdf.make('<p>Letter</p>', 'letter.pdf');
  expect(generatePDF).toHaveBeenLastCalledWith({
    ...WHITE_A4,
    html: '<p>Letter</p><style>@page { margin: auto }</style>',
    padding: 57,
  });
});

test('leaves one file, in the cache, under the name asked for', async () => {
  const path = await pdf.make('<p>Letter</p>', 'IB1331-demand.pdf');
  expect(path).toBe(`${Dirs.CacheDir}/shared/IB1331-demand.pdf`);
  expect([...files.keys()]).toEqual([path]);
});

test('a second conversion waits for the first', async () => {
  const [one, two] = await Promise.all([pdf.make('one', '1.pdf'), pdf.make('two', '2.pdf')]);
  expect(files.get(one)).toMatch(/^one/);
  expect(files.get(two)).toMatch(/^two/);
});

test('a failed conversion does not hold up the next', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF conversion timed out'));
  await expect(pdf.make('one', '1.pdf')).rejects.toThrow('timed out');
  expect(await pdf.make('two', '2.pdf')).toBe(`${Dirs.CacheDir}/shared/2.pdf`);
});

test('a conversion that never answers is given up, and the next one is printed', async () => {
  jest.useFakeTimers();
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([pdf.make('one', '1.pdf'), pdf.make('two', '2.pdf')]);
  await jest.advanceTimersByTimeAsync(40_000);
  jest.useRealTimers();
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
