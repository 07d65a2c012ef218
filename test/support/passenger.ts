import { screen, userEvent, within } from '@testing-library/react-native';
import { wordsFor } from '../../src/utils/i18n/words';
import { settle, tap, type } from './app';

/** The things a passenger does on the way to a claim, with the app in the given language. */
export function passengerIn(language) {
  const { t } = wordsFor(language);
  const next = () => tap(t('check.next'));

  /** Types into a search field and takes the first result. */
  async function search(label, query) {
    await userEvent.type(screen.getByLabelText(label), query, {
      submitEditing: true,
      skipBlur: true,
    });
    await settle();
  }

  async function pickDay(label, day) {
    await tap(label);
    await type('YYYY-MM-DD', day);
    await tap(t('common.done'));
  }

  async function enterRoute(from, to) {
    await tap(t('home.check'));
    await search(t('check.route.from'), from);
    await search(t('check.route.to'), to);
  }

  /** From Home to the second step, for one booking with a change of planes. */
  async function enterConnection(from, via, to) {
    await enterRoute(from, to);
    await tap(t('check.route.addVia'));
    await search(t('check.route.connection'), via);
    await tap(t('check.route.oneBooking'), t('check.next'));
  }

  /** Answers a question if the wizard asks it: with its first choice, unless one is named. */
  async function answerIfAsked(question, choice = undefined) {
    const choices = screen.queryByLabelText(question);
    if (choices)
      await tap(choice ?? within(choices).getAllByRole('radio')[0].props.accessibilityLabel);
  }

  /** Where the wizard asks who flew it, the answer is `company` or else the airline named. */
  async function enterFlight({
    airline = 'Iberia',
    number = 'IB1331',
    day = '2026-11-14',
    company,
  } = {}) {
    await answerIfAsked(t('check.flight.sameAirline'), t('common.yes'));
    await search(t('check.flight.airline'), airline);
    await type(t('check.flight.number'), number);
    await answerIfAsked(t('check.flight.whoFlew'), company);
    await answerIfAsked(t('check.flight.whichSister'), company);
    await pickDay(t('check.flight.date'), day);
  }

  /** From Home to the third step, for a direct flight. */
  async function startCheck({ from = 'MAD', to = 'FRA', ...flight } = {}) {
    await enterRoute(from, to);
    await next();
    await enterFlight(flight);
    await next();
  }

  async function enterLength(minutes) {
    await type(t('check.gap.hours'), String(Math.floor(minutes / 60)));
    await type(t('check.gap.minutes'), String(minutes % 60));
  }

  /** A delay against a timetable that had not been changed. */
  async function enterDelay(minutes) {
    await enterLength(minutes);
    await answerIfAsked(t('check.retimed'), t('common.no'));
  }

  /** A replacement between the booked airports, which left no earlier and ran to time. */
  async function takeReplacement(minutesLate) {
    await tap(t('check.replacement.TAKEN'));
    await enterLength(minutesLate);
    await tap(t('check.gap.LATER'));
    await answerIfAsked(t('check.secondTrouble.label'), t('check.secondTrouble.NONE'));
    await answerIfAsked(t('check.replacement.leftEarlier'), t('common.no'));
    await answerIfAsked(t('check.replacement.sameAirports'), t('common.yes'));
  }

  /** From the fifth step to the result. Denied boarding and downgrades take `reason: null`. */
  async function finishCheck({ reason = 'TECHNICAL', passengers = 1 } = {}) {
    for (let count = 1; count < passengers; count++) await tap(t('check.passengers.more'));
    await answerIfAsked(t('check.packageHoliday'), t('common.no'));
    if (reason) await tap(t('check.reason.more'), t(`grounds.${reason}.label`));
    await tap(t('check.seeResult'));
  }

  async function checkDelay({ minutesLate = 200, reason, passengers, ...flight } = {}) {
    await startCheck(flight);
    await next();
    await enterDelay(minutesLate);
    await next();
    await finishCheck({ reason, passengers });
  }

  /** Without `minutesLate`, no replacement was offered. */
  async function checkCancellation({
    noticeDays = 0,
    minutesLate,
    reason,
    passengers,
    ...flight
  } = {}) {
    await startCheck(flight);
    await tap(t('check.trouble.CANCEL.label'));
    await next();
    await type(t('check.notice.days'), String(noticeDays));
    if (minutesLate === undefined) await tap(t('check.replacement.NONE'));
    else await takeReplacement(minutesLate);
    await next();
    await finishCheck({ reason, passengers });
  }

  /** `spent: null` leaves the question about costs open. */
  async function enterDetails({ name = 'Ana Ruiz', bookingRef = 'K7XQ2M', spent = false } = {}) {
    if (spent !== null)
      await answerIfAsked(t('details.hasCosts'), t(spent ? 'common.yes' : 'common.no'));
    await type(t('details.claimant'), name);
    await type(t('details.bookingRef'), bookingRef);
  }

  async function createClaim(details = {}) {
    await tap(t('result.create'));
    await enterDetails(details);
    await tap(t('details.save'));
  }

  const markSent = () => tap(t('sending.markSent'), t('common.save'));

  return {
    next,
    search,
    pickDay,
    enterRoute,
    enterConnection,
    enterFlight,
    startCheck,
    answerIfAsked,
    enterLength,
    enterDelay,
    takeReplacement,
    finishCheck,
    checkDelay,
    checkCancellation,
    enterDetails,
    createClaim,
    markSent,
  };
}

export const passenger = passengerIn('en');
