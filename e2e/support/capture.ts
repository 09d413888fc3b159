import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Tablet } from './tablet';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? 'screenshots';
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

const VIEWPORTS = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

const ENGLISH_VARIANTS = Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${viewportName}-${colorScheme}`,
    viewport,
    colorScheme,
    locale: 'en-GB',
  })),
);

/** The longest labels in the narrowest viewport. */
const SPANISH_VARIANT = {
  name: 'phone-spanish',
  viewport: VIEWPORTS.phone,
  colorScheme: 'light',
  locale: 'es-ES',
} as const;

const VARIANTS = [...ENGLISH_VARIANTS, SPANISH_VARIANT].filter(({ name }) =>
  VARIANT_PATTERN.test(name),
);

/** Warnings that libraries print about their own code when it runs in a browser. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  /BackHandler is not supported on web/,
  /Disconnected from Metro/,
];

/** Saves the current screen in every variant, then checks it. */
export async function captureVariants(tablet: Tablet, fileStem: string): Promise<void> {
  const { page } = tablet;
  for (const { name, viewport, colorScheme, locale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setDeviceLocale(page, locale);
    await waitUntilLayoutStable(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileStem}-${name}.png`) });
  }

  // Colors depend on the scheme and navigation on the size, so two scans cover the variants.
  const violations = await findSeriousViolations(page);
  await page.setViewportSize(VIEWPORTS.landscape);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilLayoutStable(page);
  violations.push(...(await findSeriousViolations(page)));

  const ownWarnings = tablet.warnings.filter(
    (warning) => !LIBRARY_WARNINGS.some((pattern) => pattern.test(warning)),
  );
  expect.soft([...new Set(violations)], 'serious accessibility violations').toEqual([]);
  expect.soft(ownWarnings, 'console warnings').toEqual([]);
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
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Waits until no element has moved or been added for several consecutive samples. */
async function waitUntilLayoutStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredStableSamples = 3;
    const maxSamples = 30;
    let previousLayout = '';
    let stableSamples = 0;
    for (let index = 0; index < maxSamples && stableSamples < requiredStableSamples; index += 1) {
      await new Promise((resolve) => setTimeout(resolve, 70));
      const layout = Array.from(document.querySelectorAll('[dir]'), (textElement) => {
        const { x, y } = textElement.getBoundingClientRect();
        return `${x},${y}`;
      }).join();
      stableSamples = layout === previousLayout ? stableSamples + 1 : 0;
      previousLayout = layout;
    }
  });
}
