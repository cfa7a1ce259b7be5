import { createContext, useContext } from 'react';

export const ContentHiddenContext = createContext(false);

/** True while the lock screen covers the app. Hidden content must not react, speak or open UI. */
export function useIsContentHidden(): boolean {
  return useContext(ContentHiddenContext);
}
