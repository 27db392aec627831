import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device';
import { Slot } from '../../feature';
import { makeStyles, useIsWide } from '../../theme';
import { FrameContext } from './frame';
import { Header, type HeaderProps } from './Header';
import { createHeaderStore, HeaderContext } from './InHeader';
import { ScrollBody } from './ScrollBody';

export interface ScreenFrameProps extends HeaderProps {
  children?: ReactNode;
  /** Wraps the children in a ScrollBody. Lists and QueryView scroll by themselves. */
  scroll?: boolean;
  /** Limits the width to `size.readable`, for forms. Defaults to `scroll`. */
  narrow?: boolean;
  /** Stays at the bottom, above the keyboard. In a wide window it follows a short form's fields. */
  footer?: ReactNode;
  /** The screen's action cannot be queued, so the offline banner does not promise to sync it. */
  needsConnection?: boolean;
}

export function Screen({
  children,
  scroll,
  narrow = scroll,
  footer,
  needsConnection,
  ...header
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const [headerStore] = useState(createHeaderStore);
  const bodyStyle = isWide && scroll && narrow && footer ? styles.fitContent : styles.fill;
  return (
    <HeaderContext value={headerStore}>
      <Page>
        <View style={[styles.fill, narrow && styles.narrow, isWide && styles.wide]}>
          <Header {...header} />
          <Slot name="banner" props={{ needsConnection }} />
          <View style={bodyStyle}>{scroll ? <ScrollBody>{children}</ScrollBody> : children}</View>
          {footer ? (
            <View style={[styles.footer, isWide && styles.wideFooter]}>{footer}</View>
          ) : null}
        </View>
      </Page>
    </HeaderContext>
  );
}

/** A bare page that keeps its content clear of the notch, the home bar and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const { KeyboardAvoidingView } = useDevice().views;
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = use(FrameContext).hasTabBar ? 0 : bottom;
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom };
  return (
    // The keyboard covers the home bar, so that much of its height is already allowed for.
    <KeyboardAvoidingView keyboardVerticalOffset={-paddingBottom} style={styles.page}>
      <View role="main" style={[styles.fill, safeArea]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  fitContent: { flexShrink: 1 },
  narrow: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  // Start-aligned, so that the title and Back button keep their position between screens.
  wide: { width: '100%', alignSelf: 'flex-start', paddingHorizontal: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  wideFooter: { marginHorizontal: space.lg, paddingHorizontal: 0 },
}));
