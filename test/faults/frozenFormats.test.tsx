import { decode } from '../../src/store/savedFormat';
import { control, shown, tap } from '../support/app';
// Passengers hold data like this, so these files are never edited or made again.
import backup from './frozen/backup-1.json';
import saved from './frozen/saved-1.json';
import { importFile, openWith, savedClaims } from './support';

const records = Object.fromEntries(
  Object.entries(saved).map(([key, record]) => [key, JSON.stringify(record)]),
);

test('saved format 1 is read with every field', () => {
  const { settings, entitlement, ...claims } = saved;

  const read = decode(records);

  expect({ ...read, claims: [...read.claims.values()] }).toMatchObject({
    claims: Object.values(claims).map(record => record.data),
    settings: settings.data,
    entitlement: entitlement.data,
    unreadable: [],
  });
});

describe.each([
  ['a delay', 'Madrid to Frankfurt', /€512.50.*Referred/],
  ['a cancellation', 'London to New York', /£932 and US\$40/],
  ['a denied boarding', 'Dublin to Athens', /€580.*Draft/],
  ['a downgrade', 'Lisbon to Helsinki', /€400.*Paid/],
  ['a claim for costs alone', 'Vienna to Rome', /€9.*Closed/],
])('%s in saved format 1', (_, route, summary) => {
  test('shows its sum and state', async () => {
    await openWith([], { records });

    expect(control(route)).toHaveTextContent(summary);
  });

  test('makes its case file', async () => {
    const phone = await openWith([], { records });

    await tap(route, 'Case file');

    expect(shown()).not.toContain('couldn’t be');
    expect(phone.sharedFiles()).toHaveLength(1);
  });
});

test('backup format 1 is imported with every field and photo', async () => {
  const phone = await openWith([]);

  await importFile(phone, JSON.stringify(backup));

  expect(await savedClaims(phone)).toMatchObject(backup.claims);
  for (const [name, base64] of Object.entries(backup.receipts)) {
    expect(await phone.services.receipts.read(name)).toBe(base64);
  }
});
