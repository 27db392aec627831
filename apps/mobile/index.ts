import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { createPhoneDevice } from './src/native/phone-device';
import { withNativeProviders } from './src/native/with-native-providers';

registerRootComponent(withNativeProviders(createApp(createPhoneDevice())));
