import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Sheet } from '../overlays/Sheet';
import { useDialog } from '../overlays/useDialog';

const MAX_LINE_COUNT = 2;
const MAX_FONT_SCALE = 1.5;
const ICON_SIZE = 16;

interface HeaderTitleProps {
  title: string;
  variant: 'title' | 'heading' | 'subheading';
}

/** A screen's title. When it is truncated, a tap shows all of it in a sheet. */
export function HeaderTitle({ title, variant }: HeaderTitleProps): ReactNode {
  const styles = useStyles();
  const openDialog = useDialog();
  const { fontScale } = useWindowDimensions();
  const lineHeight = useTheme().type[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const [isTruncated, setIsTruncated] = useState(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const lineCount = Math.round(nativeEvent.layout.height / lineHeight);
    if (lineCount > MAX_LINE_COUNT) setIsTruncated(true);
  }

  function showFullTitle(): void {
    void openDialog((sheet) => (
      <Sheet {...sheet} title="Full name">
        <Text selectable>{title}</Text>
      </Sheet>
    ));
  }

  return (
    <View style={isTruncated && styles.truncated}>
      <Text
        role="heading"
        aria-level={1}
        variant={variant}
        // Text does not report truncation, so one extra line is allowed until the title uses it.
        numberOfLines={isTruncated ? MAX_LINE_COUNT : MAX_LINE_COUNT + 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onLayout={handleLayout}
      >
        {title}
      </Text>
      {isTruncated && (
        <Tappable aria-label="Show the full name" style={styles.button} onPress={showFullTitle}>
          <Icon name="chevron-down" size={ICON_SIZE} color="muted" />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  truncated: { minHeight: size.tap, paddingRight: ICON_SIZE },
  button: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
}));
