/** Real situations, retold without personal details. The expected outcomes are model-labelled. */
import { onPhone, openApp, shown, tap, type, valueFor } from '../support/app';
import { describeMissingBag, startBagCheck } from '../support/baggage';
import { passenger } from '../support/passenger';
import { addExpenses } from '../support/pursuing';

describe('a suitcase that did not come off a punctual flight from Montreal', () => {
  async function checkTheSuitcase() {
    const phone = await openApp({ today: '2027-01-08' });
    await describeMissingBag({
      from: 'YUL',
      to: 'LHR',
      airline: 'Air Canada',
      number: 'AC864',
      day: '2027-01-03',
    });
    await tap('Yes, at the airport');
    await type('Report number (optional)', 'lhrac12345');
    await tap('See my result');
    return phone;
  }

  async function complainOfTheSuitcase() {
    const phone = await checkTheSuitcase();
    await passenger.createClaim();
    await passenger.markSent();
    return phone;
  }

  test('is covered by the Convention, and gets a letter today', async () => {
    await checkTheSuitcase();
    expect(valueFor('Complain in writing')).toBe('Today');
    expect(shown()).toMatch(/Up to about £1,560.*29 Sep 2026/s);

    await passenger.createClaim();
    await tap('Read the complaint');
    expect(shown()).toMatch(/LHRAC12345.*at the airport on 3 January 2027.*under Article 31/s);
  });

  test('is lost from day 22, and its contents are then claimed', async () => {
    const phone = await complainOfTheSuitcase();

    await onPhone(() => phone.advanceDays(16));
    expect(shown()).toContain('Wait for your bag');
    await onPhone(() => phone.advanceDays(1));
    expect(shown()).toContain('Claim for the lost bag');

    await addExpenses(['Lost or ruined item', '640']);
    await tap('Read the letter');
    expect(shown()).toMatch(/Article 17\(3\) allows me to claim for its loss.*Please pay £640/s);
  });

  test('starts the 21 days’ notice once it is delivered', async () => {
    const phone = await complainOfTheSuitcase();

    await onPhone(() => phone.advanceDays(4));
    await tap('My bag is back');
    await passenger.pickDay('When did you get it?', '2027-01-12');
    await tap('Save');
    expect(shown()).toContain('write to Air Canada by 2 Feb');

    await tap('Read the complaint');
    expect(shown()).toContain('was handed over late, on 12 January 2027');
  });
});

test('an airline that blames its handlers for a wrecked wheelchair is liable all the same', async () => {
  await openApp();
  await startBagCheck({ from: 'LGW', to: 'AUA', airline: 'BY', number: 'BY88' });
  await tap('Yes, I have it', 'It was damaged', 'It is a wheelchair or mobility aid', 'Next');
  await tap('Yes, at the airport', 'See my result');
  await passenger.createClaim();
  await addExpenses(['Lost or ruined item', '300']);

  await tap('Record a reply', 'They refused', 'The baggage handlers did it', 'Save');
  await tap('See if it holds');
  expect(shown()).toMatch(/That doesn’t hold.*whoever handled it/s);

  await tap('Read your answer');
  expect(shown()).toMatch(/Article 17\(2\).*whoever handles it.*Please pay £300/s);
});

test('a delay beyond EU and UK law gets no fixed sum, but a letter for what it cost', async () => {
  await openApp();
  await passenger.checkDelay({
    from: 'JFK',
    to: 'CDG',
    airline: 'Delta',
    number: 'DL262',
    minutesLate: 420,
  });
  await tap('Claim what the delay cost you');
  expect(shown()).toMatch(/Go to court \(2 years\)\s14 Nov 2028/);

  await passenger.createClaim();
  await addExpenses(['Lost hotel night or booking', '140'], ['Onward ticket', '60']);
  await tap('Read the letter');
  expect(shown()).toMatch(/Under Article 19.*Please pay €200/s);
  expect(shown()).not.toContain('261/2004');
});
