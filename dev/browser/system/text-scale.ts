import { Dimensions, type TextProps } from 'react-native';

/** As much of React's record of an element as is needed here. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** The system's text size. Chromium honours it only while it emulates a phone. */
export function scaleText(scale: number) {
  if (scale === 1) {
    return;
  }
  const report = () => {
    Dimensions.get('window').fontScale = scale;
  };
  Dimensions.addEventListener('change', report);
  report();

  setScale(document.documentElement, scale);
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('body [dir]')) {
      const limit = limitOf(text);
      if (limit) {
        setScale(text, Math.min(scale, limit));
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function setScale(element: HTMLElement, scale: number) {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

/** react-native-web drops `maxFontSizeMultiplier`, so only React still knows it. */
function limitOf(text: HTMLElement): number | undefined {
  const [, own] =
    (Object.entries(text) as [string, Fiber][]).find(([key]) =>
      key.startsWith('__reactFiber'),
    ) ?? [];
  let fiber = own?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
}
