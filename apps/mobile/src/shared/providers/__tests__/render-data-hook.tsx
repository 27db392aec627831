import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { advanceTime, type MemoryDevice } from '../../../../test';
import type { Note } from '../../../../test/notes';
import { defineFullList } from '../../api';
import { DeviceContext } from '../../device';
import { FeaturesContext, type Feature } from '../../feature';
import { useSession } from '../../session';
import { DataProvider } from '../DataProvider';

export const noteList = defineFullList<Note>('comment', '/notes');

const features: Feature[] = [{ prefetch: ({ prefetchRead }) => prefetchRead(noteList) }];

function SessionGate({ children }: { children: ReactNode }) {
  return useSession().status === 'loading' ? null : children;
}

/** Cold-starts the data layer on `device` with no screens. `noteList` is prefetched. */
export async function renderDataHook<Result>(device: MemoryDevice, useHook: () => Result) {
  const view = renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DeviceContext value={device}>
        <FeaturesContext value={features}>
          <DataProvider>
            <SessionGate>{children}</SessionGate>
          </DataProvider>
        </FeaturesContext>
      </DeviceContext>
    ),
  });
  await advanceTime();
  return view;
}

/** Every key and value on the disk of `device`, as one string. */
export function dumpDisk({ disk }: MemoryDevice) {
  return JSON.stringify([...disk.secrets, ...disk.store, ...disk.cache, ...disk.files]);
}
