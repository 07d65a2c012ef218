import { screen } from '@testing-library/react-native';
import { buildClaim, cancelled, cost, euros } from '../../dev/samples/buildClaim';
import { encode } from '../../src/store/savedFormat';
import { openWith, ROUTE, savedPhotos } from '../faults/support';
import { control, openClaim, restart, shown, tap, type } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { addDocument, pdfOn } from '../support/documents';

describe('an expense left when the phone stops the app behind the camera', () => {
  async function stopBehindTheCamera() {
    const phone = await openWith([buildClaim({ disruption: cancelled() })]);
    await tap(ROUTE, 'Expenses', 'Add an expense', 'Hotel', 'Take a photo');
    await type('Amount', '138.50');
    await restart(phone);
    return phone;
  }

  test('is offered on Home, and saves with its amount and photo', async () => {
    await stopBehindTheCamera();

    await tap('Finish your expense', 'Save');

    expect(control('Hotel')).toHaveTextContent(/€138\.50.*1 receipt/);
  });

  test('keeps its photo through the sweep at launch', async () => {
    const phone = await stopBehindTheCamera();

    expect(await savedPhotos(phone)).toHaveLength(1);
  });

  test('is not offered again once saved', async () => {
    const phone = await stopBehindTheCamera();
    await tap('Finish your expense', 'Save');

    await restart(phone);

    expect(shown()).not.toContain('Finish your expense');
  });

  test('goes with its photo when it is discarded', async () => {
    const phone = await stopBehindTheCamera();

    await tap('Finish your expense', 'Back', 'Leave', 'Back', 'Back');

    expect(shown()).not.toContain('Finish your expense');
    expect(await savedPhotos(phone)).toEqual([]);
  });

  test('goes when its claim is deleted', async () => {
    await stopBehindTheCamera();

    await tap(ROUTE, 'More actions', 'Delete claim', 'Delete');

    expect(shown()).not.toContain('Finish your expense');
  });
});

test('finishing an expense keeps a receipt that was added to it in the meantime', async () => {
  const costs = [cost('HOTEL', euros(80))];
  const phone = await openWith([buildClaim({ disruption: cancelled() }, { costs })]);
  await tap(ROUTE, 'Expenses', 'Hotel');
  await type('Amount', '138.50');
  await restart(phone);
  await tap(ROUTE);
  await addDocument(phone, /^Receipt: Hotel/, pdfOn(phone));

  await tap('Back', 'Finish your expense', 'Save');

  expect(control('Hotel')).toHaveTextContent(/€138\.50.*1 receipt/);
});

test('an unfinished reply comes back as it was typed', async () => {
  const phone = await openClaim(sentClaim());
  await tap('Record a reply', 'They paid');
  await type('Amount', '12,');

  await restart(phone);
  await tap('Finish recording the reply');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,');
});

test('kept values that no longer fit their form are left behind', async () => {
  const claim = sentClaim();
  const id = { form: 'REPLY', claimId: claim.id, kind: 'PAYMENT' };
  await openWith([claim], {
    records: encode({ unfinished: [{ id, values: { amount: 7 }, fileNames: [] }] }),
  });

  await tap('Finish recording the reply');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  await tap('Back', 'Back');

  expect(shown()).not.toContain('Finish recording the reply');
});
