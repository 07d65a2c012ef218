import { createFakePhone } from '../../dev/standIns/fakePhone';
import { drawAttachments } from './drawings';

test('a picture that would overfill a PDF is left out, and a later one that fits goes in', async () => {
  const { services } = createFakePhone();
  const lengths = { first: 9_000_000, second: 9_000_000, third: 400 };
  for (const [name, length] of Object.entries(lengths)) {
    await services.attachments.write(name, 'A'.repeat(length));
  }
  const pictures = Object.keys(lengths).map(id => ({ id, fileName: id, mimeType: 'image/jpeg' }));

  const drawings = await drawAttachments(services, pictures);

  expect([...drawings.values()].map(({ gap }) => gap)).toEqual([undefined, 'NO_ROOM', undefined]);
});
