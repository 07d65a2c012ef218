import type { Tour } from './tour';

async function steps({ t, tap, back, stop, openClaim }: Tour) {
  await openClaim('LHR');
  const letter = t('letters.kinds.DEMAND.sent');
  await tap(letter);
  await stop('step-letter');
  await tap(t('timeline.correctDay'));
  await stop('step-day');
  await tap(t('common.cancel'), t('timeline.remove'));
  await stop('claim-step-removed');
  await tap(letter);
  await stop('step-removed');
  await tap(t('timeline.restore'));
  await back();
}

async function paymentInPounds({ t, tap, type, see, back, stop, pressControl, openClaim }: Tour) {
  await openClaim('FAO');
  await tap(t('reply.title'), t('reply.kinds.PAYMENT.label'));
  await type(t('common.amount'), '£1300');
  await tap(t('costs.kinds.MEALS'), t('costs.kinds.HOTEL'));
  await stop('reply-other-currency');
  await tap(t('reply.settles'), t('common.save'));
  await stop('reply-double-check');
  await pressControl('Restart');
  await see(t('home.unfinished.REPLY'));
  await stop('home-unfinished');
  await tap(t('home.unfinished.REPLY'));
  await back();
  await tap(t('common.discard.confirm'));
}

export const recordStops = [steps, paymentInPounds];
