import { createContext, useContext } from 'react';
import { GUTTER, TOP_GUTTER } from '../../themes/metrics';

/** The height at the foot of a screen that the home bar or punch button covers. */
export const CoveredHeightContext = createContext(0);

/** Padding that lets scrolling content end clear of whatever covers it. */
export function useContentPadding() {
  return {
    paddingHorizontal: GUTTER,
    paddingTop: TOP_GUTTER,
    paddingBottom: GUTTER + useContext(CoveredHeightContext),
  };
}
