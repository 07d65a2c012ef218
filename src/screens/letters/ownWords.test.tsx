import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { openApp, openClaim, restart, shown, tap, type } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { passenger } from '../../../test/support/passenger';

const IBAN = 'ES91 2100 0418 4502 0005 1332';
const STORY = 'The captain told us that a pump had failed.';

async function addWords(text) {
  await tap(/ your own words$/);
  await type('Your own words', text);
  await tap('Save');
}

async function openDemand(claim = buildClaim()) {
  const phone = await openClaim(claim);
  await tap('Read the letter');
  return phone;
}

describe('own words', () => {
  test('follow the account of what happened', async () => {
    await openDemand();

    await addWords(STORY);

    expect(shown()).toContain(`20 minutes.\n${STORY}\n`);
  });

  test('can be taken out again', async () => {
    await openDemand();
    await addWords(STORY);

    await addWords(' ');

    expect(shown()).not.toContain(STORY);
  });

  test('stay text in a PDF and an email', async () => {
    const awkward = '<img src=x> {{sum}} $t(common.yes) &bcc=a@b.example';
    const phone = await openDemand();
    const makePdf = jest.spyOn(phone.services.pdf, 'make');
    await addWords(awkward);

    await tap('PDF', 'Not yet', 'Email');

    expect(makePdf.mock.calls[0][0]).not.toContain('<img src=x>');
    expect(new URL(phone.mailLinks()[0]).searchParams.get('body')).toContain(awkward);
  });

  test('added after the letter left are not taken for sent', async () => {
    await openDemand();
    await tap('Copy');
    await addWords(STORY);

    await tap('Mark as sent', 'Version 1', 'Save', 'Letter sent');

    expect(shown()).not.toContain(STORY);
  });

  test('survive the app being stopped before Save', async () => {
    const phone = await openDemand();
    await tap('Add your own words');
    await type('Your own words', STORY);

    await restart(phone);
    await tap('Finish your own words', 'Save');

    expect(shown()).toContain(STORY);
  });

  test('that would overflow the short version are turned down', async () => {
    await openClaim(buildClaim());
    await tap('Letters', 'Short version');

    await addWords(STORY.repeat(20));

    expect(shown()).toContain('past 1,000 characters');
  });
});

describe('a bank account', () => {
  async function addAccount(kind, fields) {
    await tap('Add your bank account', kind);
    for (const [label, text] of Object.entries(fields)) await type(label, text);
    await tap('Save');
  }

  test.each([IBAN, 'es9121000418450200051332', 'IBAN: ES91-2100-0418-4502-0005-1332\u00a0'])(
    'typed as "%s" replaces the promise to send it on request',
    async typed => {
      await openDemand();

      await addAccount('With an IBAN', { IBAN: typed });

      expect(shown()).toContain(`Account holder: Ana Ruiz\nIBAN: ${IBAN}`);
      expect(shown()).not.toContain('on request');
    },
  );

  test('in the UK is given by its sort code and number', async () => {
    await openDemand();

    await addAccount('UK account', { 'Sort code': '60 16 13', 'Account number': '3192 6819' });

    expect(shown()).toContain('Sort code: 60-16-13\nAccount number: 31926819');
  });

  test.each([
    ['isn’t a valid IBAN', 'With an IBAN', { IBAN: IBAN.replace('1332', '1323') }],
    ['8 or 11 characters', 'With an IBAN', { IBAN, 'BIC (optional)': 'CAIX' }],
    ['has six digits', 'UK account', { 'Account number': '31926819' }],
    ['has eight digits', 'UK account', { 'Sort code': '601613', 'Account number': '319268' }],
  ])('with a slip is met with "%s"', async (problem, kind, fields) => {
    await openDemand();

    await addAccount(kind, fields);

    expect(shown()).toContain(problem);
  });

  test('can be copied into the airline’s form', async () => {
    const phone = await openDemand();
    await addAccount('With an IBAN', { IBAN });

    await tap('Copy and open the form', 'Copy: IBAN');

    expect(phone.copiedTexts().at(-1)).toBe(IBAN);
  });
});

describe('email and phone', () => {
  async function enter(email, phone) {
    await openClaim(buildClaim());
    await tap('More actions', 'Edit details', 'Add email, phone or bank account');
    await type('Your email (optional)', email);
    await type('Your phone (optional)', phone);
    await tap('Save changes');
  }

  test('stand under the sender’s name', async () => {
    await enter(' ana@example.org', '+34 (600) 123-456');

    await tap('Read the letter');

    expect(shown()).toContain('Ana Ruiz\nana@example.org\n+34 (600) 123-456');
  });

  test('are checked', async () => {
    await enter('ana at example', 'call me');

    expect(shown()).toMatch(/Enter one email address.*Enter one phone number/s);
  });
});

describe.each(['Complaint', 'Letter before action'])('the %s', letter => {
  const family = sentClaim(
    { passengers: 3 },
    { details: { passengerNames: ['Ana Ruiz', 'Eva Ruiz'] } },
  );

  test('first asks for the address and each name that it lacks', async () => {
    await openClaim(family);
    await tap('Letters', letter);

    await type('Passenger 3', 'Leo Ruiz');
    await type('Your postal address', 'Calle Mayor 1\nMadrid');
    await tap('Save and read the letter');

    expect(shown()).toMatch(/Calle Mayor 1.*Ana Ruiz, Eva Ruiz and Leo Ruiz/s);
  });

  test('is not written without them', async () => {
    await openClaim(family);

    await tap('Letters', letter, 'Save and read the letter');

    expect(shown()).toMatch(/Enter this passenger’s full name.*Enter your postal address/s);
    expect(screen.queryByLabelText('Copy')).toBeNull();
  });
});

describe('the next claim', () => {
  async function openDetails() {
    const account = { kind: 'IBAN', holder: 'Ana Ruiz', iban: IBAN, bic: '' };
    const last = buildClaim({ from: 'LIS' }, { details: { address: 'Calle Mayor 1', account } });
    await openApp({ claims: [last], unlocked: true });
    await passenger.checkDelay();
    await tap('Create claim');
  }

  test.each(['Calle Mayor 1', IBAN])('starts with %s filled in', async value => {
    await openDetails();

    expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
  });

  test('does not take over the booking', async () => {
    await openDetails();

    expect(screen.queryByDisplayValue('K7XQ2M')).toBeNull();
  });

  test('forgets it all for someone else', async () => {
    await openDetails();

    await tap('This claim is someone else’s');

    expect(screen.queryAllByDisplayValue(/Ana|Calle|ES91/)).toEqual([]);
  });
});
