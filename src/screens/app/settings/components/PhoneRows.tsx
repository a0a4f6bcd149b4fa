import { SwitchRow } from '@/components/Row';
import { describeStopping } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { countAwakeReminders } from '@/services/reminders/stopped.service';
import { setSuperFastLog } from '@/services/settings/settings.service';
import { connectSleep, disconnectSleep } from '@/services/sleep/sleep.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { SettingProps } from './settingProps';

const FAST_LOG_DETAILS = {
  android: 'Log from the widget or a reminder without opening the app',
  ios: 'A widget press is kept with its time, and logged when Awhile next runs. A reminder’s button still has to open the app.',
};

export function SleepRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  const store = app.device.platform === 'ios' ? 'Health' : 'Health Connect';
  const stopping = describeStopping(useRead(countAwakeReminders));

  return (
    <SwitchRow
      icon="moon-star"
      title={title}
      detail={joinParts(
        [`Time awake, from ${store}`, stopping && `${stopping} while it is off`],
        '\n',
      )}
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

  if (!useSetting('isPro'))
    return (
      <ProRow
        feature="superFastLog"
        {...row}
        onPress={() => attempt(() => setSuperFastLog(app, true))}
      />
    );
  return (
    <SwitchRow
      {...row}
      value={isOn}
      onChange={(value) => attempt(() => setSuperFastLog(app, value))}
    />
  );
}
