import { screen, userEvent } from '@testing-library/react-native';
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

  async function enterFlight({ airline = 'Iberia', number = 'IB1331', day = '2026-11-14' } = {}) {
    await search(t('check.flight.airline'), airline);
    await type(t('check.flight.number'), number);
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

  /** From the fifth step to the result. Denied boarding and downgrades take `reason: null`. */
  async function finishCheck({ reason = 'TECHNICAL', passengers = 1 } = {}) {
    for (let count = 1; count < passengers; count++) await tap(t('check.passengers.more'));
    if (reason) await tap(t('check.reason.more'), t(`grounds.${reason}.label`));
    await tap(t('check.seeResult'));
  }

  async function checkDelay({ minutesLate = 200, reason, passengers, ...flight } = {}) {
    await startCheck(flight);
    await next();
    await enterLength(minutesLate);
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
    if (minutesLate !== undefined) {
      await tap(t('check.replacement.TAKEN'));
      await enterLength(minutesLate);
    } else if (noticeDays < 14) {
      await tap(t('check.replacement.NONE'));
    }
    await next();
    await finishCheck({ reason, passengers });
  }

  async function enterDetails({ name = 'Ana Ruiz', bookingRef = 'K7XQ2M' } = {}) {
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
    enterFlight,
    startCheck,
    enterLength,
    finishCheck,
    checkDelay,
    checkCancellation,
    enterDetails,
    createClaim,
    markSent,
  };
}

export const passenger = passengerIn('en');
