import { createLocalLocks, fetchTransport, socketTransport, type Device } from '@toeboard/mobile';
import { v4 as uuid } from 'uuid';
import { getBrowserName } from './browser-name';
import { files } from './files';
import { network } from './network';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { cache, secrets, store } from './storage';
import { createTray } from './tray';
import { preventUnload } from './unload';
import { DateInput } from './views/DateInput';
import { ImageView } from './views/ImageView';
import { KeyboardAvoidingView } from './views/KeyboardAvoidingView';
import { ListCell, sortCellsOnTab } from './views/ListCell';
import { LongPressView } from './views/LongPressView';
import { PdfView } from './views/PdfView';
import { Scanner } from './views/Scanner';
import { SceneView } from './views/SceneView';

const runWithWebLock: Device['runExclusive'] = async (name, work) =>
  navigator.locks.request(name, work);

/** Call once per page. */
export function createBrowserDevice(): Device {
  addEventListener('keydown', sortCellsOnTab, { capture: true });
  return {
    kind: 'browser',
    name: getBrowserName(navigator.userAgent),
    defaultServerUrl: location.origin,
    secrets,
    store,
    cache,
    files,
    pickers,
    sharing,
    network,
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
      ListCell,
    },
    newId: () => uuid(),
    preventUnload,
    // Browsers withhold Web Locks from a page served over plain HTTP, as in a trial on a LAN.
    runExclusive: isSecureContext ? runWithWebLock : createLocalLocks(),
  };
}
