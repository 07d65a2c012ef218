import { plusMonths } from '../../src/utils/calendar/days';
import { textsIn } from '../../src/utils/i18n/texts';
import { wordsFor } from '../../src/utils/i18n/words';
import { onPhone, openApp, shown, tap } from '../support/app';
import { passengerIn } from '../support/passenger';

const wordsOf = text => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

function vocabularyOf(tree) {
  if (typeof tree === 'string') return wordsOf(tree.replace(/{{.*?}}/g, ''));
  return Object.values(tree).flatMap(vocabularyOf);
}

function wordsUsedIn(language) {
  const words = wordsFor(language);
  const days = Array.from({ length: 12 }, (_, month) => plusMonths('2027-01-15', month));
  return vocabularyOf([textsIn(language), days.map(day => [words.day(day), words.longDay(day)])]);
}

/** Our English words that this language never uses, and the English names on this journey. */
function englishOnly(language) {
  const shared = new Set(wordsUsedIn(language));
  return new Set([...wordsUsedIn('en').filter(word => !shared.has(word)), 'lisbon', 'athens']);
}

/** Everything that the app shows between the first screen and a sent final notice. */
async function readFromCheckToFinalNotice(language) {
  const { t } = wordsFor(language);
  const passenger = passengerIn(language);
  const phone = await openApp({ languages: [language] });
  const steps = [
    () => passenger.enterRoute('ATH', 'LIS'),
    passenger.next,
    () => passenger.enterFlight({ airline: 'Lufthansa', day: '2026-10-01' }),
    passenger.next,
    passenger.next,
    () => passenger.enterLength(200),
    passenger.next,
    () => passenger.finishCheck({ passengers: 2 }),
    () => tap(t('result.create')),
    passenger.enterDetails,
    () => tap(t('details.save')),
    () => tap(t('steps.SEND_DEMAND.action')),
    passenger.markSent,
    () => onPhone(() => phone.advanceDays(14)),
    () => tap(t('steps.FINAL_NOTICE.action')),
    passenger.markSent,
  ];

  const texts = [shown()];
  for (const step of steps) {
    await step();
    texts.push(shown());
  }
  return [...texts, ...phone.notifications().flatMap(({ title, body }) => [title, body])].join(
    '\n',
  );
}

test.each(['de', 'fr', 'es', 'it'])(
  'in %s, a claim runs from check to final notice with no English left',
  async language => {
    const text = await readFromCheckToFinalNotice(language);
    const english = englishOnly(language);

    expect(text).toContain(wordsFor(language).t('letters.kinds.FINAL_NOTICE.sent'));
    expect(wordsOf(text).filter(word => english.has(word))).toEqual([]);
  },
);
