import { use, useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useIsSmallPhone, useIsWide } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { FrameContext } from './frame';
import { HeaderTitle } from './HeaderTitle';
import { HeaderOutlet } from './InHeader';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Sits above the title. */
  eyebrow?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, eyebrow, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isSmallPhone = useIsSmallPhone();
  const { width } = useWindowDimensions();
  const { goBack, setTitle } = use(FrameContext);
  useEffect(() => setTitle?.(title), [setTitle, title]);
  const compactVariant = isSmallPhone ? 'subheading' : 'heading';

  return (
    <View style={[styles.header, isSmallPhone && styles.smallPhone, isWide && styles.wide]}>
      {goBack && <IconButton icon="chevron-left" label="Back" onPress={goBack} />}
      <View style={styles.titles}>
        {eyebrow}
        <HeaderTitle
          // The key repeats the measurement when the text or the available width changes.
          key={`${title}/${width}`}
          title={title}
          variant={goBack && !isWide ? compactVariant : 'title'}
        />
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      <HeaderOutlet />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  smallPhone: { gap: 6 },
  wide: { paddingTop: 20 },
  titles: { flex: 1, minHeight: size.tap, justifyContent: 'center' },
}));
