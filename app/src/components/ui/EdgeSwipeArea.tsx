import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { GUTTER } from '../../constants/layout';
import type { RootParams } from '../../constants/routes';

const ACTIVATION_DISTANCE = 12;
const MIN_DISTANCE = 56;
const MIN_VELOCITY = 500;

/** While mounted, takes the swipe from the left edge away from the navigator, which would close the screen. */
export function EdgeSwipeArea({ onSwipe }: { onSwipe: () => void }): ReactElement {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  const swipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_DISTANCE)
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && (translationX > MIN_DISTANCE || velocityX > MIN_VELOCITY)) onSwipe();
    });

  return (
    <GestureDetector gesture={swipe}>
      <View aria-hidden collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: GUTTER },
});
