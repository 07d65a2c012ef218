import type { Tour } from './tour';

async function chasing(tour: Tour) {
  const { t, tap, see, back, stop, pressControl, toggleControl } = tour;
  await pressControl('Reinstall');
  await see(t('home.welcome.title'));
  await pressControl('Load sample claims');
  await see('DUB');
  await stop('home');
  await tour.openClaim('DUB');
  await stop('claim-chase');
  await tap(t('claim.menu.open'));
  await stop('claim-menu');
  await tap(t('claim.menu.delete'));
  await stop('claim-delete');
  await tap(t('common.cancel'), t('claim.facts.title'));
  await stop('claim-facts');
  await tap(t('claim.menu.editDetails'), t('details.editAddressee'));
  await stop('edit-details');
  await back();
  await back();
  await tap(t('sending.letters'));
  await stop('letters');
  await tap(t('letters.kinds.DEMAND.name'));
  await stop('letter-as-sent');
  await back();
  await toggleControl('Go offline');
  await tap(t('letters.kinds.SHORT_DEMAND.name'), t('sending.email'));
  await stop('letter-short-offline');
  await toggleControl('Go offline');
  await back();
  await back();
  await tap(t('forum.title'));
  await stop('forum-regulator');
}

async function refusalAndCosts(tour: Tour) {
  const { t, tap, back, stop } = tour;
  await tour.openClaim('FAO');
  await stop('claim-refused');
  await tap(t('steps.ANSWER_REFUSAL.action'));
  await stop('refusal');
  await back();
  await tap(t('forum.title'));
  await stop('forum-scheme');
  await back();
  await tap(t('costs.title'));
  await stop('costs');
  await tap(t('costs.kinds.MEALS'));
  await stop('cost');
  await tap(t('common.currency'));
  await stop('cost-currency');
}

async function replies(tour: Tour) {
  const { t, tap, type, back, stop, toggleControl } = tour;
  await tour.openClaim('LHR');
  await stop('claim-waiting');
  await tap(t('airlinePage.kinds.CLAIM_FORM'));
  await stop('airline-page');
  await back();
  await toggleControl('Airline page fails');
  await tap(t('airlinePage.kinds.CLAIM_FORM'));
  await tour.see(t('airlinePage.failed.title'));
  await stop('airline-page-failed');
  await back();
  await tap(t('costs.title'));
  await stop('costs-empty');
  await back();
  await tap(t('reply.title'));
  await stop('replies');
  await tap(t('reply.kinds.REFUSED.label'));
  await stop('reply-refused');
  await back();
  await tap(t('reply.kinds.PAYMENT.label'));
  await type(t('common.amount'), '260');
  await stop('reply-paid');
  await tap(
    t('common.save'),
    t('reply.title'),
    t('reply.kinds.OFFERED.label'),
    t('reply.offers.VOUCHER'),
  );
  await type(t('common.amount'), '100');
  await stop('reply-offer');
  await tap(t('common.save'));
  await stop('claim-offer');
}

async function editing(tour: Tour) {
  const { t, tap, type, next, stop } = tour;
  await tour.openClaim('MUC');
  await tap(t('claim.menu.open'), t('claim.menu.editFlight'));
  await next();
  await next();
  await next();
  await type(t('check.gap.hours'), '2');
  await next();
  await tap(t('check.seeResult'));
  await stop('edit-ends-claim');
}

async function paid(tour: Tour) {
  await tour.openClaim('MAD');
  await tour.stop('claim-paid');
}

export const claimStops = [chasing, refusalAndCosts, replies, editing, paid];
