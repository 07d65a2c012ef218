import { endsOf } from '../directory/route';
import { isOnlyJustLate } from '../flight/rules/closeCall';
import { MOST_MINUTES_MADE_UP, MOVED_EARLIER_LIMIT_MINUTES } from '../flight/rules/facts';
import type { Replaceable } from '../flight/rules/replacement';
import { noticeTierFor, type RuleSet } from '../flight/rules/ruleSets';
import { bandOf, timesCutTheSum } from '../flight/rules/sums';
import { present, type Optional } from '../present';
import type { Answers } from './answers';
import { isConnecting, legMatters } from './connections';
import { readGapNamed, readNotice } from './readings';
import { NO_STORY, type GapName, type Story } from './story';
import { partnerThatAnswers, rulesInPlay, tripOf } from './trip';

export type Question = Exclude<keyof Story, 'stayedBehind'>;

type Asked = Optional<Question>[];

/** The fourth step's questions, in order. Only those that can change the answer are asked. */
export function questionsFor(answers: Answers): Question[] {
  return present([...aboutTheTrouble(answers), partnerThatAnswers(answers) && 'codeShare']);
}

/** Blanks the answer to every question that is not asked, so that none can count unseen. */
export function onlyWhatIsAsked(answers: Answers): Answers {
  const asked = questionsFor(answers).map(question => [question, answers[question]]);
  return {
    ...answers,
    ...NO_STORY,
    ...Object.fromEntries(asked),
    stayedBehind: partyMayHaveSplit(answers) ? answers.stayedBehind : 0,
    packageHoliday: mayWantARefund(answers) ? answers.packageHoliday : null,
  };
}

/** Whether some of the party may have given up while the others went on. */
export function partyMayHaveSplit(answers: Answers): boolean {
  const { passengers, isAhead } = answers;
  return passengers > 1 && !isAhead && questionsFor(answers).includes('replacement');
}

/** Whether a ticket may have gone unused. Who refunds it depends on how it was bought. */
export function mayWantARefund(answers: Answers): boolean {
  if (rulesInPlay(tripOf(answers)).length === 0) return false;
  if (answers.trouble === 'DELAY') return answers.travelled !== 'FLEW';
  if (!questionsFor(answers).includes('replacement')) return false;
  if (answers.replacement === 'TAKEN')
    return partyMayHaveSplit(answers) && answers.stayedBehind > 0;
  return !answers.isAhead || answers.wish === 'REFUND';
}

function aboutTheTrouble(answers: Answers): Asked {
  const whichLeg = isConnecting(answers) && !legMatters(answers) && 'troubleLeg';
  switch (answers.trouble) {
    case 'DELAY':
      return ['travelled', ...(answers.travelled === 'GAVE_UP' ? [] : aboutTheDelay(answers))];
    case 'CANCEL':
      return ['change', whichLeg, 'notice', ...aboutTheCancellation(answers)];
    case 'DENIED':
      return ['denial', whichLeg, ...aboutTheDenial(answers)];
    case 'DIVERTED':
      if (answers.diversion === 'NEARBY') return ['diversion', ...aboutTheDelay(answers)];
      return [
        'diversion',
        answers.diversion === 'TURNED_BACK' && whichLeg,
        ...aboutTheReplacement(answers, rulesInPlay(tripOf(answers))),
      ];
    case 'DOWNGRADE': {
      const { paidWith } = answers;
      return [
        whichLeg,
        'paidWith',
        paidWith !== 'MONEY' && 'miles',
        paidWith !== 'MILES' && 'fare',
      ];
    }
  }
}

function aboutTheDelay(answers: Answers): Asked {
  if (answers.retimed) return ['delay', 'retimed', 'retimedBy', 'notice'];
  const trip = tripOf(answers);
  const minutes = minutesLater(answers, 'delay');
  const isClose = rulesInPlay(trip).some(rules => isOnlyJustLate(minutes, endsOf(trip), rules));
  return ['delay', isClose && 'retimed'];
}

function aboutTheCancellation(answers: Answers): Asked {
  const ruleSets = rulesInPlay(tripOf(answers));
  if (ruleSets.length === 0) return [];

  const noticeDays = readNotice(answers).value ?? 0;
  const paying = ruleSets.filter(rules => noticeDays < rules.notice.enoughDays);
  const wish = answers.isAhead && answers.replacement !== 'TAKEN' && 'wish';
  switch (answers.change) {
    case 'CANCELLED':
      return [...aboutTheReplacement(answers, paying), wish];
    case 'MOVED_LATER':
      return ['replacement', 'replacementArrival', wish];
    case 'MOVED_EARLIER': {
      const early = -minutesLater(answers, 'replacementDeparture');
      const arrivalDecides =
        early > MOVED_EARLIER_LIMIT_MINUTES &&
        noticeTiers(answers, paying).some(tier => early <= tier.earlyByAtMostMinutes);
      return ['replacementDeparture', arrivalDecides && 'replacementArrival', 'replacement', wish];
    }
  }
}

function aboutTheDenial(answers: Answers): Asked {
  const ruleSets = rulesInPlay(tripOf(answers));
  if (answers.denial === 'JUSTIFIED') return [];
  if (answers.denial !== 'VOLUNTEERED') return aboutTheReplacement(answers, ruleSets);

  const paying = ruleSets.filter(rules => rules.volunteers.keepTheSum);
  if (paying.length === 0) return [];
  return ['waived', ...(answers.waived ? [] : aboutTheReplacement(answers, paying))];
}

/** `paying` are the laws under which a fixed sum may be due. With none, the times cannot matter. */
function aboutTheReplacement(answers: Answers, paying: RuleSet[]): Asked {
  if (rulesInPlay(tripOf(answers)).length === 0) return [];
  const wasTaken = answers.replacement === 'TAKEN';
  const wasOffered = wasTaken || answers.replacement === 'DECLINED';
  const airportsMatter = wasTaken || (wasOffered && declinedOfferCutsTheSum(answers, paying));
  return [
    'replacement',
    ...(wasOffered && paying.length > 0 ? aboutItsTimes(answers, paying) : []),
    ...(airportsMatter && answers.diversion !== 'DIVERTED' ? aboutItsAirports(answers) : []),
  ];
}

function aboutItsTimes(answers: Answers, paying: RuleSet[]): Asked {
  const second = aboutItsOwnTrouble(answers, paying);
  const lateByItsTimetable =
    minutesLater(answers, 'replacementArrival') -
    (second.includes('secondDelay') ? minutesLater(answers, 'secondDelay') : 0);
  const departureDecides =
    answers.trouble === 'CANCEL' &&
    (noticeTiers(answers, paying).some(tier => lateByItsTimetable < tier.lateByUnderMinutes) ||
      paying.some(rules => rules.earlierReplacement && answers.replacement === 'TAKEN'));
  const asksDeparture = departureDecides || arrivesImpossiblyEarly(answers, 0);
  return [
    'replacementArrival',
    ...second,
    asksDeparture && 'leftEarlier',
    asksDeparture && answers.leftEarlier && 'replacementDeparture',
  ];
}

function aboutItsOwnTrouble(answers: Answers, paying: RuleSet[]): Asked {
  const late = minutesLater(answers, 'replacementArrival');
  const wasFlown = answers.replacement === 'TAKEN' && !answers.isAhead;
  if (!wasFlown || paying.every(rules => Math.abs(late) < rules.delay.fromMinutes)) return [];
  if (answers.secondTrouble === 'NONE') return ['secondTrouble'];
  return [
    'secondTrouble',
    'secondDelay',
    'secondSameAirline',
    answers.secondSameAirline && answers.secondTrouble !== 'DENIED' && 'secondReason',
  ];
}

function declinedOfferCutsTheSum(answers: Answers, paying: RuleSet[]): boolean {
  const reroute = {
    departsEarlyMinutes: answers.leftEarlier ? -minutesLater(answers, 'replacementDeparture') : 0,
    arrivesLateMinutes: minutesLater(answers, 'replacementArrival'),
    taken: false,
  };
  const disruption: Replaceable =
    answers.trouble === 'DENIED'
      ? { type: 'DENIED', volunteered: false, justified: false, reroute }
      : {
          type: 'CANCEL',
          noticeDays: answers.trouble === 'CANCEL' ? (readNotice(answers).value ?? 0) : 0,
          reroute,
        };
  const ends = endsOf(tripOf(answers));
  return paying.some(rules => timesCutTheSum(disruption, bandOf(disruption, ends, rules), rules));
}

function aboutItsAirports({ sameAirports }: Answers): Asked {
  return sameAirports ? ['sameAirports'] : ['sameAirports', 'replacementFrom', 'replacementTo'];
}

/** A direct replacement for a connection can save any number of hours, so it is never doubted. */
export function arrivesImpossiblyEarly(answers: Answers, leftEarlyMinutes: number): boolean {
  const { via, disruptedLeg = 0 } = tripOf(answers);
  const madeUp = -minutesLater(answers, 'replacementArrival') - leftEarlyMinutes;
  return disruptedLeg === via.length && madeUp > MOST_MINUTES_MADE_UP;
}

function noticeTiers(answers: Answers, ruleSets: RuleSet[]) {
  return present(ruleSets.map(rules => noticeTierFor(rules, readNotice(answers).value ?? 0)));
}

/** Zero until the gap can be read. */
export function minutesLater(answers: Answers, name: GapName): number {
  return readGapNamed(answers, name).value?.minutesLater ?? 0;
}
