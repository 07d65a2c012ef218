import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { onPhone, openClaim, shown, tap, valueFor } from '../../../test/support/app';
import type { WebPageProps } from '../../api/WebPage';

const link = {
  url: 'https://airline.example/claim',
  alternateUrl: 'https://airline.example/help',
  kind: 'CLAIM_FORM',
  checkedOn: null,
};

function claimWith(link) {
  const claim = buildClaim();
  return { ...claim, contact: { ...claim.contact, link } };
}

async function openPage({ fails = false } = {}) {
  const phone = await openClaim(claimWith(link));
  phone.setWebPageFails(fails);
  await tap('Airline claim form');
  return phone;
}

/** A page that reports nothing until the test does it. */
async function openSilentPage(): Promise<WebPageProps> {
  const phone = await openClaim(claimWith(link));
  const page = jest.spyOn(phone.services, 'WebPage').mockReturnValue(null);
  await tap('Airline claim form');
  return page.mock.lastCall[0];
}

async function raiseKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await onPhone(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

describe('the link', () => {
  test('is labelled for what it is, with the day it was checked', async () => {
    await openClaim(claimWith({ ...link, kind: 'CONTACT_PAGE', checkedOn: '2026-11-08' }));

    expect(valueFor('Airline contact page')).toBe('Checked on 8 Nov 2026');
  });

  test('claims no check that was not made', async () => {
    await openClaim(claimWith(link));

    expect(shown()).not.toContain('Checked on');
  });

  test('gives way to guidance when there is none', async () => {
    await openClaim(claimWith(null));

    expect(shown()).toContain('Find the airline’s claims page');
    expect(shown()).not.toContain('Airline claim form');
  });
});

describe('loading', () => {
  test('shows a spinner until the page is there', async () => {
    const page = await openSilentPage();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await onPhone(page.onLoaded);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test.each([
    ['Try again', link.url],
    ['Try the airline’s other link', link.alternateUrl],
  ])('after a failure, "%s" loads %s', async (button, url) => {
    const phone = await openPage({ fails: true });
    phone.setWebPageFails(false);

    await tap(button);

    expect(shown()).toContain(url);
  });

  test('a page that loads but is the wrong one gives way to the other link', async () => {
    await openPage();

    await tap('Wrong page? Try the other link');

    expect(shown()).toContain(link.alternateUrl);
  });

  test('the other link is no longer offered once there may be typing to lose', async () => {
    await openPage();

    await raiseKeyboard();

    expect(shown()).not.toContain('Wrong page?');
  });

  test('can be left to the phone’s browser', async () => {
    const phone = await openPage();

    await tap('Open in the browser');

    expect(phone.browserLinks()).toEqual([link.url]);
  });
});

test.each([
  ['Booking reference', 'K7XQ2M'],
  ['Flight number', 'IB1331'],
  ['Ana Ruiz', 'Ana Ruiz'],
  ['Demand letter', expect.stringContaining('€250')],
])('the button for %s copies it and says which it was', async (label, text) => {
  const phone = await openPage();

  await tap(`Copy: ${label}`);

  expect(phone.copiedTexts()).toEqual([text]);
  expect(shown()).toContain(`Copied: ${label}`);
});

describe('going back', () => {
  test('leaves at once when nothing was typed', async () => {
    await openPage();

    await tap('Back');

    expect(shown()).toContain('Next step');
  });

  test('asks first once the keyboard has been up', async () => {
    await openPage();
    await raiseKeyboard();

    await tap('Back');

    expect(shown()).toContain('Leave the airline’s page?');
  });

  test('"Previous page" returns from a link that was followed', async () => {
    const page = await openSilentPage();
    const goBack = jest.fn();
    await onPhone(() => page.onHistory({ goBack }));

    await tap('Previous page');

    expect(goBack).toHaveBeenCalled();
  });

  test('Android’s back button returns from a link, and not from the screen', async () => {
    const page = await openSilentPage();
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const goBack = jest.fn();
    await onPhone(() => page.onHistory({ goBack }));

    const isHandled = listen.mock.lastCall[1]();

    expect(goBack).toHaveBeenCalled();
    expect(isHandled).toBe(true);
  });
});
