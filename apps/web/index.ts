import '@expo/metro-runtime';
import { createApp } from '@toeboard/mobile';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './src/browser-device';

registerRootComponent(createApp(createBrowserDevice()));
