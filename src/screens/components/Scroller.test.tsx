import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { openClaim, tap, viewHandling } from '../../../test/support/app';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const field = () => screen.getByLabelText('Booking reference');

const shortenPageTo = (height: number) =>
  fireEvent(viewHandling('onLayout', field()), 'layout', { nativeEvent: { layout: { height } } });

beforeEach(async () => {
  await openClaim(buildClaim());
  await tap('More actions', 'Edit details');
  // The field lies from 400 to 450 points down the page.
  jest
    .mocked(TextInput.prototype.measureLayout)
    .mockImplementation((_page, report) => report(16, 400, 288, 50));
  scrollTo.mockClear();
  await fireEvent(field(), 'focus');
});

test('a field that the keyboard would hide is scrolled to just above it', async () => {
  await shortenPageTo(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 450 + 16 - 300 });
});

test('a field that is still in view stays where it is', async () => {
  await shortenPageTo(500);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that was left no longer moves the page', async () => {
  await fireEvent(field(), 'blur');

  await shortenPageTo(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
