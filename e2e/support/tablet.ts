import { expect, type Page } from '@playwright/test';

import { Network } from './network';
import { type Credentials, DEFAULT_LOUNGE, getCredentials, type Role } from './scenario';

const APP_START_TIMEOUT_MS = 90_000;

type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';
type LocationFix = { latitude: number; longitude: number; accuracy: number | null } | 'unavailable';
type DeviceFile = { name: string; bytes: Uint8Array };

declare global {
  /** The stand-in hardware and the router, which dev/app exposes in a browser. */
  var fakeDevice: {
    presentScan: (text: string) => boolean;
    setCameraPermission: (status: PermissionStatus) => void;
    setBluetoothPermission: (status: PermissionStatus) => void;
    bluetooth: { setRadioState: (state: 'on' | 'off') => void };
    reader: { sendRead: (text: string) => boolean; setPower: (isOn: boolean) => void };
    setLocationPermission: (status: PermissionStatus) => void;
    setLocationFix: (fix: LocationFix | null) => void;
    setOnline: (isOnline: boolean) => void;
    setPickedFile: (file: { name: string; text: string } | null) => void;
    printedHtml: string[];
    printedFiles: DeviceFile[];
    sharedFiles: DeviceFile[];
  };
  var devRouter: { navigate: (url: string) => void };
}

/** One running copy of the app, with the controls of its stand-in hardware. */
export class Tablet {
  /** Console warnings, console errors and uncaught exceptions, without failed requests. */
  readonly warnings: string[] = [];
  private readonly network: Network;

  private constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    this.network = new Network(page, apiUrl);
    page.on('pageerror', (error) => this.warnings.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isWarning = message.type() === 'warning' || message.type() === 'error';
      const isFailedRequest = /^(Failed to load resource|WebSocket connection)/.test(
        message.text(),
      );
      if (isWarning && !isFailedRequest) this.warnings.push(message.text());
    });
  }

  /** With `now` null, the page keeps the browser's own clock and timers. */
  static async create(page: Page, apiUrl: string, now: string | null): Promise<Tablet> {
    const tablet = new Tablet(page, apiUrl);
    if (now !== null) await page.clock.install({ time: now });
    await tablet.network.install();
    return tablet;
  }

  /** Starts the app at `path`. Stored data survives, so a second call is a restart. */
  async openApp(path = '/'): Promise<void> {
    const [pathname, query] = path.split('?');
    const options = new URLSearchParams(query);
    options.set('apiUrl', this.apiUrl);
    if (!options.has('panel')) options.set('panel', 'hidden');
    await this.page.goto(`${pathname}?${options}`, { timeout: APP_START_TIMEOUT_MS });
    if (!(await this.page.evaluate(() => 'devRouter' in globalThis))) {
      throw new Error(`The app's bundle did not run:\n${this.warnings.join('\n')}`);
    }
    if (!this.network.isConnected) await this.page.evaluate(() => fakeDevice.setOnline(false));
  }

  async restartApp(): Promise<void> {
    await this.openApp();
  }

  /** Signs in through the form and selects `lounge`. With `null` it stays on Lounge Select. */
  async signIn(account: Role | Credentials, lounge: string | null = DEFAULT_LOUNGE): Promise<void> {
    const { email, password } = getCredentials(account);
    await this.ensureAppOpen();
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await this.page.getByRole('textbox', { name: 'Password' }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in' }).click();
    await expect(this.page).toHaveURL(/\/select-lounge/);
    if (lounge === null) return;

    const policyDownload = this.page.waitForResponse(/\/sync\?/);
    await this.page.getByRole('button', { name: lounge }).click();
    await policyDownload;
    await expect(this.page).toHaveURL(/\/desk/);
  }

  /** Moves to a screen without reloading the app. */
  async navigateTo(url: string): Promise<void> {
    await this.page.evaluate((target) => devRouter.navigate(target), url);
  }

  /** Shows a barcode to the camera, as soon as the camera is running. */
  async presentScan(text: string): Promise<void> {
    await this.page.waitForFunction((barcode) => fakeDevice.presentScan(barcode), text);
  }

  /** Scans with the stand-in Bluetooth reader, as soon as it is connected. */
  async scanWithReader(text: string): Promise<void> {
    await this.page.waitForFunction((barcode) => fakeDevice.reader.sendRead(barcode), text);
  }

  async setReaderPower(isOn: boolean): Promise<void> {
    await this.page.evaluate((value) => fakeDevice.reader.setPower(value), isOn);
  }

  async setBluetoothRadio(state: 'on' | 'off'): Promise<void> {
    await this.page.evaluate((value) => fakeDevice.bluetooth.setRadioState(value), state);
  }

  async setBluetoothPermission(status: PermissionStatus): Promise<void> {
    await this.ensureAppOpen();
    await this.page.evaluate((value) => fakeDevice.setBluetoothPermission(value), status);
  }

  async setCameraPermission(status: PermissionStatus): Promise<void> {
    await this.ensureAppOpen();
    await this.page.evaluate((value) => fakeDevice.setCameraPermission(value), status);
  }

  async setLocationPermission(status: PermissionStatus): Promise<void> {
    await this.ensureAppOpen();
    await this.page.evaluate((value) => fakeDevice.setLocationPermission(value), status);
  }

  async setLocationFix(fix: LocationFix | null): Promise<void> {
    await this.ensureAppOpen();
    await this.page.evaluate((value) => fakeDevice.setLocationFix(value), fix);
  }

  /** Sets the file that the next file picker returns. */
  async setPickedFile(file: { name: string; text: string } | null): Promise<void> {
    await this.page.evaluate((value) => fakeDevice.setPickedFile(value), file);
  }

  listPrintedFiles(): Promise<DeviceFile[]> {
    return this.page.evaluate(() => fakeDevice.printedFiles);
  }

  listPrintedHtml(): Promise<string[]> {
    return this.page.evaluate(() => fakeDevice.printedHtml);
  }

  listSharedFiles(): Promise<DeviceFile[]> {
    return this.page.evaluate(() => fakeDevice.sharedFiles);
  }

  /** Sets this device's own clock. `server.setTime` sets the server's. */
  async setTime(now: string): Promise<void> {
    await this.page.clock.setSystemTime(now);
  }

  async goOffline(): Promise<void> {
    await this.ensureAppOpen();
    await this.network.disconnect();
    await this.page.evaluate(() => fakeDevice.setOnline(false));
  }

  async goOnline(): Promise<void> {
    await this.network.connect();
    await this.page.evaluate(() => fakeDevice.setOnline(true));
  }

  private async ensureAppOpen(): Promise<void> {
    if (this.page.url() === 'about:blank') await this.openApp();
  }
}
