import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { sharing } from './sharing';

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
