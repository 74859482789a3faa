import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { animateTo } from '../../lib/motion';

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;
const SWIPE_DISTANCE = 72;

interface ZoomableViewProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called for a horizontal swipe while not zoomed: 1 for the next item, -1 for the previous. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Zooms by pinch, double tap or `isZoomed`, and pans while zoomed. */
export function ZoomableView({ isZoomed, onZoomChange, onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(targetScale: number): void {
    const overflow = (targetScale - 1) / 2;
    scale.set(animateTo(targetScale, 'step'));
    offsetX.set(animateTo(clamp(offsetX.get(), -width * overflow, width * overflow), 'step'));
    offsetY.set(animateTo(clamp(offsetY.get(), -height * overflow, height * overflow), 'step'));
  }

  function finishPinch(): void {
    settleAtScale(scale.get());
    onZoomChange(scale.get() > 1);
  }

  function finishPan(distanceX: number): void {
    settleAtScale(scale.get());
    if (!isZoomed && scale.get() === 1 && Math.abs(distanceX) > SWIPE_DISTANCE)
      onSwipe(distanceX < 0 ? 1 : -1);
  }

  const applyZoom = useEffectEvent(() => {
    const isScaled = scale.get() > 1;
    if (isZoomed !== isScaled) settleAtScale(isZoomed ? STEP_SCALE : 1);
  });
  useEffect(() => applyZoom(), [isZoomed]);

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(finishPinch));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd((event) => scheduleOnRN(finishPan, event.translationX));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoomChange, !isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
