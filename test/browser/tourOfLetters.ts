import type { Tour } from './tour';

async function writing(tour: Tour) {
  const { t, tap, type, stop } = tour;
  await tour.pressControl('Reinstall');
  await tour.see(t('home.welcome.title'));
  await tour.pressControl('Load sample claims');
  await tour.openClaim('MUC');
  await stop('claim-weak');
  await tap(t('steps.SEND_DEMAND.action'), t('own.words.add'));
  await type(t('own.words.label'), 'The sky over Munich was clear all afternoon.');
  await stop('own-words');
  await tap(t('common.save'), t('own.account.add'));
  await type(t('own.account.iban'), 'DE89 3704 0044 0532 0130 00');
  await stop('bank-account');
  await tap(t('common.save'), t('sending.share'));
  await tour.see(t('sending.didYou.title'));
  await stop('did-you-send-it');
  await tap(t('sending.didYou.yes'), t('sending.letters'), t('letters.kinds.COMPLAINT.name'));
  await stop('missing-details');
}

async function answering(tour: Tour) {
  const { t, tap, back, stop } = tour;
  await tour.openClaim('MUC');
  await tap(t('reply.title'), t('reply.kinds.REFUSED.label'), t('check.reason.more'));
  await stop('refusal-groups');
  await tap(t('grounds.WEATHER.label'), t('common.yes'));
  await stop('refusal-weather');
  await tap(t('common.save'), t('steps.ANSWER_REFUSAL.action'));
  await stop('refusal-in-doubt');
  await back();
  await tap(t('claim.menu.open'), t('claim.menu.close'));
  await stop('claim-closed');
}

async function stalling(tour: Tour) {
  const { t, tap, stop } = tour;
  await tour.openClaim('LHR');
  await tap(t('reply.title'), t('reply.kinds.ON_HOLD.label'), t('common.save'));
  await stop('claim-on-hold');
  await tap(t('reply.title'), t('reply.kinds.DOCUMENTS_ASKED.label'), t('reply.wanted.IDENTITY'));
  await stop('reply-documents');
  await tap(t('common.save'), t('steps.SEND_DOCUMENTS.action'));
  await stop('cover-letter');
}

export const letterStops = [writing, answering, stalling];
