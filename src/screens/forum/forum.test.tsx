import { buildClaim, carrier } from '../../../dev/samples/buildClaim';
import { onPhone, openApp, shown, tap, valueFor } from '../../../test/support/app';
import { FROM_LONDON, sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { giveAddress } from '../../../test/support/pursuing';

async function openForum(claim = sentClaim(), today = '2027-01-08') {
  const phone = await openApp({ claims: [claim], today });
  await tap(new RegExp(`^${claim.journey.from.city} to `), 'Take it further');
  return phone;
}

test('it leads with the body that decides', async () => {
  await openForum();

  expect(shown()).toMatch(/\(AESA\)\nIt decides your claim/);
});

test('it gives the days on which the window opens and closes', async () => {
  await openForum();

  expect(valueFor('Open to you from')).toBe('16 Dec 2026');
  expect(valueFor('Open to you until')).toBe('16 Nov 2027');
});

test('where the regulator only fines, it comes after the conciliator, with the limits', async () => {
  await openForum(sentClaim({ from: 'MUC' }));

  expect(shown()).toMatch(
    /Schlichtungsstelle Reise.*cannot order.*Luftfahrt-Bundesamt.*private trips/s,
  );
});

test('where no body takes the claim, it offers the letter before action', async () => {
  await openForum(sentClaim({ from: 'AMS' }));

  expect(shown()).toMatch(/No body here takes a claim like this one.*Letter before action/s);
});

test('an uncertain scheme links to the CAA’s list', async () => {
  const phone = await openForum(sentClaim({ ...FROM_LONDON, airline: carrier('AA') }));

  await tap('Check the CAA’s list');

  expect(phone.browserLinks()).toEqual([
    'https://www.caa.co.uk/air-passengers/travel-problems-and-rights/travel-complaints/alternative-dispute-resolution/',
  ]);
});

test('under the 2027 law it warns of the three months before any refusal has come', async () => {
  await openForum(buildClaim({ ...UNDER_2027_LAW, from: 'DUB' }), '2027-11-05');

  expect(shown()).toContain('Go to it within 3 months of the airline’s refusal.');
});

test('a window that has closed is pointed out', async () => {
  await openForum(sentClaim(), '2027-11-17');

  expect(shown()).toContain('That day has passed');
});

test('offline, the website needs a connection', async () => {
  const phone = await openForum();
  await onPhone(() => phone.setOnline(false));

  await tap('Open its website');

  expect(shown()).toContain('Needs connection');
});

test('a draft cannot be marked referred', async () => {
  await openForum(buildClaim());

  expect(shown()).not.toContain('I have handed my case over');
});

test('sending the complaint refers the claim', async () => {
  await openForum();

  await tap('Complaint');
  await giveAddress();
  await tap('Mark as sent', 'Save');

  expect(shown()).toMatch(/Referred.*Wait for the outcome/s);
});

test.each([
  ['a draft', buildClaim(), '2027-01-08', 'Write to the airline first', 'Demand letter'],
  [
    'a body not open yet',
    sentClaim(),
    '2026-12-01',
    'Give the airline a last chance',
    'Final notice',
  ],
  ['a body that is open', sentClaim(), '2027-01-08', 'Hand your case over', 'Complaint'],
  [
    'a window that has closed',
    sentClaim(),
    '2027-11-17',
    'Warn the airline of court',
    'Letter before action',
  ],
])(
  'with %s, the main action opens the letter that comes next',
  async (_case, claim, today, action, letter) => {
    await openForum(claim, today);

    await tap(action);

    expect(shown().split('\n')[0]).toBe(letter);
  },
);
