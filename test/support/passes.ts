import { openApp, tap, type } from './app';

const PDF = btoa('%PDF-1.7');

export async function startWithPasses() {
  const phone = await openApp();
  await tap('Check a flight', 'Use my boarding pass or booking');
  return phone;
}

export async function choosePicture(phone, ...barcodes) {
  const base64 = btoa(`\x89PNG${barcodes}`);
  phone.setFileContents(base64, { barcodes });
  phone.setNextPhoto({ status: 'PICKED', base64 });
  await tap('Choose a picture');
}

export async function chooseFile(phone, file) {
  phone.setNextFile(file);
  await tap('Choose a file');
}

export async function choosePdf(phone, contents) {
  phone.setFileContents(PDF, contents);
  await chooseFile(phone, { base64: PDF });
}

export async function paste(text) {
  await type('Or paste text', text);
  await tap('Read this text');
}
