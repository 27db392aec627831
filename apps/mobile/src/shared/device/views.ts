import type { CalendarDate } from '@toeboard/contracts';
import type { ComponentType } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A local file, from `files.getUri`. */
  uri: string;
  /** 1 fits the page's width. */
  zoom: number;
  style?: StyleProp<ViewStyle>;
  onPage(page: number, pageCount: number): void;
  /** Reports a pinch, where the view handles that itself. */
  onZoom?(zoom: number): void;
  onError(): void;
}

/** The bare control. The kit's DateField draws the label, outline and error around it. */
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
  onCode(code: string): void;
  onDenied(): void;
}

export interface DeviceViews {
  PdfView: ComponentType<PdfViewProps>;
  DateInput: ComponentType<DateInputProps>;
  Scanner: ComponentType<ScannerProps>;
}
