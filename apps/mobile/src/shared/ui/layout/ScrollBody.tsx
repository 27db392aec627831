import { use, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { makeStyles } from '../../theme';
import { LayerContext, topLayer, useOverlayStore } from '../overlays/overlay-store';
import { useRefreshControl } from './useRefreshControl';
import { ScrollIntoViewContext, useScrollIntoView } from './useScrollIntoView';
import { InitialHeightContext } from './useScrollTarget';

const SCROLL_EVENT_INTERVAL_MS = 100;
/** Later height changes come from the user's actions or live updates, and must not scroll. */
const INITIAL_LOAD_MS = 3000;

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?(): unknown;
}

/** Scrolling content with the screen's margins and a gap between its children. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactNode {
  const styles = useStyles();
  const layer = use(LayerContext);
  const overlayStore = useOverlayStore();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const scrollIntoView = useScrollIntoView(scrollView, content, viewport);
  const [mountedAt] = useState(Date.now);
  const [initialHeight, setInitialHeight] = useState(0);

  // The keyboard shrinks this view, which can move the focused input out of the viewport.
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    viewport.current.height = nativeEvent.layout.height;
    // A browser scrolls by itself. Under a sheet, the focused input belongs to that sheet.
    if (Platform.OS === 'web' || layer !== topLayer(overlayStore.getState())) return;
    // No `Keyboard.isVisible()` check: on iOS it stays false until the animation has ended.
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (focusedInput) scrollIntoView(focusedInput);
  };

  return (
    <ScrollView
      ref={scrollView}
      // Makes a page with no focusable content scrollable by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={(_width, height) => {
        if (Date.now() - mountedAt < INITIAL_LOAD_MS) setInitialHeight(height);
      }}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        <ScrollIntoViewContext value={scrollIntoView}>
          <InitialHeightContext value={initialHeight}>{children}</InitialHeightContext>
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grow: { flexGrow: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
