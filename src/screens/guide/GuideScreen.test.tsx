import { onPhone, openApp, shown, tap, valueFor } from '../../../test/support/app';

async function openGuideOffline(today) {
  const phone = await openApp({ today });
  await onPhone(() => phone.setOnline(false));
  await tap('Stuck at the airport?');
}

test('the guide gives the wait for meals at each distance', async () => {
  await openGuideOffline();

  expect(valueFor('Flights up to 1,500 km')).toBe('2 h');
  expect(shown()).toMatch(/3,500 km.*3 h.*Longer flights/s);
  expect(valueFor('Longer flights')).toBe('4 h');
});

test('the guide covers the choice of refund, not skipping the flight and what to keep', async () => {
  await openGuideOffline();

  expect(shown()).toMatch(/Refund or another flight.*Don’t skip a delayed flight.*What to keep/s);
});

test.each([
  ['2027-10-22', false],
  ['2027-10-23', true],
])('on %s, whether the guide gives the amended rules is %s', async (today, isGiven) => {
  await openGuideOffline(today);

  expect(shown().includes('the same at any distance')).toBe(isGiven);
});

test('once the amended law applies, it comes before the older waits', async () => {
  await openGuideOffline('2027-10-23');

  expect(shown()).toMatch(/the same at any distance.*Flights up to 1,500 km/s);
  expect(valueFor('Flights up to 1,500 km')).toBe('2 h');
});

test('the guide covers other airlines, missed connections, denied boarding and diversions', async () => {
  await openGuideOffline();

  expect(shown()).toMatch(
    /Other airlines’ flights.*Missed a connection.*Denied boarding.*Diverted/s,
  );
});

test('the guide gives the sums in both currencies', async () => {
  await openGuideOffline();

  expect(shown()).toMatch(/€250 \/ £220.*€400 \/ £350.*€600 \/ £520/s);
});
