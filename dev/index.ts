import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { App } from '@/app/App';
import { createAppServices } from '@/services/appServices';
import { connectEmulators } from './backend/connectEmulators';
import { BrowserTestApi } from './BrowserTestApi';
import { createDevMediaDevices } from './media/devMediaDevices';
import { createDevReceiver } from './receiver/devReceiver';
import { TestLoginPanel } from './TestLoginPanel';

const { devices: receiverDevices, SimulatorPanel } = createDevReceiver();
const services = createAppServices({
  firebase: connectEmulators(),
  receiverDevices,
  mediaDevices: createDevMediaDevices(),
  mapboxAccessToken:
    globalThis.mapboxTokenForTest ?? (process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || undefined),
});

function SimulatorProvider({ children }: PropsWithChildren): ReactElement {
  return createElement(Fragment, null, createElement(SimulatorPanel), children);
}

const extraModules = [{ siteProviders: [SimulatorProvider] }];
registerRootComponent(() =>
  createElement(
    App,
    { services, extraModules },
    createElement(TestLoginPanel),
    createElement(BrowserTestApi),
  ),
);
