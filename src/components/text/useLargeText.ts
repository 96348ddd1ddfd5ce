import { useWindowDimensions } from 'react-native';

/** The phone's text is so large that decoration should leave its room to the words. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.5;
}
