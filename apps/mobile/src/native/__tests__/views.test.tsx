import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { renderElement } from '../../../test/render-element';
import { DateInput } from '../views/DateInput';
import { PdfView } from '../views/PdfView';
import { Scanner } from '../views/Scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => undefined } }));
// On Android the library looks up these native modules when it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

describe('DateInput', () => {
  /** Opens the platform's picker and confirms it, after selecting `date` if one is given. */
  async function confirmPicker(value: string | null, date?: Date) {
    const onChange = jest.fn();
    const style = { textStyle: {}, placeholderColor: 'grey', scheme: 'dark' } as const;
    await renderElement(<DateInput {...style} label="Expiry" value={value} onChange={onChange} />);
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => {
      dialog.onValueChange?.({} as never, date ?? dialog.value);
    });
    fireEvent.press(screen.getByRole('button', { name: 'Expiry' }));
    if (Platform.OS === 'ios') {
      if (date) act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }
    return onChange.mock.lastCall?.[0];
  }

  it.each([0, 23])('returns the local calendar date of a selection at hour %d', async (hour) => {
    expect(await confirmPicker(null, new Date(2027, 0, 17, hour, 30))).toBe('2027-01-17');
  });

  it('returns the same date when the selection is unchanged', async () => {
    expect(await confirmPicker('2027-03-14')).toBe('2027-03-14');
  });

  it('preselects today in an empty field', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 9));
    expect(await confirmPicker(null)).toBe('2027-01-08');
  });
});

describe('PdfView', () => {
  /** Emits `message` from the native view, through the library's own event parser. */
  async function emitNativeEvent(message: string) {
    const handlers = { onPage: jest.fn(), onError: jest.fn() };
    await renderElement(<PdfView {...handlers} uri="file:///documents/key" zoom={1} />);
    const nativeView = screen.UNSAFE_getByType(Pdf).findByProps({ path: '/documents/key' });
    nativeView.props.onChange({ nativeEvent: { message } });
    return handlers;
  }

  it.each([
    ['loadComplete|6|595|842', 1],
    ['pageChanged|3|6', 3],
  ])('reports the page after %s', async (message, pageNumber) => {
    const { onPage } = await emitNativeEvent(message);
    expect(onPage).toHaveBeenCalledWith(pageNumber, 6);
  });

  it('reports a password-protected file as an error', async () => {
    const { onError } = await emitNativeEvent('error|Password required or incorrect password.');
    expect(onError).toHaveBeenCalled();
  });
});

describe('Scanner', () => {
  async function renderScanner(permission: { granted: boolean } | null) {
    jest.mocked(useCameraPermissions).mockReturnValue([permission] as never);
    const handlers = { onCode: jest.fn(), onDenied: jest.fn() };
    await renderElement(<Scanner {...handlers} />);
    return handlers;
  }

  it('reports a scanned code', async () => {
    const { onCode } = await renderScanner({ granted: true });
    fireEvent(screen.getByLabelText('Camera view'), 'barcodeScanned', { data: 'card' });
    expect(onCode).toHaveBeenCalledWith('card');
  });

  it('reports a refused permission', async () => {
    expect((await renderScanner({ granted: false })).onDenied).toHaveBeenCalledTimes(1);
  });

  it('reports no denial while the permission prompt is open', async () => {
    expect((await renderScanner(null)).onDenied).not.toHaveBeenCalled();
  });
});
