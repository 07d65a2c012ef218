import fc from 'fast-check';
import { buildBagClaim, buildDelayLossClaim } from '../../dev/samples/bags';
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  downgraded,
  euros,
  rechecked,
} from '../../dev/samples/buildClaim';
import { livingIn } from '../../dev/samples/courtSteps';
import { createFakePhone } from '../../dev/standIns/fakePhone';
import { createAppStore } from '../../src/store/createAppStore';
import { defaultLetterLanguage } from '../../src/store/state';
import { plusDays } from '../../src/utils/calendar/days';
import { costKindsOn } from '../../src/utils/claims/costKinds';
import { courtsFor } from '../../src/utils/claims/court/dispute';
import { courtStepForm, readCourtStep } from '../../src/utils/claims/court/stepForm';
import { isReply, REPLY_KINDS } from '../../src/utils/claims/events';
import { LETTER_KINDS } from '../../src/utils/claims/letterKinds';
import { progressOf } from '../../src/utils/claims/progress';
import { readReplyForm, replyFormRules } from '../../src/utils/claims/replies/readReplyForm';
import { replyForm } from '../../src/utils/claims/replies/replyForm';
import { claimBefore } from '../../src/utils/claims/steps';
import { stepsThatCanFollow } from '../../src/utils/court/courtCase';
import { problemsIn } from '../../src/utils/forms/problems';
import { asTyped } from '../../src/utils/forms/readMoney';
import { letterLanguageOf } from '../../src/utils/letters/availability';
import { versionOn } from '../../src/utils/letters/versions';
import { MILES } from '../../src/utils/money/money';

const { boolean, constant, constantFrom, integer, nat, oneof, record } = fc;

const CLAIM_ID = 'walked';
const FIRST_DAY = '2026-11-15';

/** The store on a phone of its own, on 8 January 2027, without any screens. */
export async function openStore() {
  const phone = createFakePhone({ now: new Date('2027-01-08T09:00') });
  await phone.services.reminders.requestPermission();
  const { store, actions } = createAppStore(phone.services);
  await actions.load();

  const state = () => store.getState();
  const claim = () => state().claims.get(CLAIM_ID);
  const letterOptions = () => ({
    language: letterLanguageOf(claim(), defaultLetterLanguage(state())),
    date: state().today,
    intervalDays: state().settings.intervalDays,
  });
  return { phone, actions, state, claim, letterOptions };
}

export function draftOf({ journey, matter, details, contact }, id = CLAIM_ID) {
  return { id, checked: { flightNumber: journey.flightNumber, matter }, details, contact };
}

export async function storeWith(claim) {
  const app = await openStore();
  await app.actions.createClaim(draftOf(claim));
  return app;
}

const ROUTES = [{}, { from: 'ARN' }, { from: 'FCO' }, { from: 'AMS' }, { to: 'LHR' }];
const BAG_FLIGHT = { flightDate: '2026-11-14' };

export const anyDraft = constantFrom(
  ...ROUTES.map(route => buildClaim({ ...route, disruption: cancelled() })),
  buildClaim({ disruption: { ...downgraded(euros(200)), miles: 100_000 } }),
  buildClaim({
    flightDate: '2027-01-20',
    disruption: cancelled({ noticeDays: 70, wish: 'REBOOKING' }),
  }),
  buildBagClaim(BAG_FLIGHT),
  buildBagClaim({ ...BAG_FLIGHT, harms: ['LATE', 'DAMAGED'], receivedOn: '2027-01-05' }),
  buildDelayLossClaim(),
);

const money = record({
  currency: constantFrom('EUR', 'EUR', 'EUR', 'GBP', 'CHF'),
  minorUnits: oneof(constantFrom(5000, 25000, 30000, 50000), integer({ min: 1, max: 30000 })),
});
const day = nat(54).map(days => plusDays(FIRST_DAY, days));

const reply = record({
  act: constant('reply'),
  kind: constantFrom('PAYMENT', 'PAYMENT', 'AGREED', ...REPLY_KINDS),
  on: day,
  amount: money,
  ground: constantFrom('CREW', 'WEATHER', 'NONE', 'UNCHANGED'),
  yes: boolean(),
  ticks: fc.array(boolean(), { minLength: 4, maxLength: 4 }),
});
const letter = record({ act: constant('send'), kind: constantFrom(...LETTER_KINDS), on: day });

export const anyWalk = fc.array(
  oneof(
    { weight: 5, arbitrary: reply },
    { weight: 5, arbitrary: letter },
    {
      weight: 4,
      arbitrary: record({ act: constant('goToCourt'), pick: nat(), on: day, amount: money }),
    },
    { weight: 2, arbitrary: record({ act: constant('addCost'), pick: nat(), amount: money }) },
    record({
      act: constant('mark'),
      type: constantFrom('REFERRED', 'CLOSED', 'REOPENED'),
      on: day,
    }),
    record({ act: constant('correct'), pick: nat(), answers: reply }),
    record({ act: constant('removeOrRestore'), pick: nat() }),
    record({ act: constant('deleteCost'), pick: nat() }),
    record({
      act: constant('edit'),
      changes: constantFrom(
        { passengers: 1 },
        { passengers: 2 },
        { airline: carrier('LH') },
        { airline: carrier('IB') },
        { chosenLaw: 'UK' },
      ),
    }),
    record({
      act: constant('setUp'),
      intervalDays: constantFrom(7, 21),
      letterLanguage: constantFrom('en', 'de'),
    }),
    record({ act: constant('wait'), days: nat(40) }),
  ),
  { maxLength: 14, size: 'max' },
);

const one = (things, pick) => things[pick % things.length];

/** Fills in the reply form, and reads it as the screen would. Null if the form would not save. */
function readReply(app, { kind, on, amount, ground, yes, ticks }, saved?) {
  const claim = app.claim();
  const setting = { claim, kind: saved?.type ?? kind, saved, language: 'en' };
  const form = {
    ...replyForm(setting, on),
    on,
    ground,
    offer: yes ? 'LOWER_SUM' : 'VOUCHER',
    amount: asTyped(amount, 'en'),
    covers: progressOf(claimBefore(claim, on, saved?.id))
      .items.filter((_, index) => one(ticks, index))
      .map(({ id }) => id),
    settles: yes,
    left: { EUR: '0.01', GBP: '0', CHF: '0', [MILES]: '0' },
    wanted: ['BOARDING_PASS'],
    won: yes,
  };
  const isComplete = Object.keys(problemsIn(replyFormRules(setting), form)).length === 0;
  return isComplete ? readReplyForm(form, setting, app.state().settings.intervalDays) : null;
}

/** Likewise for a step in court. */
function readStepInCourt(app, { on, amount }, { kind, choice, saved }) {
  const setting = { claim: app.claim(), kind, choice, saved, language: 'en' };
  const typed = asTyped(amount, 'en');
  const form = { ...courtStepForm(setting, on), on, fee: typed, sum: typed, day: plusDays(on, 14) };
  return { type: 'COURT', step: readCourtStep(form, setting) };
}

function corrected(app, saved, answers) {
  if (saved.type === 'COURT')
    return readStepInCourt(app, answers, { kind: saved.step.kind, saved });
  return isReply(saved) ? readReply(app, answers, saved) : saved;
}

const ACTS = {
  async goToCourt(app, { pick, ...answers }) {
    await app.actions.editClaim(CLAIM_ID, livingIn('DE'));
    const { courtCase } = progressOf(app.claim());
    const { venue, procedures } = one(courtsFor(app.claim(), answers.on), pick);
    const which = courtCase
      ? { kind: one(['WON', ...stepsThatCanFollow(courtCase)], pick) }
      : { kind: 'FILED', choice: { venue, procedure: procedures[0] ?? null, courtName: '' } };
    await app.actions.recordStep(CLAIM_ID, readStepInCourt(app, answers, which), answers.on);
  },
  reply(app, answers) {
    const step = readReply(app, answers);
    return step && app.actions.recordStep(CLAIM_ID, step, answers.on);
  },
  send(app, { kind, on }) {
    const version = versionOn(on, app.claim(), kind, app.letterOptions());
    return version && app.actions.recordStep(CLAIM_ID, { type: 'LETTER_SENT', ...version }, on);
  },
  mark: (app, { type, on }) => app.actions.recordStep(CLAIM_ID, { type }, on),
  correct(app, { pick, answers }) {
    const event = one(app.claim().events, pick);
    const step = event && corrected(app, event, answers);
    return step && app.actions.correctStep(CLAIM_ID, event.id, step, answers.on);
  },
  removeOrRestore({ claim, actions }, { pick }) {
    const event = one(claim().events, pick);
    return event && (event.removed ? actions.restoreStep : actions.removeStep)(CLAIM_ID, event.id);
  },
  addCost({ claim, state, actions }, { pick, amount }) {
    const kind = one(costKindsOn(claim(), state().today), pick);
    return (
      kind &&
      actions.saveCost(CLAIM_ID, { cost: cost(kind, amount), attachments: [], wasRepaid: false })
    );
  },
  deleteCost({ claim, actions }, { pick }) {
    const chosen = one(claim().costs, pick);
    return chosen && actions.deleteCost(CLAIM_ID, chosen.id);
  },
  edit: ({ claim, actions }, { changes }) =>
    claim().matter.kind === 'FLIGHT' && actions.changeCheck(CLAIM_ID, rechecked(claim(), changes)),
  setUp: (app, { intervalDays, letterLanguage }) =>
    app.actions.changeSettings({ intervalDays, letterLanguage }),
  wait(app, { days }) {
    app.phone.advanceDays(days);
    return app.actions.refresh();
  },
};

export async function takeWalk(app, walk, afterEachStep = async () => {}) {
  for (const step of walk) {
    await ACTS[step.act](app, step);
    await afterEachStep();
  }
  return app;
}

/** Exports from one phone and imports on the other, where the backup wins any conflict. */
export async function handOver(from, to) {
  await from.actions.exportClaims(await from.actions.measureClaims());
  to.phone.setNextFile({ base64: from.phone.sharedFiles().at(-1).content });
  const backup = (await to.actions.pickBackup()).value;
  const { diverged } = to.actions.previewImport(backup).plan;
  const keep = Object.fromEntries(diverged.map(({ id }) => [id, 'BACKUP']));
  await to.actions.importBackup(backup, { keep, takeSettings: false });
}
