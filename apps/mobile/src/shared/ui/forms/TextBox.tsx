import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { SheetOpeningContext } from '../overlays/overlay-store';
import { useInputFrame } from './Labelled';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYPADS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  search: { ...VERBATIM, enterKeyHint: 'search', role: 'searchbox' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  integer: { inputMode: 'numeric' },
  // The decimal pad of iOS has no minus sign.
  number: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} as const satisfies Record<string, TextInputProps>;

export interface TextBoxProps extends TextInputProps {
  label: string;
  kind?: keyof typeof KEYPADS;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bare text input. Its label is spoken, not drawn. */
export function TextBox({
  label,
  kind = 'text',
  icon,
  invalid,
  trailing,
  style,
  autoFocus,
  ref,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Until a sheet is presented, the sheet below it traps focus, and its opener is not yet recorded.
  const isSheetOpening = use(SheetOpeningContext);
  const [isFocusDeferred] = useState(autoFocus && isSheetOpening);
  useEffect(() => {
    if (isFocusDeferred && !isSheetOpening) inputRef.current?.focus();
  }, [isFocusDeferred, isSheetOpening]);

  return (
    <View style={useInputFrame({ invalid, focused })}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <TextInput
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDeferred}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        {...KEYPADS[kind]}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          kind === 'code' && styles.code,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, size, space, type }) => ({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    padding: 0,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  code: {
    fontFamily: fonts.mono,
    fontSize: 24,
    letterSpacing: space.sm,
    minHeight: size.addButton,
  },
}));
