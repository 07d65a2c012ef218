import { tap } from './app';

let count = 0;

/** A PDF in base64, in which the phone's reader will find these contents. */
export function pdfOn(phone, contents = {}) {
  const base64 = btoa(`%PDF-1.7 number ${++count}`);
  phone.setFileContents(base64, contents);
  return base64;
}

export async function pickFile(phone, base64) {
  phone.setNextFile({ base64 });
  await tap('Choose a PDF or file');
}

/** From the claim's screen and back to it, through one line of the checklist. */
export async function addDocument(phone, line, base64) {
  await tap('Documents', line);
  await pickFile(phone, base64);
  await tap('Back');
}

/** What stands above each picture in the last PDF that was shared. */
export function captionsInPdf(phone) {
  const { content } = phone.sharedFiles().at(-1);
  return [...content.matchAll(/<figcaption>(.*?)<\/figcaption>/g)].map(([, caption]) => caption);
}
