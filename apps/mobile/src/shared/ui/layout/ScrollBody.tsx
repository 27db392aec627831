import { useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?(): unknown;
}

/** Scrolling content with the screen's margins and a gap between its children. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shrinks this view, which can leave the field being typed in below the fold.
  const revealFocusedField = (visibleHeight: number): void => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        scroller.current?.scrollTo({ y: Math.max(0, top + height + space.xxxl - visibleHeight) });
      },
    );
  };

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that has nothing else to focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      onLayout={({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height)}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grow: { flexGrow: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
