import { buildClaim, carrier } from '../../../dev/samples/buildClaim';
import { control, onPhone, openClaim, restart, shown, tap } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { regulatorOf } from '../../utils/directory/regulators';

const against = iata => buildClaim({ airline: carrier(iata) });

function withContact(changes) {
  const claim = buildClaim();
  return { ...claim, contact: { ...claim.contact, ...changes } };
}

async function openDemand(claim = buildClaim()) {
  const phone = await openClaim(claim);
  await tap('Read the letter');
  return phone;
}

test('a letter leads with the sum, the reply day and one way to send it', async () => {
  await openDemand();

  expect(shown()).toMatch(/^Demand letter.*€250.*by 22 Jan 2027.*its claim form.*Other ways/s);
});

test.each([
  ['a form and an email address', against('UX'), 'Copy and open the form'],
  ['an email address and a contact page', against('A3'), 'Send by email'],
  ['a contact page', against('PC'), 'Copy and open the page'],
  ['a page on passengers’ rights', against('QR'), 'Copy and open the page'],
  ['only a postal address', against('GQ'), 'Get the PDF to print'],
  ['no known contact', withContact({ link: null, address: '' }), 'Copy the letter'],
])('an airline with %s gets the main button that suits it', async (_has, claim, button) => {
  await openDemand(claim);

  expect(control(button)).toBeOnTheScreen();
});

test('an address at which the airline refuses claims is not the best way', async () => {
  await openDemand(withContact({ link: null, email: 'info@airline.example', emailRefused: true }));

  expect(shown()).toContain('Best sent by post');
});

test('the form opens with the letter ready to paste', async () => {
  const phone = await openDemand();

  await tap('Copy and open the form');

  expect(phone.copiedTexts()).toEqual([expect.stringContaining('Please pay €250')]);
  expect(control('Open in the browser')).toBeOnTheScreen();
});

test('offline, the form needs a connection and nothing is asked later', async () => {
  const phone = await openDemand();
  phone.setOnline(false);

  await tap('Copy and open the form');
  await onPhone(phone.returnToForeground);

  expect(shown()).toContain('Needs connection');
  expect(shown()).not.toContain('Did you send it?');
});

test('a complaint goes to the website of the body that takes it', async () => {
  const phone = await openClaim(sentClaim({}, { details: { address: 'Calle Mayor 1, Madrid' } }));

  await tap('Letters', 'Complaint', 'Copy and open the website');

  expect(phone.browserLinks()).toEqual([regulatorOf('ES').url]);
});

test('the claim has no email row for an airline without an address', async () => {
  await openClaim(buildClaim());

  expect(shown()).not.toMatch(/Email the airline|We have no/);
});

describe('"Did you send it?"', () => {
  test('is asked on coming back from the form', async () => {
    await openDemand();

    await tap('Copy and open the form', 'Back');

    expect(shown()).toContain('Did you send it?');
  });

  test.each(['Email', 'Share', 'PDF'])('is asked after %s', async way => {
    await openDemand();

    await tap(way);

    expect(shown()).toContain('Did you send it?');
  });

  test('waits after Copy until the passenger has been to another app', async () => {
    const phone = await openDemand();
    await tap('Copy');
    expect(shown()).not.toContain('Did you send it?');

    await onPhone(phone.returnToForeground);

    expect(shown()).toContain('Did you send it?');
  });

  test('is not asked of someone who only looked at the airline’s page', async () => {
    await openClaim(buildClaim());

    await tap('Airline claim form', 'Back');

    expect(shown()).not.toContain('Did you send it?');
  });

  test('answered yes a day later keeps the text that left', async () => {
    const phone = await openDemand();
    await tap('Copy');
    await onPhone(() => phone.advanceDays(1));

    await tap('Yes, I sent it', 'Letter sent');

    expect(shown()).toContain('Please pay €250 by 22 January 2027');
  });

  test('answered no is not asked again', async () => {
    const phone = await openDemand();
    await tap('Copy and open the form', 'Back', 'Not yet');

    await onPhone(phone.returnToForeground);

    expect(shown()).not.toContain('Did you send it?');
  });

  test('stands on the claim if the phone stopped the app meanwhile', async () => {
    const phone = await openClaim(sentClaim());
    await tap('Read the final notice', 'Email');

    await restart(phone);
    await tap(/IB.1331/);

    expect(shown()).toMatch(
      /Did you send it\? You copied or shared this letter on 8 Jan.*Mark as sent/s,
    );
  });
});
