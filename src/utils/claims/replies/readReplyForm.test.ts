import { buildBagClaim } from '../../../../dev/samples/bags';
import { buildClaim, downgraded, euros } from '../../../../dev/samples/buildClaim';
import { MILES, moneyOf } from '../../money/money';
import { readReplyForm } from './readReplyForm';
import { replyForm } from './replyForm';

const owed30000Miles = buildClaim({ disruption: { ...downgraded(euros(0)), miles: 100_000 } });

function offerOn(claim, answers) {
  const setting = { claim, kind: 'OFFERED', language: 'en' };
  return readReplyForm({ ...replyForm(setting, '2027-01-08'), ...answers }, setting, 14);
}

test('an offer for a bag whose losses are not listed yet is no agreement', () => {
  const answers = { offer: 'LOWER_SUM', amount: { text: '50', currency: 'EUR' } };

  expect(offerOn(buildBagClaim(), answers)).toMatchObject({
    type: 'OFFERED',
    offer: { value: euros(50) },
  });
});

test('an offer of all the miles that are owed is an agreement', () => {
  expect(offerOn(owed30000Miles, { offer: 'MILES', miles: '30,000 Avios' })).toMatchObject({
    type: 'AGREED',
    amount: moneyOf(30_000, MILES),
  });
});

test('an offer of some of the miles that are owed is a lower sum', () => {
  expect(offerOn(owed30000Miles, { offer: 'MILES', miles: '5000' }).offer).toEqual({
    kind: 'LOWER_SUM',
    value: moneyOf(5000, MILES),
  });
});
