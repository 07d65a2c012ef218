import { viewDocument } from '@react-native-documents/viewer';
import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('gives the subject of a text to both platforms', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction', activityType: undefined });
  await sharing.shareText('IB 1331', 'Dear Iberia');
  expect(share).toHaveBeenCalledWith(
    { title: 'IB 1331', message: 'Dear Iberia' },
    { subject: 'IB 1331' },
  );
});

test('shares a file so that closing the sheet is no error', async () => {
  await sharing.shareFile('/cache/letter.pdf', 'application/pdf');
  expect(FileShare.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/letter.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('escapes what an address would misread in a file name', async () => {
  await sharing.shareFile('/cache/Réclamation #1.pdf', 'application/pdf');
  expect(jest.mocked(FileShare.open).mock.lastCall?.[0].url).toBe(
    'file:///cache/R%C3%A9clamation%20%231.pdf',
  );
});

test('the viewer is given an address, since it takes a bare path for a bookmark', async () => {
  await sharing.viewFile('/cache/booking.pdf', 'application/pdf');
  expect(jest.mocked(viewDocument).mock.lastCall[0].uri).toBe('file:///cache/booking.pdf');
});

test('a phone with no app for the file is no error', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  expect(await sharing.viewFile('/cache/pass.pkpass', 'application/vnd.apple.pkpass')).toBe(false);
});
