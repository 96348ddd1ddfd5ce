import { Dimensions, type TextProps } from 'react-native';
import { surroundings } from '../this-phone';
import { fibersAbove } from './react-tree';

const scale = () => surroundings.get().textScale;

/** The system's text size. Chromium honours it only while it emulates a phone. */
export function followTextScale() {
  const newTexts = new MutationObserver(limitTexts);

  function apply() {
    setScale(document.documentElement, scale());
    limitTexts();
    newTexts.disconnect();
    if (scale() !== 1) {
      newTexts.observe(document.body, {
        childList: true,
        subtree: true,
        attributeFilter: ['class'],
      });
    }
    visualViewport?.dispatchEvent(new Event('resize'));
  }

  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = scale();
    requestAnimationFrame(limitTexts);
  });
  surroundings.watch('textScale', apply);
  apply();
}

function limitTexts() {
  for (const text of document.querySelectorAll<HTMLElement>('body [dir]')) {
    const limit = limitOf(text);
    if (limit) {
      setScale(text, Math.min(scale(), limit));
    }
  }
}

function setScale(element: HTMLElement, factor: number) {
  element.style.setProperty('text-size-adjust', `${factor * 100}%`);
}

/** react-native-web drops `maxFontSizeMultiplier`, so only React still knows it. */
function limitOf(text: HTMLElement): number | undefined {
  for (const { stateNode, memoizedProps } of fibersAbove<TextProps>(text)) {
    if (stateNode instanceof Element || memoizedProps?.maxFontSizeMultiplier) {
      return memoizedProps?.maxFontSizeMultiplier ?? undefined;
    }
  }
}
