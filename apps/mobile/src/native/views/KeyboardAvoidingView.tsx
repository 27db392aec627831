import type { ReactNode } from 'react';
import { KeyboardAvoidingView as ControllerView } from 'react-native-keyboard-controller';
import type { KeyboardAvoidingViewProps } from '../../shared/device';

/** Android draws edge to edge and no longer resizes the window, so both platforms need padding. */
export function KeyboardAvoidingView(props: KeyboardAvoidingViewProps): ReactNode {
  return <ControllerView {...props} behavior="padding" />;
}
