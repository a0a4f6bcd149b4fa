import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerHandlers } from '@/headless/handlers';
import { recordError } from '@/services/errors/errorLog.service';
import type { Device } from '@/types/device.types';
import type * as Screens from './App';
import { createRuntime } from './runtime';

/** Not before a screen is wanted, so that a press on a widget or an alert loads none of it. */
const loadScreens = (): typeof Screens => require('./App');

/** Runs at the top level of an entry, because the system can start the app with no screen. */
export function startApp(device: Device): void {
  void preventAutoHideAsync();
  try {
    const app = createRuntime(device);
    registerHandlers(app);
    registerRootComponent(function Root() {
      const { App } = loadScreens();
      return <App app={app} />;
    });
  } catch (error) {
    recordError({ device }, 'Starting failed', error);
    registerRootComponent(function Root() {
      const { BrokenApp } = loadScreens();
      return <BrokenApp error={error} />;
    });
  }
}
