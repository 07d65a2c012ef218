import { placesOf } from '../directory/places';
import { legsOf } from '../directory/route';
import { OFFERS, WISHES } from '../flight/rules/facts';
import { stretchToReplace } from '../flight/rules/replacement';
import { Words } from '../i18n/words';
import { REASONS } from '../terms/grounds';
import type { Answers } from './answers';
import { routeEntered } from './connections';
import { operatorOf } from './operator';
import type { Question } from './questions';
import { delayEndsWhen, gapAirport } from './readings';
import {
  CHANGES,
  DENIALS,
  DIVERSIONS,
  GAP_NAMES,
  SECOND_TROUBLES,
  WAYS_THERE,
  WAYS_TO_PAY,
  type GapName,
  type Story,
} from './story';
import { partnerThatAnswers, tripOf } from './trip';

const TYPED_QUESTIONS = [
  ...GAP_NAMES,
  'notice',
  'miles',
  'fare',
  'replacementFrom',
  'replacementTo',
] as const;
export type ChoiceQuestion = Exclude<Question, (typeof TYPED_QUESTIONS)[number]>;

export function isChoice(question: Question): question is ChoiceQuestion {
  return TYPED_QUESTIONS.every(typed => typed !== question);
}

export type Wording = { label: string; hint?: string };
export type Choice = { value: Story[ChoiceQuestion]; label: string; detail?: string };

export function wordingOf(question: Question, answers: Answers, words: Words): Wording {
  const { t } = words;
  switch (question) {
    case 'troubleLeg':
      return {
        label: t(answers.trouble === 'DOWNGRADE' ? 'check.downgradedLeg' : 'check.troubleLeg'),
      };
    case 'travelled':
    case 'diversion':
    case 'denial':
    case 'secondTrouble':
    case 'wish':
    case 'paidWith':
      return { label: t(`check.${question}.label`) };
    case 'change':
      return { label: t('check.notice.what') };
    case 'notice':
      return answers.notice.byDate
        ? { label: t('check.notice.toldOn'), hint: t('check.notice.toldOnHint') }
        : { label: t('check.notice.days'), hint: t('check.notice.daysHint') };
    case 'waived':
    case 'secondReason':
      return { label: t(`check.${question}`) };
    case 'retimed':
    case 'miles':
    case 'fare':
      return { label: t(`check.${question}`), hint: t(`check.${question}Hint`) };
    case 'replacement':
      if (answers.change === 'CANCELLED') return { label: t('check.replacement.label') };
      return {
        label: t(
          answers.isAhead ? 'check.replacement.acceptedMove' : 'check.replacement.tookMoved',
        ),
      };
    case 'leftEarlier':
    case 'replacementFrom':
    case 'replacementTo':
      return { label: t(`check.replacement.${question}`) };
    case 'sameAirports': {
      const { from, to } = placesOf({ ...stretchToReplace(tripOf(answers)), via: [] });
      const airports = { from: words.airport(from), to: words.airport(to) };
      return { label: t('check.replacement.sameAirports'), hint: t('common.route', airports) };
    }
    case 'secondSameAirline':
      return { label: t('check.secondSameAirline', { airline: operatorOf(answers)?.name }) };
    case 'codeShare':
      return { label: t('check.codeShare', { airline: partnerThatAnswers(answers)?.name }) };
    default: {
      const texts = gapTexts(question, answers);
      const city = words.city(gapAirport(answers, question));
      return { label: t(`${texts}.label`, { city }), hint: t(`${texts}.hint`) };
    }
  }
}

/** Where a gap's label, its hint and the names of its two times are in the locale files. */
export function gapTexts(name: GapName, answers: Answers) {
  if (name !== 'delay') return `check.gap.${name}` as const;
  return `check.gap.${answers.travelled === 'OWN_WAY' ? 'OWN_WAY' : delayEndsWhen(answers)}` as const;
}

export function choicesOf(question: ChoiceQuestion, answers: Answers, words: Words): Choice[] {
  const { t, texts } = words;
  const yesOrNo = (yes: Choice['value'], no: Choice['value']) => [
    { value: yes, label: t('common.yes') },
    { value: no, label: t('common.no') },
  ];
  switch (question) {
    case 'troubleLeg':
      return legNames(answers, words).map((label, value) => ({ value, label }));
    case 'travelled':
      return WAYS_THERE.map(value => ({ value, label: t(`check.travelled.${value}`) }));
    case 'change':
      return CHANGES.map(value => ({ value, label: t(`check.notice.${value}`) }));
    case 'diversion':
      return DIVERSIONS.map(value => ({ value, ...texts.check.diversion[value] }));
    case 'denial':
      return DENIALS.map(value => ({ value, ...texts.check.denial[value] }));
    case 'wish':
      return WISHES.map(value => ({ value, ...texts.check.wish[value] }));
    case 'secondTrouble':
      return SECOND_TROUBLES.map(value => ({ value, label: t(`check.secondTrouble.${value}`) }));
    case 'secondReason':
      return REASONS.map(value => ({ value, label: t(`grounds.${value}.label`) }));
    case 'paidWith':
      return WAYS_TO_PAY.map(value => ({ value, label: t(`check.paidWith.${value}`) }));
    case 'replacement': {
      if (answers.change !== 'CANCELLED') return yesOrNo('TAKEN', 'DECLINED');
      const { replacement } = texts.check;
      const labels = answers.isAhead ? { ...replacement, ...replacement.ahead } : replacement;
      return OFFERS.map(value => ({ value, label: labels[value] }));
    }
    case 'retimed':
    case 'waived':
    case 'leftEarlier':
    case 'sameAirports':
    case 'secondSameAirline':
    case 'codeShare':
      return yesOrNo(true, false);
  }
}

export function legNames(answers: Answers, words: Words): string[] {
  return legsOf(routeEntered(answers)).map(leg => words.route(placesOf({ ...leg, via: [] })));
}
