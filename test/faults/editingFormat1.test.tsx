// Format 1 did not ask all that the wizard now does, so editing such a claim asks the rest.
import savedHistories from './frozen/saved-1-histories.json';
import saved from './frozen/saved-1.json';
import { carrier, euros } from '../../dev/samples/buildClaim';
import { decode } from '../../src/store/savedFormat';
import { answersToEdit } from '../../src/utils/check/bagCheck';
import { factsFromAnswers } from '../../src/utils/check/factsFromAnswers';
import { outstanding } from '../../src/utils/claims/balances';
import { withSavedAnswers } from '../../src/utils/flight/recheck';
import { checkFlight } from '../../src/utils/flight/rules/checkFlight';
import { tap } from '../support/app';
import { passenger } from '../support/passenger';
import { openWith, savedClaims } from './support';

const recordOf = data => ({ [`claim:${data.id}`]: JSON.stringify({ format: 1, data }) });

/** A frozen claim as it was when made, with another story. */
function retold(id, { facts, verdict, places }) {
  const { data } = saved[`claim:${id}`];
  return {
    ...data,
    facts: { ...data.facts, ...facts },
    verdict: { ...data.verdict, ...verdict },
    places: { ...data.places, ...places },
    events: data.events.slice(0, 1),
  };
}

async function editTheStoryOf(claim) {
  const phone = await openWith([], { records: recordOf(claim) });
  await tap(new RegExp(claim.flightNumber), 'More actions', 'Edit the flight');
  await tap('Next', 'Next', 'Next');
  return phone;
}

async function saveTheEdit() {
  await tap('Next');
  await passenger.finishCheck({ reason: null });
  await tap('Save changes');
}

const frozenClaims = Object.values({ ...saved, ...savedHistories })
  .map(record => record.data)
  .filter(data => data.facts);

test.each(frozenClaims)('the answers of $id come to the same sum today', data => {
  const claim = decode(recordOf(data)).claims.get(data.id);
  const facts = factsFromAnswers(answersToEdit(claim, 'en', claim.createdOn), 'en');

  const verdict = checkFlight(withSavedAnswers(facts, claim.matter), claim.createdOn);

  expect(verdict.total).toEqual(data.verdict.total);
});

test.each([
  ['Dublin to Munich', 0],
  ['Munich to Athens', 1],
])('a connection on one airline keeps its sum once %s is named', async (leg, disruptedLeg) => {
  const facts = { airline: carrier('LH'), legAirlines: undefined, disruptedLeg: undefined };
  const phone = await editTheStoryOf(retold('denied-boarding', { facts }));

  await tap(leg);
  await saveTheEdit();

  const [claim] = await savedClaims(phone);
  expect(claim.matter.facts).toMatchObject({ disruptedLeg });
  expect(outstanding(claim)).toEqual([euros(580)]);
});

describe('a cancellation with 20 days’ notice', () => {
  const withLongNotice = retold('costs-only', {
    facts: { disruption: { type: 'CANCEL', noticeDays: 20, reroute: null } },
    verdict: { failed: 'ENOUGH_NOTICE', ruling: undefined },
  });

  test.each([
    ['NONE', ['No, nothing was offered']],
    ['REFUSED', ['No, I asked and they refused']],
    ['DECLINED', ['Yes, but I didn’t take it']],
    ['TAKEN', ['Yes, and I took it', /^Yes$/]],
  ])('still claims its meal alone when the other flight is %s', async (offer, answers) => {
    const phone = await editTheStoryOf(withLongNotice);

    await tap(...answers);
    await saveTheEdit();

    const [claim] = await savedClaims(phone);
    expect(claim.matter.facts.disruption).toMatchObject({ offer });
    expect(outstanding(claim)).toEqual([euros(9)]);
  });
});

describe('a partner’s delay outside Europe', () => {
  const viaIstanbul = retold('denied-boarding', {
    facts: {
      via: ['IST'],
      to: 'BKK',
      legAirlines: [carrier('EI'), carrier('TK')],
      reason: 'TECHNICAL',
      disruption: { type: 'DELAY', delayMinutes: 300, travelled: true },
    },
    verdict: {
      airline: carrier('EI'),
      answersForPartner: true,
      band: 'B3',
      perPassenger: euros(600),
      total: euros(600),
    },
    places: { via: [{ iata: 'IST', city: 'Istanbul' }], to: { iata: 'BKK', city: 'Bangkok' } },
  });
  const withoutCosts = { ...viaIstanbul, costs: [] };

  test('keeps its sum when the first airline sold both flights', async () => {
    const phone = await editTheStoryOf(withoutCosts);

    await tap(/^Yes$/);
    await saveTheEdit();

    const [claim] = await savedClaims(phone);
    expect(claim.matter.facts).toMatchObject({ codeShare: true });
    expect(outstanding(claim)).toEqual([euros(600)]);
  });

  test('claims the same sum from the partner when it did not', async () => {
    const phone = await editTheStoryOf(withoutCosts);

    await tap(/^No$/);
    await saveTheEdit();

    const [claim] = await savedClaims(phone);
    expect(claim.airline.iata).toBe('TK');
    expect(outstanding(claim)).toEqual([euros(600)]);
  });
});
