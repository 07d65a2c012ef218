import type { Locator } from 'playwright-core';
import type { Language } from '../../src/utils/i18n/languages';
import { wordsFor } from '../../src/utils/i18n/words';
import type { PreviewPage } from './preview';

const MAX_WHEEL_TURNS = 50;

/** Uses the app in the preview as a person would, by what the controls say. */
export function travellerOn({ app, controls, page }: PreviewPage, language: Language) {
  const { t } = wordsFor(language);

  const control = (name: string): Locator =>
    app
      .locator(`[aria-label=${quoted(name)}]:visible, [aria-label^=${quoted(`${name},`)}]:visible`)
      .last();

  async function tap(...names: string[]) {
    for (const name of names) await control(name).click();
  }

  const type = (label: string, text: string) => control(label).fill(text);

  async function search(label: string, query: string) {
    await type(label, query);
    await page.keyboard.press('Enter');
  }

  async function pickDay(label: string, day: string) {
    await tap(label);
    await type('YYYY-MM-DD', day);
    await app.getByRole('button', { name: t('common.done'), exact: true }).click();
  }

  async function enterRoute(from: string, to: string) {
    await tap(t('home.check'));
    await search(t('check.route.from'), from);
    await search(t('check.route.to'), to);
  }

  /** Takes the first choice of a question, if the wizard asks it. */
  async function answerIfAsked(question: string) {
    const choice = control(question).getByRole('radio').first();
    if (await choice.isVisible()) await choice.click();
  }

  async function enterFlight(airline: string, number: string, day: string) {
    await search(t('check.flight.airline'), airline);
    await type(t('check.flight.number'), number);
    await pickDay(t('check.flight.date'), day);
    await answerIfAsked(t('check.flight.sameAirline'));
    await answerIfAsked(t('check.flight.whoFlew'));
    await answerIfAsked(t('check.flight.whichSister'));
  }

  /** Home draws only the cards near the top, so this scrolls down until the claim shows. */
  async function openClaim(departure: string) {
    const code = app.getByText(departure, { exact: true }).filter({ visible: true }).first();
    await control(t('guide.title')).waitFor();
    await app.getByRole('heading').filter({ visible: true }).last().hover();
    for (let turns = 0; turns < MAX_WHEEL_TURNS && !(await code.isVisible()); turns++) {
      await page.mouse.wheel(0, 200);
      await page.evaluate('new Promise(requestAnimationFrame)');
    }
    await code.click();
  }

  /** The preview's own controls, which are below the fold on a narrow page. */
  const pressControl = (name: string) =>
    controls.getByRole('button', { name, exact: true }).dispatchEvent('click');

  /** A check outlasts a restart, and the next one would go on from it. */
  async function startAfresh() {
    await pressControl('Restart');
    await control(t('guide.title')).waitFor();
    if (!(await control(t('home.unfinished.CHECK')).isVisible())) return;
    await tap(t('home.unfinished.CHECK'), t('check.close'), t('common.discard.confirm'));
    await startAfresh();
  }

  return {
    t,
    control,
    tap,
    type,
    search,
    pickDay,
    enterRoute,
    enterFlight,
    openClaim,
    startAfresh,
    answerIfAsked,
    next: () => tap(t('check.next')),
    back: () => tap(t('common.back')),
    see: (text: string) => app.getByText(text).filter({ visible: true }).first().waitFor(),
    pressControl,
    toggleControl: (name: string) => controls.getByLabel(name).dispatchEvent('click'),
  };
}

export type Traveller = ReturnType<typeof travellerOn>;

function quoted(text: string): string {
  return JSON.stringify(text);
}
