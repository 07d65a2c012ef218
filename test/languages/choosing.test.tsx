import { buildClaim, carrier, withHistory } from '../../dev/samples/buildClaim';
import { wordsFor } from '../../src/utils/i18n/words';
import { control, onPhone, openApp, restart, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';

const german = wordsFor('de');
const french = wordsFor('fr');

test('the app takes the first of the phone’s languages that it speaks', async () => {
  await openApp({ languages: ['pl', 'fr', 'de'] });

  expect(control(french.t('home.check'))).toBeOnTheScreen();
});

test('a phone in none of our languages gets English', async () => {
  await openApp({ languages: ['pl'] });

  expect(control('Check a flight')).toBeOnTheScreen();
});

test('the app follows a change of the phone’s language', async () => {
  const phone = await openApp();

  phone.setLanguages(['de']);
  await onPhone(phone.returnToForeground);

  expect(control(german.t('home.check'))).toBeOnTheScreen();
});

test('the language chosen in Settings outlasts a restart', async () => {
  const phone = await openApp();

  await tap('Settings', 'App language', 'Deutsch');
  await restart(phone);

  expect(control(german.t('home.check'))).toBeOnTheScreen();
});

test('a reminder that is already set changes language with the app', async () => {
  const phone = await openApp({ claims: [buildClaim()] });
  await tap('Madrid to Frankfurt');
  await passenger.markSent();

  await tap('Back', 'Settings', 'App language', 'Deutsch');
  await onPhone(() => phone.advanceDays(14));

  expect(phone.notifications()).toMatchObject([{ title: german.t('reminders.CHASE.title') }]);
});

test('letters start in the default from Settings while the app stays in its own language', async () => {
  await openApp({ claims: [buildClaim()] });

  await tap('Settings', 'Letter language', 'Deutsch', 'Back');
  await tap('Madrid to Frankfurt', 'Read the letter');

  expect(shown()).toContain('Sehr geehrte Damen und Herren');
});

test('a letter goes out in the language switched to on its screen', async () => {
  const phone = await openApp({ claims: [buildClaim()] });
  await tap('Madrid to Frankfurt', 'Read the letter');

  await tap('Letter language', 'Français', 'Copy');

  expect(phone.copiedTexts()[0]).toContain('circonstances extraordinaires');
});

test('a UK claim is written in English on a German phone', async () => {
  const claim = buildClaim({ from: 'LHR', airline: carrier('BA') });
  await openApp({ claims: [claim], languages: ['de'] });

  await tap(german.route(claim.journey), german.t('steps.SEND_DEMAND.action'));

  expect(shown()).toContain('Dear Sir or Madam');
});

test('a sent letter stays in the language that it was sent in', async () => {
  await openApp({ claims: [withHistory(buildClaim(), ['2027-01-04', 'DEMAND'])] });

  await tap('Settings', 'Letter language', 'Italiano', 'Back');
  await tap('Madrid to Frankfurt', 'Letters', 'Demand letter');

  expect(shown()).toContain('Dear Sir or Madam');
});
