import { bag } from '../../../../dev/samples/bags';
import { checkBaggage } from './checkBaggage';
import { approximateCap } from './limits';
import { noticesOf } from './notices';

const lateAndDamaged = facts =>
  bag({ harms: ['LATE', 'DAMAGED'], receivedOn: '2026-12-05', ...facts });

test('a bag due the day after take-off is lost a day later', () => {
  const overnight = bag({ flightDate: '2026-12-01', dueOn: '2026-12-02' });

  expect(checkBaggage(overnight, '2026-12-23').lost).toBe(false);
  expect(checkBaggage(overnight, '2026-12-24').lost).toBe(true);
});

test('a bag that comes back is not lost, whatever the airline admitted', () => {
  const found = bag({ lossAdmitted: true, receivedOn: '2027-01-05' });

  expect(checkBaggage(found, '2027-01-08').lost).toBe(false);
});

test('a missing bag needs no complaint to stay in time', () => {
  expect(checkBaggage(bag(), '2028-12-01').barred).toBe(false);
});

test('a late bag with no complaint is barred from the 22nd day after its return', () => {
  const late = bag({ receivedOn: '2026-12-05' });

  expect(checkBaggage(late, '2026-12-26').barred).toBe(false);
  expect(checkBaggage(late, '2026-12-27').barred).toBe(true);
});

test('missing the seven days for damage leaves the claim for the delay open', () => {
  expect(checkBaggage(lateAndDamaged(), '2026-12-20').barred).toBe(false);
});

test('a report of the missing bag meets the notice of delay but not that of damage', () => {
  expect(noticesOf(lateAndDamaged({ complainedOn: '2026-12-01' }))).toEqual([
    { of: 'DAMAGE', by: '2026-12-12', givenOn: null },
    { of: 'DELAY', by: '2026-12-26', givenOn: '2026-12-01' },
  ]);
});

test('a letter sent after the bag came back meets both notices', () => {
  const notices = noticesOf(lateAndDamaged(), [{ on: '2026-12-06', tellsOfDamage: true }]);

  expect(notices.map(notice => notice.givenOn)).toEqual(['2026-12-06', '2026-12-06']);
});

test('a complaint of the delay alone leaves the notice of damage to give', () => {
  const facts = lateAndDamaged({ complainedOn: '2026-12-06', damageReportedOn: null });

  expect(noticesOf(facts).map(notice => notice.givenOn)).toEqual([null, '2026-12-06']);
});

test('a flight from before the first revision has the cap that the Convention began with', () => {
  expect(checkBaggage(bag({ flightDate: '2009-12-29' }), '2010-01-01').capSdr).toBe(1000);
});

test.each([
  [1519, 'GBP', 156000],
  [1519, 'EUR', 181800],
  [6303, 'EUR', 754500],
])('%d SDR is shown in whole %s', (capSdr, currency, minorUnits) => {
  expect(approximateCap(capSdr, currency)).toEqual({ currency, minorUnits });
});
