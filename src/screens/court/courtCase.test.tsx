import { buildClaim, carrier, lateBy, pounds, withHistory } from '../../../dev/samples/buildClaim';
import { filed, inCourt, livingIn } from '../../../dev/samples/courtSteps';
import { badge, openClaim, restart, shown, tap, type } from '../../../test/support/app';
import { recordPayment } from '../../../test/support/pursuing';
import { ENGLAND } from '../../utils/court/venues';

const sued = (...steps) =>
  withHistory(
    buildClaim(
      { from: 'LHR', to: 'JFK', airline: carrier('BA'), disruption: lateBy(300) },
      { details: { address: '1 Sample Street' }, ...livingIn(ENGLAND) },
    ),
    ['2026-11-16', 'DEMAND'],
    ['2026-12-20', filed({ fee: pounds(70), interest: pounds(4.1) })],
    ...steps,
  );

describe('a case in court', () => {
  test('its papers stay as they stood on the day of filing', async () => {
    await openClaim(sued());

    await tap('Your court case', 'Particulars of claim');

    expect(shown()).toContain('to 20 December 2026, which is £4.10');
  });

  test('its fee can be corrected', async () => {
    await openClaim(sued());

    await tap('Claim filed in court', /^Correct/);
    await type('Court fee you paid', '35');
    await tap('Save');

    expect(shown()).toContain('£559.10');
  });

  test('its filing can be removed and brought back', async () => {
    await openClaim(sued());

    await tap('Claim filed in court', /^Remove/);
    expect(badge()).toBe('Time to chase');
    await tap('Claim filed in court', /^Bring/);

    expect(badge()).toBe('In court');
  });

  test('an acknowledgment gives the airline 28 days from service', async () => {
    await openClaim(sued(['2026-12-28', inCourt({ kind: 'SERVED', answerBy: '2027-01-11' })]));

    await tap('Record what happened', 'Airline given more time', 'Save');

    expect(shown()).toContain('has until the end of 25 Jan');
  });

  test('a hearing is not saved without its day', async () => {
    await openClaim(sued());

    await tap('Your court case', 'Hearing day fixed', 'Save');

    expect(shown()).toContain('Choose the day that the court has fixed.');
  });

  test('a judgment for ten times the claim is queried before it is saved', async () => {
    await openClaim(sued());
    await tap('Your court case', 'Judgment for the passenger');

    await type('Total that the airline must pay', '5941');
    await tap('Save');

    expect(shown()).toMatch(/£5,941.*\?/);
  });

  test('a half-entered step outlasts a restart', async () => {
    const phone = await openClaim(sued());
    await tap('Your court case', 'Judgment for the passenger');
    await type('Total that the airline must pay', '601.50');

    await restart(phone);
    await tap('Finish recording the court step', 'Save');

    expect(shown()).toContain('to pay £601.50');
  });

  test('once it is paid, the passenger is asked to tell the court', async () => {
    await openClaim(sued());

    await recordPayment('594.10');

    expect(shown()).toMatch(/You were paid.*Tell the court/s);
  });

  test('its steps can be recorded without the unlock', async () => {
    await openClaim({ ...sued(), isFreeClaim: false });

    await tap('Your court case', 'Airline defended the claim', 'Save');

    expect(shown()).toContain('Wait to hear from the court');
  });

  test('it is still there after a restart', async () => {
    const phone = await openClaim(sued());
    await tap('Record the day it was served', 'Save');

    await restart(phone);

    expect(shown()).toContain('Wait for the airline’s answer');
  });
});
