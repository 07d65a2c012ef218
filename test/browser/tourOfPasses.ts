import type { Tour } from './tour';

async function fromAPass({ t, tap, type, see, stop, pressControl }: Tour) {
  await tap(t('home.check'), t('passes.open'));
  await stop('pass-sources');
  await type(t('passes.paste'), 'No booking');
  await tap(t('passes.readText'));
  await stop('pass-not-found');
  await pressControl('Share a Wallet pass');
  await see(t('passes.year'));
  await stop('pass-year');
  await tap(t('passes.startAgain'));
}

async function fromAReturnTrip({ t, tap, see, stop, answerIfAsked, pressControl }: Tour) {
  await pressControl('Share a booking email');
  await see(t('passes.direction'));
  await stop('pass-directions');
  await answerIfAsked(t('passes.direction'));
  await answerIfAsked(t('check.whichLeg'));
  await stop('pass-connection');
  await tap(t('passes.confirm'), t('check.close'), t('common.discard.confirm'));
}

export const passStops = [fromAPass, fromAReturnTrip];
