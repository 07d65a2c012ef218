import { screen } from '@testing-library/react-native';
import {
  agreement,
  buildClaim,
  cost,
  euros,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { badge, onPhone, openClaim, shown, tap, type } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { recordRefusal } from '../../../test/support/pursuing';
import { textsIn } from '../../utils/i18n/texts';

const sent = withHistory(buildClaim(), ['2027-01-04', 'DEMAND']);
const recordRequest = (...wanted) =>
  tap('Record a reply', 'They want more documents', ...wanted, 'Save');
const recordHold = () => tap('Record a reply', 'They put it on hold', 'Save');

describe('a request for documents', () => {
  test('needs at least one of them ticked', async () => {
    await openClaim(sent);

    await recordRequest();

    expect(shown()).toContain('Tick what they asked for.');
  });

  test('is answered by a letter that claims no enclosure it lacks', async () => {
    await openClaim(sent);
    await recordRequest('Boarding pass');

    await tap('Read the letter');

    expect(shown()).toMatch(/you asked me for.*- Boarding pass.*You hold the records/s);
    expect(shown()).not.toContain('What I enclose');
  });

  test('warns on that letter of what is still to add', async () => {
    await openClaim(sent);
    await recordRequest('Boarding pass', 'Bank details');

    await tap('Read the letter');

    expect(shown()).toContain('it isn’t added yet: Boarding pass.');
  });

  test('puts what was asked for on the checklist', async () => {
    await openClaim(sent);
    await recordRequest('Proof of identity');

    await tap('Documents');

    expect(shown()).toContain('Proof of identity');
  });

  test('gives the airline new time once it is answered', async () => {
    await openClaim(sent);
    await recordRequest('Receipts');

    await tap('Read the letter', 'Mark as sent', 'Save');

    expect(shown()).toContain('Iberia has until 22 Jan');
  });

  test('does not undo an agreement to pay', async () => {
    await openClaim(withHistory(sent, ['2027-01-05', agreement(euros(250))]));
    await recordRequest('Bank details');

    await tap('Read the letter', 'Mark as sent', 'Save');

    expect(shown()).toContain('Give Iberia until 19 Jan to pay');
  });

  test('can be corrected', async () => {
    await openClaim(sent);
    await recordRequest('Receipts');

    await tap('Airline asked for documents', /^Correct/, 'Receipts', 'Bank details', 'Save');
    await tap('Read the letter');

    expect(shown()).toContain('the following:\n- Bank details\n');
  });
});

describe('a hold', () => {
  test('does not move the day to chase', async () => {
    await openClaim(sent);

    await recordHold();

    expect(shown()).toContain('Iberia still has until 18 Jan');
  });

  test('is met by the final notice once that day has come', async () => {
    const phone = await openClaim(sent);
    await recordHold();
    await onPhone(() => phone.advanceDays(10));

    await tap('Read the final notice');

    expect(shown()).toContain('On 8 January 2027 you told me that the claim was on hold.');
  });
});

describe.each([
  ['Airline asked for documents', () => recordRequest('Receipts'), 'Your turn'],
  ['Airline put the claim on hold', recordHold, 'On hold'],
])('"%s"', (step, record, itsBadge) => {
  test('can be removed', async () => {
    await openClaim(sent);
    await record();

    await tap(step, 'Remove this step');

    expect(badge()).toBe('Sent');
  });

  test('can be brought back', async () => {
    await openClaim(sent);
    await record();

    await tap(step, 'Remove this step', step, textsIn('en').timeline.restore);

    expect(badge()).toBe(itsBadge);
  });
});

test('an offer of the whole fixed sum is accepted, and the expenses are kept open', async () => {
  await openClaim(sentClaim({}, { costs: [cost('HOTEL', euros(120))] }));
  await tap('Record a reply', 'They made an offer', 'A sum of money');
  await type('Amount', '250');

  await tap('Save', 'Read the letter');

  expect(shown()).toMatch(/I accept it.*does not settle my expenses.*Please pay €370/s);
});

test('"our position is unchanged" after an answer leads on to the regulator', async () => {
  await openClaim(withHistory(sent, ['2027-01-05', refusal('CREW')], ['2027-01-06', 'REBUTTAL']));

  await recordRefusal('The position is unchanged');

  expect(shown()).toContain('Hand the case over');
});

test('a refusal offers the four commonest reasons first', async () => {
  await openClaim(sent);

  await tap('Record a reply', 'They refused');

  expect(screen.getAllByRole('radio').map(choice => choice.props.accessibilityLabel)).toEqual([
    'Technical fault',
    'Weather',
    'Air traffic control',
    '“Extraordinary circumstances”',
  ]);
  expect(shown()).toContain('More reasons');
});
