import type { Tour } from './tour';
import { storyStops } from './tourOfStories';

async function firstClaim({
  t,
  tap,
  type,
  search,
  enterFlight,
  next,
  back,
  stop,
  pressControl,
}: Tour) {
  await stop('home-empty');
  await tap(t('home.check'));
  await type(t('check.route.from'), 'lon');
  await stop('route-search');
  await search(t('check.route.from'), 'dublin');
  await search(t('check.route.to'), 'athens');
  await stop('route');
  await next();
  await enterFlight('aer lingus', 'ei 440', '2026-11-14');
  await stop('flight');
  await next();
  await stop('trouble');
  await next();
  await type(t('check.gap.hours'), '4');
  await type(t('check.gap.minutes'), '10');
  await stop('delay');
  await tap(t('check.gap.workItOut'));
  await type(t('check.gap.DOORS_OPEN.due'), '21:25');
  await type(t('check.gap.DOORS_OPEN.actual'), '01:35');
  await stop('delay-by-clock');
  await next();
  await tap(t('check.passengers.more'), t('check.passengers.more'), t('grounds.KNOCK_ON.label'));
  await stop('reason-knock-on');
  await tap(t('check.reason.another'), t('grounds.TECHNICAL.label'));
  await stop('reason');
  await tap(t('check.seeResult'));
  await stop('result');
  await tap(t('result.create'), t('details.save'));
  await stop('details-problems');
  await tap(t('common.no'));
  await type(t('details.claimant'), 'Niamh Byrne');
  await type(t('details.bookingRef'), 'k7xq2m');
  await back();
  await stop('discard');
  await tap(t('common.discard.cancel'));
  await pressControl('Fail the next write');
  await tap(t('details.save'));
  await stop('details-save-failed');
  await tap(t('details.save'));
  await stop('claim-draft');
  await tap(t('steps.SEND_DEMAND.action'));
  await stop('letter');
  await tap(t('sending.markSent'));
  await stop('mark-sent');
}

async function connection({ t, tap, type, search, pickDay, enterRoute, next, stop }: Tour) {
  await enterRoute('jfk', 'hamburg');
  await tap(t('check.route.addVia'));
  await search(t('check.route.connection'), 'amsterdam');
  await tap(t('check.route.separate'));
  await stop('route-connection');
  await tap(t('check.route.oneBooking'));
  await next();
  await tap(t('common.no'));
  await stop('flight-several-airlines');
  await tap(t('common.yes'), t('check.unlisted.open'));
  await stop('flight-unlisted-airline');
  await tap(t('check.unlisted.back'));
  await search(t('check.flight.airline'), 'delta');
  await type(t('check.flight.number'), 'dl46');
  await pickDay(t('check.flight.date'), '2027-06-08');
  await stop('flight-in-the-future');
  await pickDay(t('check.flight.date'), '2026-12-01');
  await next();
  await next();
  await type(t('check.gap.hours'), '5');
  await next();
  await tap(t('grounds.NONE.label'), t('check.seeResult'));
  await stop('result-not-covered');
}

async function otherTroubles({
  t,
  tap,
  type,
  search,
  enterRoute,
  enterFlight,
  next,
  back,
  stop,
}: Tour) {
  await enterRoute('majorca', 'gatwick');
  await next();
  await enterFlight('easyjet', 'u2 8094', '2026-08-28');
  await stop('flight-sister-airlines');
  await next();
  for (const trouble of ['DENIED', 'DIVERTED', 'DOWNGRADE'] as const) {
    await tap(t(`check.trouble.${trouble}.label`));
    await next();
    await stop(`details-${trouble.toLowerCase()}`);
    await back();
  }
  await tap(t('check.trouble.CANCEL.label'));
  await next();
  await stop('details-cancelled-start');
  await type(t('check.notice.days'), '0');
  await tap(t('check.replacement.TAKEN'));
  await type(t('check.gap.hours'), '2');
  await stop('details-cancelled');
  await tap(t('check.gap.LATER'), t('common.no'));
  await stop('details-other-airport');
  await search(t('check.replacement.replacementFrom'), 'pmi');
  await search(t('check.replacement.replacementTo'), 'luton');
  await stop('details-answered');
  await next();
  await tap(t('grounds.ATC.label'), t('check.seeResult'));
  await stop('result-weak');
  await tap(t('result.create'));
  await stop('paywall');
  await tap(t('paywall.restore'));
  await stop('paywall-nothing-to-restore');
}

async function shortDelay({ t, tap, type, enterRoute, enterFlight, next, stop }: Tour) {
  await enterRoute('madrid', 'frankfurt');
  await next();
  await enterFlight('iberia', 'ib1331', '2026-11-14');
  await next();
  await next();
  await type(t('check.gap.minutes'), '170');
  await next();
  await tap(t('grounds.CREW.label'), t('check.seeResult'));
  await stop('result-too-short');
  await tap(t('guide.title'));
  await stop('guide');
}

export const wizardStops = [firstClaim, connection, otherTroubles, shortDelay, ...storyStops];
