import { Linking } from 'react-native';
import { errors } from './errors';
import { links } from './links';

jest.mock('./errors');

const MAILTO = 'mailto:claims@airline.example?subject=IB%201331';

beforeEach(() => {
  jest.mocked(Linking.canOpenURL).mockReset().mockResolvedValue(true);
  jest.mocked(Linking.openURL).mockReset();
});

test('hands a mailto link to the mail app unchanged', async () => {
  expect(await links.openMail(MAILTO)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(MAILTO);
});

test('opens nothing when there is no mail app', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  expect(await links.openMail(MAILTO)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['canOpenURL', 'openURL'] as const)(
  'a rejection from %s means no mail app',
  async method => {
    (Linking[method] as jest.Mock).mockRejectedValue(new Error('Unable to open URL'));
    expect(await links.openMail(MAILTO)).toBe(false);
  },
);

test('a rejected mail link is reported', async () => {
  const rejection = new Error('Unable to open URL');
  jest.mocked(Linking.openURL).mockRejectedValue(rejection);
  await links.openMail(MAILTO);
  expect(errors.report).toHaveBeenCalledWith('MAIL', rejection);
});

test('opens a web address in the browser', async () => {
  await links.openInBrowser('https://airline.example/claim');
  expect(Linking.openURL).toHaveBeenCalledWith('https://airline.example/claim');
});
