import { router } from 'expo-router';

import { AppRoot } from '@/app-root';

import { apiUrl } from './api-url';
import { fakeDevice } from './browser-device';
import { nativeDevice } from './native-device';
import { DeveloperPanel } from './panel/developer-panel';
import { ReaderSection } from './panel/reader-section';
import { getTabOption } from './tab-options';

const device = fakeDevice ?? nativeDevice;
const isPanelVisible = getTabOption('panel') !== 'hidden';

// Playwright opens a screen through this global without reloading the app.
Object.assign(globalThis, { devRouter: router });

/** A connected stand-in reader reads the document; otherwise the camera does. */
function presentScan(text: string): boolean {
  return fakeDevice?.reader.sendRead(text) || device.presentScan(text);
}

export function DevApp() {
  return (
    <AppRoot adapters={device.adapters} apiUrl={apiUrl}>
      {isPanelVisible && (
        <DeveloperPanel apiUrl={apiUrl} presentScan={presentScan}>
          {fakeDevice && (
            <ReaderSection reader={fakeDevice.reader} bluetooth={fakeDevice.bluetooth} />
          )}
        </DeveloperPanel>
      )}
    </AppRoot>
  );
}
