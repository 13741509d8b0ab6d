import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** `x` and `y` translate the photo's centre from the frame's, in dp. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** A photo that fills its parent, and zooms by pinch or double tap. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactElement {
  const frameCentre = useSharedValue({ x: 0, y: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const clampToFrame = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = frameCentre.get().x * (scale - 1);
    const maxY = frameCentre.get().y * (scale - 1);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the point under the fingers in place. */
  const scaleAroundPoint = (requestedScale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampToFrame({
      scale,
      x: (focalX - frameCentre.get().x) * (1 - ratio) + current.x * ratio,
      y: (focalY - frameCentre.get().y) * (1 - ratio) + current.y * ratio,
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleAroundPoint(zoom.get().scale * scaleChange, focalX, focalY));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToFrame({ scale, x: x + changeX, y: y + changeY }));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        zoom.set(
          withTiming({ ...scaleAroundPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y) }),
        );
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          frameCentre.set({ x: layout.width / 2, y: layout.height / 2 })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={uri}
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
