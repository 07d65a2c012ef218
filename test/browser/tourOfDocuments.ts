import { fileOf, LOCKED_PDF } from './sampleFiles';
import type { Tour } from './tour';

export const BOOKING_HTML = `<body style="font: 15px sans-serif; margin: 60px">
  <h1 style="padding: 24px; color: white; background: #c40; print-color-adjust: exact">Your booking K7XQ2M</h1>
  <table width="100%" cellpadding="12">
    <tr><th align="left">Flight<td>EZY 3366, Faro to Liverpool
    <tr><th align="left">Passengers<td>Sam Okafor, Jo Okafor
  </table>
  <h2 style="break-before: page; padding-top: 60px">Payment</h2><p>Total paid £214.98</p>`;

export async function chooseFile(
  { t, tap, preview }: Omit<Tour, 'stop' | 'language'>,
  buffer: Buffer,
) {
  const chooser = preview.page.waitForEvent('filechooser');
  await tap(t('attachments.sources.FILE'));
  await (
    await chooser
  ).setFiles({ name: 'download', mimeType: 'application/octet-stream', buffer });
}

async function documents(tour: Tour) {
  const { t, tap, see, back, stop, preview } = tour;
  await tour.openClaim('FAO');
  await tap(t('attachments.title'));
  await stop('documents');
  await tap(t('attachments.kinds.BOOKING'));
  await stop('documents-add');
  await chooseFile(tour, await fileOf(preview.page.context().browser()!, 'pdf', BOOKING_HTML));
  await see(t('attachments.file.pages', { count: 2 }));
  await tap(t('attachments.kinds.BOOKING'));
  await preview.app.locator('img[src^="data:"]').waitFor({ state: 'attached' });
  await stop('document');
  await back();

  await tap(t('attachments.add'));
  await chooseFile(tour, LOCKED_PDF);
  await see(t('attachments.gaps.LOCKED'));
  await stop('document-edit');
  await tap(t('attachments.kinds.NOTICE'), t('common.save'));
  await see(t('attachments.added'));
  await back();
  await tap(t('sending.letters'), t('letters.kinds.REBUTTAL.name'));
  await stop('letter-enclosures');
}

export const documentStops = [documents];
