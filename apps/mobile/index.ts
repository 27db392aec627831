import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { pollNotifications } from './src/features/notification/services/poll-notifications';
import { registerBackgroundTask } from './src/native/background-task';
import { createPhoneDevice } from './src/native/phone-device';
import { withNativeProviders } from './src/native/with-native-providers';

const device = createPhoneDevice();

void registerBackgroundTask('poll-notifications', () => pollNotifications(device));
registerRootComponent(withNativeProviders(createApp(device)));
