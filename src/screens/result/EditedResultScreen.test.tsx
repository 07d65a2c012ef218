import { screen } from '@testing-library/react-native';
import { buildClaim, carrier, lateBy, withHistory } from '../../../dev/samples/buildClaim';
import { openApp, openClaim, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const halvedLongHaul = () => buildClaim({ to: 'JFK', disruption: lateBy(200) });

async function editDelayTo(hours) {
  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next');
  await type('Hours', hours);
  await tap('Next', 'See my result');
}

async function editFlightNumberTo(number) {
  await tap('More actions', 'Edit the flight', 'Next');
  await type('Flight number', number);
  await tap('Next', 'Next', 'Next', 'See my result');
}

const abandonTheEdit = () => tap('Back', 'Close the check', 'Leave');

test('an edit that leaves the sum alone is saved without a question', async () => {
  await openClaim(buildClaim());

  await editFlightNumberTo('ib 999');
  await tap('Save changes');

  expect(shown()).toMatch(/IB 999.*Send your letter/s);
});

test('an edit keeps the law that the passenger switched to', async () => {
  await openApp();
  await passenger.checkDelay({ to: 'LHR' });
  await tap('Use UK law');
  await passenger.createClaim();

  await editDelayTo('5');

  expect(shown()).toContain('£220 for 1 passenger, under UK law');
});

test('an edit is judged as of the day the claim was made', async () => {
  const claim = buildClaim({ from: 'WAW', to: 'KRK', airline: carrier('LO') });
  await openClaim(claim, { today: '2028-06-01' });

  await editDelayTo('5');

  expect(shown()).toContain('Strong claim');
});

describe('an edit that changes the sum', () => {
  test('asks first, naming both sums', async () => {
    await openClaim(halvedLongHaul());

    await editDelayTo('5');
    await tap('Save changes');

    expect(shown()).toContain('The compensation changes from €300 to €600.');
  });

  test('is saved once confirmed', async () => {
    await openClaim(halvedLongHaul());

    await editDelayTo('5');
    await tap('Save changes', 'Change the sum', 'Back');

    expect(shown()).toContain('€600 waiting');
  });

  test('is not saved when cancelled', async () => {
    await openClaim(halvedLongHaul());

    await editDelayTo('5');
    await tap('Save changes', 'Cancel');
    await abandonTheEdit();
    await tap('Back');

    expect(shown()).toContain('€300 waiting');
  });

  test('leaves a sent letter as it was', async () => {
    await openClaim(withHistory(halvedLongHaul(), ['2027-01-05', 'DEMAND']));

    await editDelayTo('5');
    await tap('Save changes', 'Change the sum', 'Letters', /Sent on/);

    expect(shown()).toContain('3 hours and 20 minutes');
  });
});

describe('an edit that ends eligibility', () => {
  test('cannot be saved', async () => {
    await openClaim(buildClaim());

    await editDelayTo('1');

    expect(shown()).toContain('nothing has been saved');
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });

  test('offers to close the claim', async () => {
    await openClaim(buildClaim());

    await editDelayTo('1');
    await tap('Close claim');

    expect(shown()).toContain('You closed this claim');
  });
});

describe('a claim for costs alone', () => {
  const costsOnly = () => buildClaim({ disruption: { ...lateBy(150), waitMinutes: 120 } });

  test('can be edited and stay one', async () => {
    await openClaim(costsOnly());

    await editFlightNumberTo('IB 999');
    await tap('Save changes');

    expect(shown()).toMatch(/IB 999.*Add your expenses/s);
  });

  test('can take on the fixed sum when the delay turns out longer', async () => {
    await openClaim(costsOnly());

    await editDelayTo('3');
    await tap('Claim the fixed sum too', 'Change the sum', 'Back');

    expect(shown()).toContain('€250 waiting');
  });
});

test('a wait that the corrected delay rules out leaves the letter', async () => {
  await openClaim(buildClaim({ disruption: { ...lateBy(360), waitMinutes: 300 } }));

  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next');
  await passenger.enterDelay(180);
  await tap('Next', 'See my result', 'Save changes', 'Read the letter');

  expect(shown()).toContain('with a delay of 3 hours');
  expect(shown()).not.toContain('5 hours');
});
