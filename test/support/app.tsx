import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakePhone } from '../../dev/standIns/fakePhone';
import { App } from '../../src/App';
import { encode } from '../../src/store/savedFormat';
import { textsIn } from '../../src/utils/i18n/texts';

/** A phone whose clock stands at ten in the morning, holding these claims. */
export async function phoneWith({
  today = '2027-01-08',
  claims = [],
  unlocked = false,
  languages = ['en'],
} = {}) {
  const now = new Date(`${today}T10:00`);
  const phone = createFakePhone({ now, languages });
  if (claims.length > 0 || unlocked) {
    const unlock = unlocked ? { token: 'paid', purchasedAt: now.toISOString() } : null;
    const entitlement = { freeClaimUsed: claims.length > 0, unlock };
    await phone.services.storage.setMany(encode({ claims, entitlement }));
  }
  return phone;
}

export async function launch(phone) {
  await render(<App services={phone.services} />);
  await settle();
  return phone;
}

export async function openApp(options = {}) {
  return launch(await phoneWith(options));
}

/** Opens the app on a phone that holds this one claim, and taps its card. */
export async function openClaim(claim, options = {}) {
  const phone = await openApp({ ...options, claims: [claim] });
  await tap(new RegExp(escaped(claim.journey.flightNumber)));
  return phone;
}

export async function restart(phone) {
  await screen.unmount();
  await launch(phone);
}

/** Does something to the phone, such as moving its clock, and lets the app respond. */
export async function onPhone(change) {
  await act(async () => {
    await change();
  });
  await settle();
}

export function settle() {
  return act(() => new Promise(resolve => setTimeout(resolve)));
}

/** A control by its name, or by the start of it: "Letters" finds "Letters, 1 sent". */
export function control(name) {
  const pattern = typeof name === 'string' ? new RegExp(`^${escaped(name)}(,|$)`) : name;
  const found = screen.queryAllByRole(/button|radio|checkbox/, { name: pattern }).at(-1);
  if (!found) throw new Error(`No control is called ${name}. The screen shows:\n${shown()}`);
  return found;
}

export async function tap(...names) {
  for (const name of names) {
    await fireEvent.press(control(name));
    await settle();
  }
}

/** Replaces whatever the field holds. Of two fields with one label, it takes the lower. */
export async function type(label, text) {
  await userEvent.paste(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

/** Every text on the screen in front, one to a line. */
export function shown() {
  return screen
    .getAllByText(/./)
    .map(text => text.children.join(''))
    .join('\n');
}

/** The value that goes with this label on the screen. */
export function valueFor(label) {
  const texts = shown().split('\n');
  expect(texts).toContain(label);
  return texts[texts.indexOf(label) + 1];
}

/** What the first badge on the screen says of its claim. */
export function badge() {
  const badges = Object.values(textsIn('en').claim.status);
  return shown()
    .split('\n')
    .find(line => badges.includes(line));
}

/** What a screen reader was given to speak while this was done. */
export async function spokenDuring(action) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  announce.mockClear();
  await action();
  return announce.mock.calls.map(([text]) => text);
}

/** The nearest view around `inner` that the phone would send this event to. */
export function viewHandling(handler, inner) {
  return inner.props[handler] ? inner : viewHandling(handler, inner.parent);
}

function escaped(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}
