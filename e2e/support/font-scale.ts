import type { Page } from '@playwright/test';

type TextProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { type: unknown; return: Fiber | null; memoizedProps: TextProps | null };

/**
 * Scales the text that is on screen as a device's text size setting does; a browser has no such
 * setting. Icons and spacing keep their size.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const styleId = 'font-scale';
    document.getElementById(styleId)?.remove();
    if (scale === 1) return;

    // react-native-web does not pass the scaling props to the DOM, so they are read from React.
    function getMaxScale(element: Element): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    const textElements = document.querySelectorAll('[dir="auto"], [dir="auto"] > span');
    const rules = Array.from(textElements, (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      const scaledLineHeight =
        lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${factor})`;
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: ${scaledLineHeight} !important;
      }`;
    });
    const style = document.createElement('style');
    style.id = styleId;
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, fontScale);
}
