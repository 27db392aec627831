import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDevice } from '../../device';
import { makeStyles, useIsWide, useTheme } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { OfflineNotice } from '../basics/OfflineNotice';
import { Text } from '../basics/Text';
import { ScrollBody } from '../layout/ScrollBody';
import {
  isAnyClosing,
  LayerContext,
  ROOT_LAYER,
  SheetOpeningContext,
  useOverlayStore,
} from './overlay-store';
import { OverlayOutlet } from './OverlayOutlet';
import { ReducedMotionContext } from './reduced-motion';

const DURATIONS = { openMs: 200, closeMs: 140 };
// react-native-animatable replaces a duration of 0 with its default of 1000 ms.
const REDUCED_DURATIONS = { openMs: 1, closeMs: 1 };

export interface SheetControl {
  visible: boolean;
  onClose(): void;
  /** Called once the sheet has left the screen. */
  onHidden?(): void;
}

export interface SheetProps extends SheetControl {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** The action in `footer` cannot be queued, so a warning precedes it while offline. */
  needsConnection?: boolean;
  /** Takes a fixed, tall height and leaves scrolling to a list inside. */
  tall?: boolean;
  /** Fills the window, and leaves scrolling to the content. */
  fullScreen?: boolean;
  /** Header buttons, rendered before Close. */
  actions?: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog in a wide window. */
export function Sheet(props: SheetProps): ReactNode {
  const mayOpen = useStore(useOverlayStore(), (state) => props.visible && !isAnyClosing(state));
  const [isMounted, setIsMounted] = useState(false);
  if (mayOpen && !isMounted) setIsMounted(true);
  return isMounted && <MountedSheet {...props} unmount={() => setIsMounted(false)} />;
}

/** Registers the sheet in the overlay stack while it is mounted. */
function useLayer({ visible, onHidden }: SheetControl): string {
  const store = useOverlayStore();
  const id = useId();
  useLayoutEffect(() => {
    store.setState(({ sheets }) => ({ sheets: [...sheets, { id, isClosing: !visible }] }));
    return () =>
      store.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
  }, [store, id, visible]);

  const reportHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => () => reportHidden(), []);
  return id;
}

/**
 * Android dismisses a modal with no event when its screen is covered, as after a notification tap.
 * If it stayed the top layer, later dialogs and toasts would render inside it, unseen.
 */
function useCloseOnBlur({ onClose }: SheetControl): void {
  const navigation = use(NavigationContext);
  // A nested sheet unmounts with its parent.
  const isNested = use(LayerContext) !== ROOT_LAYER;
  useEffect(() => {
    if (Platform.OS !== 'android' || isNested) return;
    return navigation?.addListener('blur', () => onClose());
  }, [navigation, isNested, onClose]);
}

function MountedSheet(props: SheetProps & { unmount(): void }): ReactNode {
  const {
    visible,
    onClose,
    unmount,
    title,
    subtitle,
    actions,
    children,
    footer,
    needsConnection,
    tall,
    fullScreen,
  } = props;
  const styles = useStyles();
  const { space } = useTheme();
  const isWide = useIsWide();
  const { KeyboardAvoidingView } = useDevice().views;
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const layer = useLayer(props);
  useCloseOnBlur(props);
  const [isOpening, setIsOpening] = useState(true);
  const isCovered = useStore(useOverlayStore(), ({ sheets }) =>
    sheets.slice(0, -1).some(({ id }) => id === layer),
  );
  const { openMs, closeMs } = use(ReducedMotionContext) ? REDUCED_DURATIONS : DURATIONS;
  const isBottomSheet = !isWide && !fullScreen;
  const hasFixedHeight = tall || fullScreen;

  return (
    <Modal
      aria-label={title}
      // react-native-web removes the dialog role from a covered modal but leaves it readable.
      aria-hidden={Platform.OS === 'web' && isCovered}
      isVisible={visible}
      onBackButtonPress={onClose}
      onShow={() => setIsOpening(false)}
      onModalHide={unmount}
      animationIn={isBottomSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isBottomSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={openMs}
      animationOutTiming={closeMs}
      backdropTransitionInTiming={openMs}
      backdropTransitionOutTiming={closeMs}
      backdropOpacity={1}
      // The library's own backdrop is a nameless stop for the Tab key.
      customBackdrop={
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={styles.fill}
      >
        <View
          style={
            fullScreen
              ? styles.fill
              : [styles.container, isWide && styles.centred, { paddingTop: top + space.xl }]
          }
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              fullScreen
                ? [styles.fullScreen, { paddingTop: top, paddingLeft: left, paddingRight: right }]
                : [styles.sheet, isWide && styles.dialog, tall && styles.tall],
              { paddingBottom: bottom },
            ]}
          >
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="muted" numberOfLines={3}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {actions}
              <IconButton icon="x" label="Close" onPress={onClose} />
            </View>
            <LayerContext value={layer}>
              <SheetOpeningContext value={isOpening}>
                {hasFixedHeight && <View style={styles.fill}>{children}</View>}
                {!hasFixedHeight && children ? <ScrollBody>{children}</ScrollBody> : null}
              </SheetOpeningContext>
            </LayerContext>
            {footer ? (
              <View style={styles.footer}>
                {needsConnection && <OfflineNotice />}
                {footer}
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <LayerContext value={layer}>
        <OverlayOutlet layer={layer} />
      </LayerContext>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    maxWidth: size.readable,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  dialog: { maxWidth: size.dialog, borderRadius: radius.xl, borderBottomWidth: 1 },
  fullScreen: { flex: 1, backgroundColor: colors.page },
  tall: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
  },
  footer: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
