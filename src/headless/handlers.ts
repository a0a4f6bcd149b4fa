import { catchUp } from '@/services/lifecycle/lifecycle.service';
import type { AppRuntime } from '@/types/app.types';
import { handleAlertButtons } from './alertButtons';
import { handleWidgetTaps } from './widgetTaps';

/** Listens for everything that can reach the app without a screen. */
export function registerHandlers(app: AppRuntime): void {
  handleAlertButtons(app);
  handleWidgetTaps(app);
  app.device.onBackgroundRun(() => catchUp(app));
}
