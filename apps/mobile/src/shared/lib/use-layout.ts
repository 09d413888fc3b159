import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
const TWO_PANE_MIN_WIDTH = 1024;

export function useLayout() {
  const { width } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  return { isTablet, isWide: width >= TWO_PANE_MIN_WIDTH, gutter: isTablet ? 24 : 20 };
}
