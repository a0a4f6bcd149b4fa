import { THEMES } from '@/lib/settings/themes';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { Preferences } from '@/types/settings.types';

export function chooseTheme(app: AppRuntime, theme: Preferences['theme']): void {
  if (theme !== 'system' && THEMES[theme].isPro) requirePro(app, 'themes');
  app.settings.setState({ theme });
}

export function setDayStart(app: AppRuntime, dayStartHour: number): void {
  app.settings.setState({ dayStartHour });
}

export function setSuperFastLog(app: AppRuntime, superFastLog: boolean): void {
  requirePro(app, 'superFastLog');
  app.settings.setState({ superFastLog });
}

export function finishOnboarding(app: AppRuntime): void {
  app.settings.setState({ onboarded: true });
}
