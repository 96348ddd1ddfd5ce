import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { i18n } from '../../src/i18n/i18n';
import { browserDevice } from './device/browser-device';
import { installRadio } from './device/network';
import { deliverScheduledNotices } from './device/notifier';
import { pageInspector } from './inspector/inspector';
import { loadFonts } from './system/fonts';
import { Layout } from './system/Layout';
import { SystemLayer } from './system/SystemLayer';
import { followTextScale } from './system/text-scale';

const direction = browserDevice.locale.isRightToLeft() ? 'rtl' : 'ltr';

document.dir = direction;
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
globalThis.inspector = pageInspector;
followTextScale();
installRadio();
deliverScheduledNotices();
await loadFonts();

createRoot(document.getElementById('system')!).render(<SystemLayer />);
createRoot(document.getElementById('app')!).render(
  <Layout direction={direction}>
    <App device={browserDevice} />
  </Layout>,
);
