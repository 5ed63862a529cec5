import type { Page } from '@playwright/test';

// react-native-web ignores the phone's text size. This script scales each text
// element as React Native would, reading `maxFontSizeMultiplier` from its props.
const SCALE_TEXT_SCRIPT = `fontScale => {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return null;
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
      element.dataset.scaled = 'true';
      const scale = Math.min(fontScale, getMaxScale(element) ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = parseFloat(fontSize) * scale + 'px';
      element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
    }
  }).observe(document, { childList: true, subtree: true });
}`;

export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.addInitScript(`(${SCALE_TEXT_SCRIPT})(${fontScale})`);
}
