import { Dimensions } from 'react-native';

/** The part of a React fiber that leads to a component's props. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Returns the `maxFontSizeMultiplier` of the component that rendered `element`; 1 for an icon. */
function getMaxFontScale(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber = (elementFiber as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return 1;
}

/** react-native-web has no text size setting, so this scales each text element as a phone would. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([data-scaled])',
    )) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
