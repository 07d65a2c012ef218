import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { openApp, openClaim, shown, spokenDuring, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

describe('a new claim', () => {
  async function openDetails(check = {}) {
    await openApp();
    await passenger.checkDelay(check);
    await tap('Create claim');
  }

  test('needs a name and a booking reference, and says so aloud', async () => {
    await openDetails();

    const spoken = await spokenDuring(() => tap('Save claim'));

    expect(spoken).toContain('Enter your name as it is on the booking.');
    expect(spoken).toContain('Enter the booking reference or the ticket number.');
  });

  test('puts a fellow passenger and the postal address in the letter', async () => {
    await openDetails({ passengers: 2 });

    await passenger.enterDetails();
    await type('Passenger 2 (optional)', 'Luis Ruiz');
    await type('Your postal address (optional)', 'Calle Mayor 1\nMadrid');
    await tap('Save claim', 'Read the letter');

    expect(shown()).toContain('Luis Ruiz');
    expect(shown()).toContain('Ana Ruiz\nCalle Mayor 1\nMadrid');
  });

  test('once saved, goes back to Home and not into the wizard', async () => {
    await openDetails();

    await passenger.enterDetails();
    await tap('Save claim', 'Back');

    expect(shown()).toContain('€250 waiting');
  });
});

describe('editing', () => {
  async function edit(claim = buildClaim()) {
    const phone = await openClaim(claim);
    await tap('More actions', 'Edit details');
    return phone;
  }

  test('changes a letter that is still to be sent', async () => {
    await edit();

    await type('Your full name', 'Ana Soler');
    await tap('Save changes', 'Read the letter');

    expect(shown()).toContain('Ana Soler');
  });

  test('never changes a letter that has gone', async () => {
    await edit(withHistory(buildClaim(), ['2027-01-04', 'DEMAND']));

    await type('Your full name', 'Ana Soler');
    await tap('Save changes', 'Letters', 'Demand letter');

    expect(shown()).toContain('Ana Ruiz');
    expect(shown()).not.toContain('Ana Soler');
  });

  test('an added email address becomes the recipient', async () => {
    const phone = await edit();

    await tap('Change the address or email');
    await type('Airline’s email (optional)', 'claims@airline.example');
    await tap('Save changes', 'Email the airline');

    expect(phone.mailLinks()[0]).toMatch(/^mailto:claims@airline\.example\?/);
  });

  test('an email address that is not one is turned down', async () => {
    await edit();

    await tap('Change the address or email');
    await type('Airline’s email (optional)', 'claims at the airline');
    await tap('Save changes');

    expect(shown()).toContain('Enter one email address, or leave this empty.');
  });

  test.each(['Save changes', 'Back'])(
    '"%s" puts the keyboard away for its answer',
    async button => {
      await edit();
      await type('Your full name', '');
      const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

      await tap(button);

      expect(dismiss).toHaveBeenCalled();
    },
  );

  test('Back asks nothing when nothing was typed', async () => {
    await edit();

    await tap('Back');

    expect(shown()).toContain('Next step');
  });

  test('Back and "Keep editing" keeps what was typed', async () => {
    await edit();
    await type('Your full name', 'Ana Soler');

    await tap('Back', 'Keep editing');

    expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Ana Soler');
  });

  test('Back and "Leave" saves nothing', async () => {
    await edit();
    await type('Your full name', 'Ana Soler');

    await tap('Back', 'Leave', 'Flight and sum');

    expect(shown()).toContain('Ana Ruiz');
  });
});
