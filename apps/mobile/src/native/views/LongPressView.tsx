import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { LongPressViewProps } from '../../shared/device';

export function LongPressView({ onLongPress, ...viewProps }: LongPressViewProps): ReactNode {
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onLongPress());
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} collapsable={false} />
    </GestureDetector>
  );
}
