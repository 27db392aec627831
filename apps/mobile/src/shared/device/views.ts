import type { CalendarDate } from '@toeboard/contracts';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, TextStyle, View, ViewProps, ViewStyle } from 'react-native';

/** Fits a PDF page's width, or a whole image. */
export const MIN_ZOOM: number = 1;
export const MAX_ZOOM: number = 5;

export interface PdfViewProps {
  /** A local URI, from `files.getUri` or a picker. */
  uri: string;
  zoom: number;
  style?: StyleProp<ViewStyle>;
  onPage(pageNumber: number, pageCount: number): void;
  onError(): void;
}

/** A zoomable image that fills its parent. */
export interface ImageViewProps {
  /** A local URI, from `files.getUri` or a picker. */
  uri: string;
  label: string;
  zoom: number;
  /** Reports the zoom that a gesture ended on. */
  onZoom(zoom: number): void;
  onError(): void;
}

/** The bare control. The kit's DateField renders the label, outline and error around it. */
export interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  textStyle: TextStyle;
  placeholderColor: string;
  scheme: 'light' | 'dark';
  onChange(value: CalendarDate | null): void;
}

export interface ScannerProps {
  style?: StyleProp<ViewStyle>;
  /** Called repeatedly while a QR code is in view. */
  onCode(code: string): void;
  onDenied(): void;
}

/** Pads its bottom edge by the height that the keyboard covers. */
export interface KeyboardAvoidingViewProps {
  keyboardVerticalOffset: number;
  pointerEvents?: 'box-none';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Detects a long press. Pressable children still receive their taps. */
export interface LongPressViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onLongPress(): void;
}

/** Wraps each screen and tab. */
export interface SceneViewProps {
  /** False while another screen covers it, or another tab is selected. */
  isActive: boolean;
  children: ReactNode;
}

/** The props of FlashList's `CellRendererComponent`. */
export interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

export interface DeviceViews {
  PdfView: ComponentType<PdfViewProps>;
  ImageView: ComponentType<ImageViewProps>;
  DateInput: ComponentType<DateInputProps>;
  Scanner: ComponentType<ScannerProps>;
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  LongPressView: ComponentType<LongPressViewProps>;
  SceneView: ComponentType<SceneViewProps>;
  /** Defaults to `View`. */
  ListCell?: ComponentType<ListCellProps>;
}
