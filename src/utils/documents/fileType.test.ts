import { fileTypeOf } from './fileType';

test.each([
  ['a JPEG', '\xff\xd8\xff\xe1', 'JPEG'],
  ['a PNG', '\x89PNG\r\n', 'PNG'],
  ['a PDF', '%PDF-1.7', 'PDF'],
  ["a PDF after a web server's stray lines", `${'\r\n'.repeat(500)}%PDF-1.4`, 'PDF'],
  ['a zip that holds a PDF', 'PK\x03\x04 booking.pdf%PDF-1.7', 'ZIP'],
  ['a web page', '<!doctype html>', null],
  ['an empty file', '', null],
])('the type of %s', (_name, bytes, type) => {
  expect(fileTypeOf(btoa(bytes))).toBe(type);
});
