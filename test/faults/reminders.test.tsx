import { buildClaim, withHistory } from '../../dev/samples/buildClaim';
import { onPhone, restart, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';
import { chasesSet, openWith, ROUTE, sent } from './support';

describe('with more reminders than the phone holds', () => {
  const sentOn = (day, length) =>
    Array.from({ length }, () => withHistory(buildClaim(), [day, 'DEMAND']));
  const later = sentOn('2027-01-07', 20);
  const sooner = sentOn('2027-01-01', 50);
  const openCrowded = () => openWith([...later, ...sooner], { unlocked: true });

  test('the soonest are set, with no error', async () => {
    const phone = await openCrowded();

    const remindedOf = (await chasesSet(phone)).map(({ claimId }) => claimId);
    expect(remindedOf).toEqual(sooner.map(({ id }) => id));
    expect(shown()).not.toContain('didn’t accept a reminder');
  });

  test('the rest follow as places come free', async () => {
    const phone = await openCrowded();

    await onPhone(() => phone.advanceDays(8));
    await onPhone(() => phone.advanceDays(8));

    const remindedOf = phone.notifications().map(({ claimId }) => claimId);
    expect(remindedOf).toEqual([...sooner, ...later].map(({ id }) => id));
  });
});

describe('a reminder that the phone refuses', () => {
  async function failToSchedule() {
    const phone = await openWith([buildClaim()]);
    await tap(ROUTE);
    phone.failNextSchedule();
    await passenger.markSent();
    return phone;
  }

  test('is reported, and the letter still counts as sent', async () => {
    await failToSchedule();

    expect(shown()).toContain('the phone didn’t accept a reminder');
    expect(shown()).toContain('Wait for the reply');
  });

  test('is set on trying again', async () => {
    const phone = await failToSchedule();

    await tap('Try again');

    expect(await chasesSet(phone)).toHaveLength(1);
    expect(shown()).not.toContain('didn’t accept a reminder');
  });
});

const kindsShown = phone => phone.notifications().map(({ kind }) => kind);

describe('a reminder that Android is late with', () => {
  async function openBeforeItComes() {
    const phone = await openWith([sent()]);
    phone.holdAlarms(true);
    await onPhone(() => phone.advanceDays(10));
    return phone;
  }

  test('still comes after the app was opened', async () => {
    const phone = await openBeforeItComes();

    phone.holdAlarms(false);

    expect(kindsShown(phone)).toEqual(['CHASE']);
  });

  test('comes only once', async () => {
    const phone = await openBeforeItComes();
    phone.holdAlarms(false);

    await restart(phone);
    await onPhone(() => phone.advanceDays(1));

    expect(kindsShown(phone)).toEqual(['CHASE']);
  });

  test('does not come for a claim that has been closed', async () => {
    const phone = await openBeforeItComes();
    await tap(ROUTE, 'More actions', 'Close claim');

    phone.holdAlarms(false);

    expect(kindsShown(phone)).toEqual([]);
  });
});

test('after a force stop, opening the app sets its reminders again', async () => {
  const phone = await openWith([sent()]);
  phone.forceStop();

  await restart(phone);
  await onPhone(() => phone.advanceDays(10));

  expect(kindsShown(phone)).toEqual(['CHASE']);
});

describe('when the clock is set back', () => {
  async function runAheadAndBack() {
    const phone = await openWith([sent()]);
    await onPhone(() => phone.advanceDays(30));
    await onPhone(() => phone.advanceDays(-30));
    return phone;
  }

  test('a chase that fell due too early goes back to waiting', async () => {
    await runAheadAndBack();

    await tap(ROUTE);

    expect(shown()).toContain('Iberia has until 18 Jan');
  });

  test('its reminder is set again', async () => {
    const phone = await runAheadAndBack();

    expect(await chasesSet(phone)).toMatchObject([{ at: new Date('2027-01-18T10:00') }]);
  });

  test('closing a claim still closes it', async () => {
    const phone = await openWith([sent()]);
    await onPhone(() => phone.advanceDays(-400));

    await tap(ROUTE, 'More actions', 'Close claim');

    expect(shown()).toContain('You closed this claim');
  });
});
