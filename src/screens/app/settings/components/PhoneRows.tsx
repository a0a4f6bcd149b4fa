import { SwitchRow } from '@/components/Row';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { setSuperFastLog } from '@/services/settings/settings.service';
import { connectSleep, disconnectSleep } from '@/services/sleep/sleep.service';
import { useApp, useSetting } from '@/stores/useApp';
import type { SettingProps } from './settingProps';

const FAST_LOG_DETAILS = {
  android: 'Log from the widget or a reminder without opening the app',
  ios: 'A widget press is kept with its time, and logged when Awhile next runs. A reminder’s button still has to open the app.',
};

export function SleepRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <SwitchRow
      icon="moon-star"
      title={title}
      detail={`Time awake, from ${app.device.platform === 'ios' ? 'Health' : 'Health Connect'}`}
      value={useSetting('healthEnabled')}
      onChange={(isOn) =>
        attempt(() => (isOn ? connectSleep(app) : disconnectSleep(app)), {
          failure: 'Sleep couldn’t be switched',
        })
      }
    />
  );
}

export function SuperFastLogRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  const isOn = useSetting('superFastLog');
  const row = { icon: 'zap', title, detail: FAST_LOG_DETAILS[app.device.platform] };

  if (!useSetting('isPro')) return <ProRow feature="superFastLog" {...row} />;
  return (
    <SwitchRow
      {...row}
      value={isOn}
      onChange={(value) => attempt(() => setSuperFastLog(app, value))}
    />
  );
}
