import type { KeyboardAvoidingViewProps } from '@toeboard/mobile';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Adds no padding: the browser resizes or scrolls the viewport for its keyboard. */
export function KeyboardAvoidingView(props: KeyboardAvoidingViewProps): ReactElement {
  const { style, pointerEvents, children } = props;
  return (
    <View style={style} pointerEvents={pointerEvents}>
      {children}
    </View>
  );
}
