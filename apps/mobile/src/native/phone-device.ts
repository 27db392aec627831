import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import type { Device } from '../shared/device';
import {
  createLocalLocks,
  fetchTransport,
  serverReachability,
  socketTransport,
} from '../shared/device/common';
import { files } from './files';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { openStorage } from './storage';
import { deleteTemporaryFiles } from './temporary-files';
import { createTray } from './tray';
import { DateInput } from './views/DateInput';
import { ImageView } from './views/ImageView';
import { KeyboardAvoidingView } from './views/KeyboardAvoidingView';
import { LongPressView } from './views/LongPressView';
import { PdfView } from './views/PdfView';
import { Scanner } from './views/Scanner';
import { SceneView } from './views/SceneView';

/** Call once per process. */
export function createPhoneDevice(): Device {
  deleteTemporaryFiles();
  return {
    kind: 'phone',
    name: modelName ?? 'Phone',
    // From EXPO_PUBLIC_SERVER_URL, through app.config.ts. Empty when the build has no default.
    defaultServerUrl: Constants.expoConfig?.extra?.serverUrl ?? '',
    ...openStorage(),
    files,
    pickers,
    sharing,
    network: serverReachability,
    http: fetchTransport,
    openSocket: socketTransport,
    tray: createTray(),
    views: {
      PdfView,
      ImageView,
      DateInput,
      Scanner,
      KeyboardAvoidingView,
      LongPressView,
      SceneView,
    },
    newId: randomUUID,
    runExclusive: createLocalLocks(),
  };
}
