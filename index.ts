import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { RootApp } from '@/components/providers/RootApp';
import { createNativeDeviceServices } from '@/lib/device/native';
import { resolveApiBaseUrl } from '@/lib/device/native/api-base-url';
import { createAppRuntime } from '@/lib/session/app-runtime';
import { routeContext } from './route-context';

void preventAutoHideAsync();

const apiBaseUrl = resolveApiBaseUrl(process.env.EXPO_PUBLIC_API_URL);
const runtime = createAppRuntime(createNativeDeviceServices(apiBaseUrl), apiBaseUrl);

registerRootComponent(() => createElement(RootApp, { runtime, routeContext }));
