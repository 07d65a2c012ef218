import type { Tour } from './tour';

async function closeCall({ t, tap, type, enterRoute, enterFlight, next, stop }: Tour) {
  await enterRoute('gatwick', 'malaga');
  await next();
  await enterFlight('tui', 'tom4234', '2026-08-28');
  await stop('flight-company-by-code');
  await next();
  await next();
  await type(t('check.gap.minutes'), '196');
  await stop('delay-near-threshold');
  await tap(t('common.yes'));
  await type(t('check.gap.minutes'), '35');
  await type(t('check.notice.days'), '21');
  await next();
  await tap(t('grounds.TECHNICAL.label'), t('check.seeResult'));
  await stop('result-close-call');
}

async function beforeTheDay({ t, tap, type, enterRoute, enterFlight, next, stop }: Tour) {
  await enterRoute('manchester', 'mco');
  await next();
  await enterFlight('aer lingus', 'ei35', '2027-01-20');
  await tap(t('common.yes'));
  await next();
  await next();
  await type(t('check.notice.days'), '12');
  await tap(t('check.replacement.REFUSED'));
  await stop('details-before-the-day');
  await tap(t('check.wish.REBOOKING.label'));
  await next();
  await tap(t('grounds.CREW.label'), t('check.seeResult'));
  await stop('result-before-the-day');
}

async function splitPartyAndMiles({
  t,
  tap,
  type,
  enterRoute,
  enterFlight,
  next,
  back,
  stop,
}: Tour) {
  await enterRoute('heathrow', 'lax');
  await next();
  await enterFlight('british airways', '283', '2026-11-14');
  await next();
  await tap(t('check.trouble.CANCEL.label'));
  await next();
  await type(t('check.notice.days'), '0');
  await tap(t('check.replacement.NONE'));
  await next();
  await tap(t('check.passengers.more'));
  await stop('reason-split-party');
  await back();
  await back();
  await tap(t('check.trouble.DOWNGRADE.label'));
  await next();
  await tap(t('check.paidWith.BOTH'));
  await type(t('check.miles'), '62500');
  await type(t('check.fare'), '200');
  await next();
  await tap(t('check.seeResult'));
  await stop('result-miles');
}

export const storyStops = [closeCall, beforeTheDay, splitPartyAndMiles];
