import type { AppRuntime } from '@/types/app.types';
import { handleAlertButtons } from './alertButtons';

/** Listens for everything that can reach the app without a screen. */
export function registerHandlers(app: AppRuntime): void {
  handleAlertButtons(app);
}
