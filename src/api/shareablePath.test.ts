import { shareablePath } from './shareablePath';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);

test('a slash in the name makes no folder', () => {
  expect(shareablePath('261/2004.pdf')).toMatch(/\/261-2004\.pdf$/);
});
