import { buildBagClaim } from '../../../../dev/samples/bags';
import {
  agreement,
  euros,
  offer,
  payment,
  refusal,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { letterText, sentClaim } from '../../../../test/support/correspondence';
import { LETTER_KINDS } from '../../claims/letterKinds';
import { withOwnWords } from '../../claims/ownWords';
import { availableLetters, canWrite } from '../availability';

const WORDS = 'My son missed his exam.';
const account = {
  kind: 'IBAN',
  holder: 'Ana Ruiz',
  iban: 'ES91 2100 0418 4502 0005 1332',
  bic: '',
};
const contested = withHistory(
  sentClaim({ passengers: 2 }, { details: { account } }),
  ['2026-11-20', refusal('CREW')],
  ['2026-11-21', offer('VOUCHER', euros(100))],
  ['2026-11-22', agreement(euros(500))],
  ['2026-11-23', payment(euros(100))],
);

test.each(LETTER_KINDS.filter(kind => canWrite(contested, kind)))(
  '%s carries own words once',
  kind => {
    const text = letterText(withOwnWords(contested, kind, WORDS), kind);

    expect(text.split(WORDS)).toHaveLength(2);
  },
);

test('a complaint about a bag carries them too', () => {
  const claim = buildBagClaim();
  const [kind] = availableLetters(claim);

  expect(letterText(withOwnWords(claim, kind, WORDS), kind)).toContain(WORDS);
});

test('words for one letter stay out of another', () => {
  expect(letterText(withOwnWords(contested, 'DEMAND', WORDS), 'COMPLAINT')).not.toContain(WORDS);
});

test('the reply to one refusal is not repeated to the next', () => {
  const claim = withHistory(withOwnWords(contested, 'REBUTTAL', WORDS), [
    '2026-12-01',
    refusal('ATC'),
  ]);

  expect(letterText(claim, 'REBUTTAL')).not.toContain(WORDS);
});

test.each(['SHORT_DEMAND', 'CHASE_AGREED', 'FINAL_NOTICE'])('%s names the bank account', kind => {
  expect(letterText(contested, kind)).toContain(account.iban);
});

test.each(['COMPLAINT', 'AUTHORISATION'])('%s keeps the bank account to itself', kind => {
  expect(letterText(contested, kind)).not.toContain(account.iban);
});
