import { createContext } from 'react';

type ScreenPlacement = {
  /** The screen has its own item in the rail or tab bar, so it needs no back button. */
  isTopLevel: boolean;
  /** The tab bar below the screen already covers the bottom safe area. */
  isAboveTabBar: boolean;
};

export const ScreenPlacementContext = createContext<ScreenPlacement>({
  isTopLevel: false,
  isAboveTabBar: false,
});
