import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { SwitchRow } from '@/components/Row';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { setHidesNames, setLock } from '@/services/privacy/lock.service';
import { useApp, useSetting } from '@/stores/useApp';
import type { SettingProps } from './settingProps';

const LOCK_DETAILS = {
  android: 'With your fingerprint, face or passcode. It also blocks screenshots.',
  ios: 'With Face ID, Touch ID or your passcode',
};

export function LockRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <SwitchRow
      icon={Lock}
      title={title}
      detail={LOCK_DETAILS[app.device.platform]}
      value={useSetting('lock') === 'on'}
      onChange={(isOn) => attempt(() => setLock(app, isOn))}
    />
  );
}

export function HideNamesRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <SwitchRow
      icon={EyeOff}
      title={title}
      detail="Alerts and widgets don’t say what they are about"
      value={useSetting('hidesNames')}
      onChange={(isOn) => attempt(() => setHidesNames(app, isOn))}
    />
  );
}
