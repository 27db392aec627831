import { DateText, type DateInputProps } from '@toeboard/mobile';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import './date-input.css';

/** The browser's own input lies unseen over our text, and shows while it is being typed in. */
export function DateInput({ label, scheme, onChange, ...text }: DateInputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const { color, fontFamily, fontSize } = text.textStyle;

  return (
    <View style={styles.frame}>
      <View aria-hidden style={isFocused && styles.unseen}>
        <DateText {...text} />
      </View>
      <input
        type="date"
        className="date-input"
        aria-label={label}
        // Without a limit the year takes six digits.
        max="9999-12-31"
        value={text.value ?? ''}
        style={{
          color: String(color),
          colorScheme: scheme,
          fontFamily,
          fontSize,
          opacity: isFocused ? 1 : 0,
        }}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: 44 },
  unseen: { opacity: 0 },
});
