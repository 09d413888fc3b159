import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationItems } from './navigation-items';

const MIN_BOTTOM_MARGIN = 16;

/** Takes part in the layout instead of overlapping, so that it never covers content. */
export function TabBar() {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="mx-4 mt-1 rounded-full border border-divider bg-surface px-2 py-0.5"
      style={{ marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <NavigationItems isHorizontal />
    </View>
  );
}
