// Passengers hold data like this, so these files are never edited or made again.
import backupOfHistories from './frozen/backup-1-histories.json';
import backup from './frozen/backup-1.json';
import savedHistories from './frozen/saved-1-histories.json';
import saved from './frozen/saved-1.json';
import { carrier, euros, withEdit } from '../../dev/samples/buildClaim';
import { decode } from '../../src/store/savedFormat';
import { mayHaveRepaid } from '../../src/utils/claims/costForm';
import { deadlinesOf } from '../../src/utils/claims/deadlines';
import { nextStep } from '../../src/utils/claims/nextStep';
import { chaseDay, isPaid } from '../../src/utils/claims/status';
import { withRemoved } from '../../src/utils/claims/steps';
import { control, launch, phoneWith, tap } from '../support/app';
import { importFile, openWith, savedClaims } from './support';

const recordsOf = file =>
  Object.fromEntries(Object.entries(file).map(([key, record]) => [key, JSON.stringify(record)]));

/** What a claim of format 1 holds, in the places where format 2 must hold it. */
function whole({
  facts,
  verdict,
  costsOnly,
  flightNumber,
  places,
  costs,
  events,
  handedOut,
  ...rest
}) {
  const steps = events.filter(
    ({ what }) => !['CREATED', 'CHASE_DUE', 'UNDONE'].includes(what.type),
  );
  const said = what =>
    Object.entries(what).filter(([key]) => !['type', 'towards', 'clears'].includes(key));
  return {
    ...rest,
    journey: { flightNumber, ...places },
    matter: {
      facts,
      costsOnly,
      verdict: { ...verdict, ...(verdict.eligible && { deadline: expect.any(String) }) },
    },
    costs: costs.map(({ id, kind, amount, description, paidOn }) => ({
      id,
      kind,
      amount,
      description,
      paidOn,
    })),
    attachments: costs.flatMap(({ id, receipts }) =>
      receipts.map(fileName => ({ fileName, costId: id })),
    ),
    events: steps.map(({ id, at, on, what }) => ({
      id,
      at,
      on,
      ...Object.fromEntries(said(what)),
    })),
    copies: handedOut.map(({ kind, letter, on }) => ({ version: { kind, letter, writtenOn: on } })),
  };
}

describe.each([
  ['every kind of claim', saved, backup],
  ['tangled histories', savedHistories, backupOfHistories],
])('format 1 with %s', (_, file, { claims: exported, receipts, ...header }) => {
  const { settings, entitlement, ...claims } = file;
  const records = recordsOf(file);

  test('is read with every field', () => {
    const read = decode(records);

    expect({ ...read, claims: [...read.claims.values()] }).toMatchObject({
      claims: Object.values(claims).map(record => whole(record.data)),
      settings: settings.data,
      entitlement: entitlement.data,
      unreadable: [],
    });
  });

  test('is saved as format 2 at the first launch, and reads back the same', async () => {
    const phone = await openWith([], { records });

    expect(decode(await phone.services.storage.readAll())).toEqual({
      ...decode(records),
      upgraded: {},
    });
  });

  test('is imported with every field and photo', async () => {
    const phone = await openWith([]);

    await importFile(phone, { text: JSON.stringify({ ...header, claims: exported, receipts }) });

    expect(await savedClaims(phone)).toMatchObject(exported.map(whole));
    for (const [name, base64] of Object.entries(receipts)) {
      expect(await phone.services.attachments.read(name)).toBe(base64);
    }
  });
});

describe.each([
  ['a delay', saved, 'Madrid to Frankfurt', /€512.50, Won/],
  ['a cancellation', saved, 'London to New York', /£932 and US\$40/],
  ['a denied boarding', saved, 'Dublin to Athens', /€580, Draft/],
  ['a downgrade', saved, 'Lisbon to Helsinki', /€400, Paid/],
  ['a claim for costs alone', saved, 'Vienna to Rome', /€9, Closed/],
  [
    'an undone payment and letter',
    savedHistories,
    'Barcelona to Munich',
    /€250, .*Answer the offer/,
  ],
  ['a changed airline', savedHistories, /to Brussels/, /Ryanair.*€400, Sent/],
  ['expenses paid in full', savedHistories, 'Valencia to Rome', /€250, Part paid/],
  ['a sum raised after payment in full', savedHistories, 'Bilbao to Paris', /€250, Part paid/],
  ['back-dated replies', savedHistories, 'Seville to Amsterdam', /€300, .*Chase the agreed sum/],
  ['a claim marked as paid', savedHistories, 'Alicante to Lyon', /€250, Paid/],
])('%s in saved format 1', (_, file, route, summary) => {
  test('shows its sum and state', async () => {
    await openWith([], { records: recordsOf(file) });

    expect(control(route)).toHaveAccessibleName(summary);
  });

  test('makes its case file', async () => {
    const phone = await openWith([], { records: recordsOf(file) });

    await tap(route, 'Case file');

    expect(phone.sharedFiles()).toHaveLength(1);
  });
});

describe('once upgraded', () => {
  const { claims } = decode(recordsOf(savedHistories));

  test('a letter that gave 21 days is chased after 21, though Settings say 7', () => {
    expect(chaseDay(claims.get('changed'))).toBe('2027-01-25');
  });

  test('an undone payment can be brought back', () => {
    const claim = claims.get('undone');
    const undone = claim.events.find(({ type }) => type === 'PAYMENT');

    expect(isPaid(withRemoved(claim, undone.id, false))).toBe(true);
  });

  test('changing the airline back brings back its refusal', () => {
    const claim = withEdit(claims.get('changed'), { airline: carrier('IB') }, '2027-01-08');

    expect(nextStep(claim, '2027-01-08').kind).toBe('ANSWER_REFUSAL');
  });

  test('a payment for expenses that were never listed is asked about when one is', () => {
    expect(mayHaveRepaid(claims.get('unlisted'), 'new')).toEqual([euros(30)]);
  });

  test('Italy’s six months lead the nine to ask', () => {
    expect(deadlinesOf(claims.get('italy'))).toMatchObject([
      { kind: 'COURT', day: '2028-05-02' },
      { kind: 'ASK', day: '2028-08-02' },
    ]);
  });
});

describe('when the upgrade cannot be written', () => {
  const records = recordsOf(saved);

  async function launchWithFullDisk() {
    const phone = await phoneWith();
    await phone.services.storage.setMany(records);
    phone.failNextWrite();
    return launch(phone);
  }

  test('the old records stand', async () => {
    const phone = await launchWithFullDisk();

    expect(await phone.services.storage.readAll()).toEqual(records);
  });

  test('the claims open all the same', async () => {
    await launchWithFullDisk();

    expect(control('Madrid to Frankfurt')).toHaveAccessibleName(/€512.50/);
  });

  test('a new interval in Settings changes no old wait', async () => {
    const phone = await launchWithFullDisk();

    await tap('Settings', 'Chase after', '7 days');

    expect(await savedClaims(phone)).toEqual([...decode(records).claims.values()]);
  });

  test('a claim deleted meanwhile does not come back with the next save', async () => {
    const phone = await launchWithFullDisk();
    await tap('Dublin to Athens', 'More actions', 'Delete claim', 'Delete');

    await tap('Settings', 'Chase after', '7 days');

    expect(await savedClaims(phone)).toHaveLength(4);
  });
});
