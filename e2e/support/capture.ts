import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setFontScale } from './font-scale';
import type { Tablet } from './tablet';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? 'screenshots';
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

const VIEWPORTS = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

type Variant = {
  name: string;
  viewport: keyof typeof VIEWPORTS;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  fontScale?: number;
  /** Colors depend on the scheme and navigation on the size, so two scans cover all variants. */
  hasAxeScan?: boolean;
};

/** Each variant differs little from the previous one, because a change re-renders the app. */
const ALL_VARIANTS: Variant[] = [
  { name: 'landscape-light', viewport: 'landscape' },
  { name: 'landscape-large-text', viewport: 'landscape', fontScale: 1.5 },
  { name: 'portrait-light', viewport: 'portrait' },
  { name: 'portrait-dark', viewport: 'portrait', colorScheme: 'dark' },
  { name: 'landscape-dark', viewport: 'landscape', colorScheme: 'dark', hasAxeScan: true },
  { name: 'phone-dark', viewport: 'phone', colorScheme: 'dark' },
  { name: 'phone-light', viewport: 'phone', hasAxeScan: true },
  { name: 'phone-large-text', viewport: 'phone', fontScale: 1.5 },
  { name: 'phone-spanish', viewport: 'phone', locale: 'es-ES' },
];

const VARIANTS = ALL_VARIANTS.filter(({ name }) => VARIANT_PATTERN.test(name));

/** Warnings that libraries print about their own code when it runs in a browser. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  /BackHandler is not supported on web/,
  /Disconnected from Metro/,
];

/** Saves the current screen in every variant, then reports violations and warnings. */
export async function captureVariants(tablet: Tablet, fileStem: string): Promise<void> {
  const { page } = tablet;
  const violations: string[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileStem}-${variant.name}.png`) });
    if (variant.hasAxeScan) violations.push(...(await findSeriousViolations(page)));
  }

  const ownWarnings = tablet.warnings.filter(
    (warning) => !LIBRARY_WARNINGS.some((pattern) => pattern.test(warning)),
  );
  expect.soft([...new Set(violations)], 'serious accessibility violations').toEqual([]);
  expect.soft(ownWarnings, 'console warnings').toEqual([]);
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { viewport, colorScheme = 'light', locale = 'en-GB', fontScale = 1 } = variant;
  await setFontScale(page, 1);
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.emulateMedia({ colorScheme });
  await setDeviceLocale(page, locale);
  await waitUntilLayoutStable(page);
  if (fontScale === 1) return;
  await setFontScale(page, fontScale);
  await waitUntilLayoutStable(page);
}

/** The app follows the device's language unless one is chosen in Settings. */
async function setDeviceLocale(page: Page, locale: string): Promise<void> {
  await page.evaluate((languageTag) => {
    if (navigator.languages[0] === languageTag) return;
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, locale);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Waits until no element has moved or been added for several consecutive samples. */
async function waitUntilLayoutStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredStableSamples = 3;
    const maxSamples = 40;
    let previousLayout = '';
    let stableSamples = 0;
    for (let index = 0; index < maxSamples && stableSamples < requiredStableSamples; index += 1) {
      await new Promise((resolve) => setTimeout(resolve, 50));
      const layout = Array.from(document.querySelectorAll('[dir]'), (textElement) => {
        const { x, y } = textElement.getBoundingClientRect();
        return `${x},${y}`;
      }).join();
      stableSamples = layout === previousLayout ? stableSamples + 1 : 0;
      previousLayout = layout;
    }
  });
}
