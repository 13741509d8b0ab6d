import { shadows } from '@plotside/core/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE_DP = 20;
const SWIPE_DISTANCE_DP = 56;
/** The card follows the finger at this fraction of its travel, up to `MAX_OFFSET_DP`. */
const DRAG_RATIO = 0.4;
const MAX_OFFSET_DP = 40;

interface SwipeableCardProps {
  /** The accessible name. */
  label: string;
  onSwipeUp(): void;
  onSwipeDown(): void;
  children: ReactNode;
}

/** A card on the bottom edge of the screen that follows a vertical swipe and springs back. */
export function SwipeableCard({
  label,
  onSwipeUp,
  onSwipeDown,
  children,
}: SwipeableCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onUpdate(({ translationY }) => {
      offset.set(clamp(translationY * DRAG_RATIO, -MAX_OFFSET_DP, MAX_OFFSET_DP));
    })
    .onEnd(({ translationY }, isCompleted) => {
      offset.set(withSpring(0));
      if (isCompleted && Math.abs(translationY) >= SWIPE_DISTANCE_DP) {
        scheduleOnRN(translationY < 0 ? onSwipeUp : onSwipeDown);
      }
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle}>
        <View
          role="region"
          aria-label={label}
          className="gap-2 rounded-t-sheet bg-card px-card pt-1.5"
          style={{ paddingBottom: insets.bottom + 10, boxShadow: shadows.floating }}
        >
          <View className="-mb-1.5 h-1 w-9 self-center rounded-full bg-outline" />
          {children}
        </View>
        <View className="absolute inset-x-0 top-full bg-card" style={{ height: MAX_OFFSET_DP }} />
      </Animated.View>
    </GestureDetector>
  );
}
