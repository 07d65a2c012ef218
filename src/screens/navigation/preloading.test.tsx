import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { buildClaim } from '../../../dev/samples/buildClaim';
import {
  onPhone,
  openApp,
  openClaim,
  shown,
  spokenDuring,
  tap,
  viewHandling,
} from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { wordsFor } from '../../utils/i18n/words';

const { t } = wordsFor('en');

const outOfSight = text =>
  !screen.queryByText(text) && screen.queryByText(text, { includeHiddenElements: true }) !== null;

async function reachTheLastStep() {
  await openApp();
  await passenger.startCheck();
  await passenger.next();
  await passenger.enterDelay(240);
  await passenger.next();
}

/** Holds every write back. Returns the way to let them through. */
function slowDisk(phone) {
  const { storage } = phone.services;
  const { setMany } = storage;
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  storage.setMany = entries => held.then(() => setMany(entries));
  return letThrough;
}

describe('what is drawn ahead', () => {
  test('a first launch draws the check', async () => {
    await openApp();

    expect(outOfSight(t('check.route.title'))).toBe(true);
  });

  test('the last answer draws the result', async () => {
    await reachTheLastStep();

    await tap(t('grounds.CREW.label'));

    expect(outOfSight('€250')).toBe(true);
  });

  test('a result draws the form for the passenger’s details', async () => {
    await openApp();

    await passenger.checkDelay();

    expect(outOfSight(t('details.hasCosts'))).toBe(true);
  });

  test('a claim draws the letter that is to be sent next', async () => {
    await openClaim(buildClaim());

    expect(outOfSight('You ask Iberia for')).toBe(true);
  });
});

describe('a screen that is drawn ahead', () => {
  test('does not take the keyboard', async () => {
    TextInput.prototype.focus.mockClear();

    await openApp();

    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  test('is not read out', async () => {
    await reachTheLastStep();

    expect(await spokenDuring(() => tap(t('grounds.CREW.label')))).toEqual([]);
  });

  test('shows the last answer given, not the first', async () => {
    await reachTheLastStep();

    await tap(t('grounds.CREW.label'), t('check.passengers.more'), t('check.seeResult'));

    expect(shown()).toContain('€500');
  });

  test('is not opened by another button that leads to a screen of the same kind', async () => {
    await openApp();
    await passenger.checkCancellation({ reason: 'WEATHER' });

    await tap(t('result.costsOnly'));

    expect(shown()).not.toContain(t('details.hasCosts'));
  });

  test('does not bring back a check whose discarding was slow to be saved', async () => {
    const phone = await openApp();
    await passenger.enterRoute('Madrid', 'Frankfurt');
    const letWritesThrough = slowDisk(phone);
    await tap('Close the check', 'Leave');
    await onPhone(letWritesThrough);

    await tap('Check a flight');

    expect(shown()).not.toContain('Madrid');
  });

  test('follows the date', async () => {
    const phone = await openClaim(buildClaim(), { today: '2027-01-08' });
    await onPhone(() => phone.advanceDays(1));

    await tap('Read the letter');

    expect(shown()).toContain('To be answered by 23 Jan 2027');
  });
});

describe('on Android', () => {
  let android;
  beforeEach(() => {
    android = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => android.restore());

  test('nothing is drawn ahead while a screen slides in', async () => {
    await openClaim(buildClaim());

    expect(outOfSight('You ask Iberia for')).toBe(false);
  });

  test('the next screen is drawn once this one has arrived', async () => {
    await openClaim(buildClaim());

    await fireEvent(viewHandling('onAppear', screen.getByText('Read the letter')), 'appear');

    expect(outOfSight('You ask Iberia for')).toBe(true);
  });
});
