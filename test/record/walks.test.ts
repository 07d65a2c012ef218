import fc from 'fast-check';
import { buildClaim, payment, withHistory } from '../../dev/samples/buildClaim';
import { compareDays, dayOf, noonOn } from '../../src/utils/calendar/days';
import { openIn, openItems, outstanding, received } from '../../src/utils/claims/balances';
import { deadlinesOf, nextDeadline } from '../../src/utils/claims/deadlines';
import { claimedOn } from '../../src/utils/claims/items';
import { LETTER_FOR_STEP } from '../../src/utils/claims/letterForStep';
import { nextStep } from '../../src/utils/claims/nextStep';
import { progressOf } from '../../src/utils/claims/progress';
import { remindersFor } from '../../src/utils/claims/reminders';
import { badgeOf, isOpen } from '../../src/utils/claims/status';
import { toText } from '../../src/utils/documents/toText';
import { wordsFor } from '../../src/utils/i18n/words';
import { availableLetters } from '../../src/utils/letters/availability';
import { writeLetter } from '../../src/utils/letters/writeLetter';
import { remaining } from '../../src/utils/money/money';
import { letterText } from '../support/correspondence';
import { anyDraft, anyWalk, draftOf, handOver, openStore, storeWith, takeWalk } from './walking';

const RUNS = { seed: 261, numRuns: 100 };

function forAnyWalk(check) {
  const property = fc.asyncProperty(anyDraft, anyWalk, async (draft, walk) => {
    await check(await storeWith(draft), walk);
  });
  return fc.assert(property, RUNS);
}

/** All that the app says of a claim on a day. */
function outlookOf(claim, today) {
  const options = { language: 'en', date: today, intervalDays: 14 };
  return {
    badge: badgeOf(claim, today),
    step: nextStep(claim, today),
    open: outstanding(claim),
    deadlines: deadlinesOf(claim),
    reminders: remindersFor(claim, noonOn(today), 'Europe/Berlin'),
    letters: availableLetters(claim).map(kind => toText(writeLetter(claim, kind, options))),
  };
}

test('every sum that a letter asks for or calls unpaid is what is open', async () => {
  const sums = amounts => wordsFor('en').sums(amounts);

  await forAnyWalk((app, walk) =>
    takeWalk(app, walk, async () => {
      const claim = app.claim();
      const { agreedAndUnpaid } = progressOf(claim);
      expect(remaining(agreedAndUnpaid, outstanding(claim))).toEqual([]);

      for (const kind of availableLetters(claim)) {
        const text = letterText(claim, kind, app.state().today);
        const wrongSums = (pattern, open) =>
          [...text.matchAll(pattern)]
            .map(([, sum]) => sum)
            .filter(sum => sum === '' || sum !== sums(open));

        expect([
          ...wrongSums(
            /Please pay (?!what)(.*?) by /g,
            kind === 'CHASE_AGREED' ? agreedAndUnpaid : outstanding(claim),
          ),
          ...wrongSums(/still waiting for (.*?)\.\s/g, agreedAndUnpaid),
          ...wrongSums(
            /Compensation of (.*?) (?:remains|and expenses)/g,
            openIn(claim, 'COMPENSATION'),
          ),
          ...wrongSums(/(?<!claim e)xpenses of (.*?) remain unpaid/g, openIn(claim, 'COSTS')),
          ...wrongSums(/Damages of (.*?) remain unpaid/g, openIn(claim, 'COSTS')),
        ]).toEqual([]);
      }
    }),
  );
});

test('plain payments take off no more than they brought, in each currency', async () => {
  await forAnyWalk(async (app, walk) => {
    const claim = (await takeWalk(app, walk)).claim();
    const plain = { ...claim, events: claim.events.filter(event => !event.settledUpTo) };

    const takenOff = remaining(claimedOn(progressOf(plain).items), outstanding(plain));

    expect(remaining(takenOff, received(plain))).toEqual([]);
  });
});

test('paying each open item in full ends the claim, in court or out of it', async () => {
  await forAnyWalk(async (app, walk) => {
    const claim = (await takeWalk(app, walk)).claim();
    const { today } = app.state();

    const payments = openItems(claim).map(({ id, open }) => [today, payment(open, [id])]);

    expect(outstanding(withHistory(claim, ...payments))).toEqual([]);
  });
});

test('the order of entry changes nothing for steps on different days', async () => {
  await forAnyWalk(async (app, walk) => {
    const claim = (await takeWalk(app, walk)).claim();
    const { today } = app.state();

    const latestDayFirst = [...claim.events].sort((one, other) => compareDays(other.on, one.on));

    expect(outlookOf({ ...claim, events: latestDayFirst }, today)).toEqual(outlookOf(claim, today));
  });
});

test('removing and restoring a step changes nothing', async () => {
  await forAnyWalk(async (app, walk) => {
    const before = (await takeWalk(app, walk)).claim();
    const { today } = app.state();

    for (const { id } of before.events.filter(event => !event.removed)) {
      await app.actions.removeStep(before.id, id);
      await app.actions.restoreStep(before.id, id);
    }

    expect(outlookOf(app.claim(), today)).toEqual(outlookOf(before, today));
  });
});

test('Settings change no reminder', async () => {
  await forAnyWalk(async (app, walk) => {
    const { reminders } = (await takeWalk(app, walk)).phone.services;
    const before = await reminders.pending();

    await app.actions.changeSettings({ intervalDays: 7, letterLanguage: 'it' });

    expect(await reminders.pending()).toEqual(before);
  });
});

test('every open claim has a next step that can be taken', async () => {
  await forAnyWalk((app, walk) =>
    takeWalk(app, walk, async () => {
      const claim = app.claim();
      const { kind } = nextStep(claim, app.state().today);

      expect(kind === 'PAID' || kind === 'CLOSED').toBe(!isOpen(claim));
      expect([null, ...availableLetters(claim)]).toContain(LETTER_FOR_STEP[kind]);
    }),
  );
});

test('every open claim has a reminder before its next deadline', async () => {
  await forAnyWalk((app, walk) =>
    takeWalk(app, walk, async () => {
      const deadline = nextDeadline(deadlinesOf(app.claim()), app.state().today);
      if (!deadline) return;

      const days = (await app.phone.services.reminders.pending()).map(({ at }) => dayOf(at));
      expect(days.filter(day => day <= deadline.day)).not.toEqual([]);
    }),
  );
});

test('two phones that each went their own way agree after a backup each way', async () => {
  await forAnyWalk(async (first, walk) => {
    const second = await openStore();
    await handOver(await takeWalk(first, walk.slice(0, 6)), second);
    await takeWalk(first, walk.slice(6, 10));
    await takeWalk(second, walk.slice(10));

    await handOver(second, first);
    await handOver(first, second);

    expect(outlookOf(second.claim(), '2027-03-01')).toEqual(outlookOf(first.claim(), '2027-03-01'));
  });
});

test('the store refuses a second free claim', async () => {
  const { actions } = await storeWith(buildClaim());

  await expect(actions.createClaim(draftOf(buildClaim({ to: 'CDG' }), 'second'))).rejects.toThrow(
    /free claim/,
  );
});
