import { screen } from '@testing-library/react-native';
import { control, onPhone, openApp, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { wordsFor } from '../../utils/i18n/words';

const { t } = wordsFor('en');
const field = key => screen.getByLabelText(t(key));

async function reachTheFlightStep() {
  await openApp();
  await passenger.enterRoute('Madrid', 'Frankfurt');
  await passenger.next();
}

test('autofill, which fills several fields at once, loses none', async () => {
  await openApp();
  await passenger.checkDelay();
  await tap('Create claim');

  await onPhone(() => {
    field('details.claimant').props.onChangeText('Ana Ruiz');
    field('details.address').props.onChangeText('Calle Mayor 1');
  });

  expect(field('details.claimant')).toHaveDisplayValue('Ana Ruiz');
  expect(field('details.address')).toHaveDisplayValue('Calle Mayor 1');
});

test('a keystroke that arrives together with Next is kept', async () => {
  await reachTheFlightStep();
  await passenger.enterFlight({ number: 'IB133' });

  await onPhone(() => {
    field('check.flight.number').props.onChangeText('IB1331');
    control('Next').props.onClick({ nativeEvent: {} });
  });

  expect(field('check.flight.number')).toHaveDisplayValue('IB1331');
});

test('a field still shows its problem after going back a step and on again', async () => {
  await reachTheFlightStep();
  await type(t('check.flight.number'), '!!!!');

  await tap('Back', 'Next');

  expect(shown()).toContain(t('problems.flightNumberUnreadable'));
});
