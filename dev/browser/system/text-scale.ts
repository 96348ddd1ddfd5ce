import { Dimensions } from 'react-native';

/** The system's text size. Chromium honours it only while it emulates a phone. */
export function scaleText(scale: number) {
  document.documentElement.style.setProperty(
    'text-size-adjust',
    `${scale * 100}%`,
  );
  const report = () => {
    Dimensions.get('window').fontScale = scale;
  };
  Dimensions.addEventListener('change', report);
  report();
}
