import { wordsFor } from '../../src/utils/i18n/words';
import type { Tour } from './tour';

async function openCourts(tour: Tour, departure: string) {
  const { t, tap, see, openClaim, pressControl } = tour;
  await pressControl('Reinstall');
  await see(t('home.welcome.title'));
  await pressControl('Load sample claims');
  await openClaim(departure);
  await tap(t('forum.title'), t('court.title'));
}

async function preparePapers({ t, tap, type }: Tour) {
  await tap(t('court.papers.prepare'));
  await type(t('own.missing.address'), '1 Sample Street');
  await tap(t('common.save'));
}

async function suingInEngland(tour: Tour) {
  const { t, tap, type, search, pickDay, stop } = tour;
  const save = () => tap(t('common.save'));
  await openCourts(tour, 'LHR');
  await stop('courts-question');
  await search(t('court.home'), t('courts.parts.GB-EAW'));
  await tap(t('common.no'), t('courts.parts.GB-EAW'));
  await stop('court-england');
  await preparePapers(tour);
  await stop('court-particulars');
  await tap(t('court.papers.filed'));
  await pickDay(t('court.form.on'), '2026-12-22');
  await stop('court-filing');
  await save();
  await tap(t('steps.AWAIT_SERVICE.action'));
  await pickDay(t('court.form.on'), '2026-12-23');
  await save();
  await stop('claim-in-court');
  await tap(t('steps.ASK_FOR_JUDGMENT.action'));
  await stop('court-case');
  await tap(t('court.steps.WON'));
  await pickDay(t('court.form.on'), '2026-12-24');
  await type(t('court.form.sum'), '595');
  await stop('court-judgment');
  await save();
  await tap(t('steps.ENFORCE_JUDGMENT.action'));
  await stop('court-enforce');
}

async function choosingACourt(tour: Tour) {
  const { t, tap, search, stop } = tour;
  const england = t('courts.parts.GB-EAW');
  await openCourts(tour, 'FAO');
  await search(t('court.home'), england);
  await tap(t('common.no'));
  await stop('courts');
  await tap(england, t('court.charges.give', { currency: 'GBP' }));
  await stop('court-charges');
}

async function suingInGermany(tour: Tour) {
  const { t, tap, back, search, stop, language } = tour;
  const words = wordsFor(language);
  const germany = words.country('DE');
  await openCourts(tour, 'MUC');
  await search(t('court.home'), germany);
  await tap(germany);
  await stop('court-germany');
  await preparePapers(tour);
  await stop('court-statement');
  await back();
  await back();
  await tap(words.country('PT'), t('court.papers.prepare'));
  await stop('court-form-a');
}

export const courtStops = [suingInEngland, choosingACourt, suingInGermany];
