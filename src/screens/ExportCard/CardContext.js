import {createContext, useContext} from 'react';

export const CardContext = createContext(null);

/**
 * Returns {content, size, colors, fontSizes, pixelRatio, toPoints, onReady}.
 * toPoints converts pixels of the exported image to layout units.
 */
export function useCard() {
  return useContext(CardContext);
}
