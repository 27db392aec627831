import type { ComponentType, ReactNode } from 'react';
import { features } from './features';
import { RootNavigator } from './navigation/RootNavigator';
import { DeviceContext, type Device, type PushGateway } from './shared/device';
import { FeaturesContext } from './shared/feature';
import { DataProvider, PushGatewayContext } from './shared/providers';
import { KitProvider } from './shared/ui/KitProvider';

/** Creates the root component for `device`. A non-null `push` replaces the default PushGateway. */
export function createApp(device: Device, push: PushGateway | null = null): ComponentType {
  return function App(): ReactNode {
    return (
      <DeviceContext value={device}>
        <FeaturesContext value={features}>
          <PushGatewayContext value={push}>
            <DataProvider>
              <KitProvider>
                <RootNavigator />
              </KitProvider>
            </DataProvider>
          </PushGatewayContext>
        </FeaturesContext>
      </DeviceContext>
    );
  };
}
