import type { LongPressViewProps } from '@toeboard/mobile';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Not a tab stop: the caller offers the same action through a button. */
export function LongPressView({ style, ...props }: LongPressViewProps): ReactElement {
  return <Pressable {...props} tabIndex={-1} style={[{ cursor: 'auto' }, style]} />;
}
