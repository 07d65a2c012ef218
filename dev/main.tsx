import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createReader } from '../src/api/reader';
import type { Services } from '../src/api/services';
import { App } from '../src/App';
import { openBrowserDisk } from './preview/browserDisk';
import { chooseFile, choosePhoto } from './preview/browserFiles';
import { Controls } from './preview/Controls';
import { loadFonts } from './preview/fonts';
import { ReaderFrame } from './preview/ReaderFrame';
import { loadDamagedClaims, loadSampleClaims } from './samples/sampleClaims';
import { createFakePhone } from './standIns/fakePhone';

const [disk] = await Promise.all([openBrowserDisk(), loadFonts()]);
const languages = navigator.languages.map(tag => new Intl.Locale(tag).language);
const phone = createFakePhone({ disk, languages });
const services: Services = {
  ...phone.services,
  files: { ...phone.services.files, pick: chooseFile },
  photos: {
    pick: source => (source === 'LIBRARY' ? choosePhoto() : phone.services.photos.pick(source)),
  },
  reader: createReader(ReaderFrame),
};

const appRoot = createRoot(document.getElementById('root')!);
const startApp = () => appRoot.render(<App services={services} />);

async function restartApp(whileClosed?: () => Promise<unknown>): Promise<void> {
  flushSync(() => appRoot.render(null));
  try {
    await whileClosed?.();
  } finally {
    startApp();
  }
}

// The body is the phone's frame (see frame.css), so the controls go beside it.
const panel = document.createElement('aside');
panel.id = 'controls';
panel.ariaLabel = 'Preview controls';
document.body.after(panel);
createRoot(panel).render(
  <Controls
    phone={phone}
    onRestart={() => restartApp()}
    onReinstall={() => restartApp(phone.reinstall)}
    onAddDamaged={() => restartApp(() => loadDamagedClaims(services))}
    onLoadSamples={() => restartApp(() => loadSampleClaims(services))}
  />,
);

startApp();
