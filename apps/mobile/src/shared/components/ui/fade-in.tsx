import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 150;

/** A layer over its parent that fades in when it mounts. Reduced motion skips the fade. */
export function FadeIn({ children }: PropsWithChildren) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

  return (
    <Animated.View testID="fade-in" style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}
