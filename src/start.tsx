import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerHandlers } from '@/headless/handlers';
import { recordError } from '@/services/errors/errorLog.service';
import type { Device } from '@/types/device.types';
import { App, BrokenApp } from './App';
import { createRuntime } from './runtime';

/** Runs at the top level of an entry, because the system can start the app with no screen. */
export function startApp(device: Device): void {
  void preventAutoHideAsync();
  try {
    const app = createRuntime(device);
    registerHandlers(app);
    registerRootComponent(() => <App app={app} />);
  } catch (error) {
    recordError({ device }, 'Starting failed', error);
    registerRootComponent(() => <BrokenApp error={error} />);
  }
}
