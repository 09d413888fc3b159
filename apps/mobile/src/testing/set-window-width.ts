import { Dimensions } from 'react-native';

export const WINDOW_WIDTHS = { phone: 390, portrait: 834, landscape: 1194 };

/** Wrap the call in `act` while a screen is mounted. */
export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 834, scale: 2, fontScale: 1 } });
}
