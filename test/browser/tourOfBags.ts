import type { Tour } from './tour';

async function missingBag(tour: Tour) {
  const { t, tap, type, enterRoute, enterFlight, pickDay, next, back, stop } = tour;
  await tour.pressControl('Reinstall');
  await enterRoute('YUL', 'LHR');
  await next();
  await enterFlight('air canada', 'ac 864', '2027-01-03');
  await next();
  await tap(t('bagCheck.choice.label'));
  await next();
  await tap(t('bag.ask.hasBag.no'));
  await stop('bag-missing');
  await next();
  await tap(t('bag.ask.report.AIRPORT'));
  await type(t('bag.ask.reportNumber.label'), 'LHRAC12345');
  await stop('bag-report');
  await tap(t('check.seeResult'));
  await stop('bag-result-missing');
  await tap(t('result.create'));
  await type(t('details.claimant'), 'Sam Okafor');
  await type(t('details.bookingRef'), 'k7xq2m');
  await tap(t('details.save'));
  await stop('bag-claim');
  await tap(t('steps.REPORT_MISSING_BAG.action'));
  await stop('bag-complaint');
  await back();
  await tap(t('sending.markSent'), t('common.save'));
  await stop('bag-awaited');
  await tap(t('steps.AWAIT_BAG.action'), t('bag.ask.harms.DAMAGED'), t('common.no'));
  await pickDay(t('bag.ask.receivedOn'), '2027-01-08');
  await stop('bag-back');
  await tap(t('common.save'));
  await stop('bag-claim-damaged');
  await tap(t('costs.title'), t('costs.add'), t('costs.kinds.CONTENTS'));
  await type(t('common.amount'), '2400');
  await stop('bag-cost');
  await tap(t('common.save'));
  await stop('bag-costs-over-the-cap');
}

async function damagedBag({ t, tap, enterRoute, enterFlight, next, back, stop }: Tour) {
  await enterRoute('CDG', 'ALG');
  await next();
  await enterFlight('air algerie', 'ah 1003', '2026-12-12');
  await next();
  await tap(t('bagCheck.choice.label'));
  await next();
  await tap(t('bag.ask.hasBag.yes'), t('bag.ask.harms.DAMAGED'), t('bag.ask.ticketKind.OUTWARD'));
  await stop('bag-damaged');
  await next();
  await tap(t('bag.ask.report.NONE'), t('check.seeResult'));
  await stop('bag-result-too-late');
  await back();
  await tap(t('bag.ask.report.AIRPORT'), t('check.seeResult'));
  await stop('bag-result-reported');
}

async function furtherLoss({ t, tap, type, enterRoute, enterFlight, next, stop }: Tour) {
  await enterRoute('JFK', 'CDG');
  await next();
  await enterFlight('delta', 'dl 262', '2026-11-14');
  await next();
  await next();
  await type(t('check.gap.hours'), '7');
  await next();
  await tap(t('grounds.TECHNICAL.label'), t('check.seeResult'));
  await stop('result-further-loss');
  await tap(t('furtherLoss.claim'));
  await stop('further-loss');
}

async function lossAfterCancellation({ t, tap, type, enterRoute, enterFlight, next, stop }: Tour) {
  await enterRoute('JFK', 'CDG');
  await next();
  await enterFlight('delta', 'dl 262', '2026-11-14');
  await next();
  await tap(t('check.trouble.CANCEL.label'));
  await next();
  await type(t('check.notice.days'), '0');
  await next();
  await tap(t('grounds.TECHNICAL.label'), t('check.seeResult'), t('furtherLoss.claim'));
  await stop('further-loss-arrival');
}

export const bagStops = [missingBag, damagedBag, furtherLoss, lossAfterCancellation];
