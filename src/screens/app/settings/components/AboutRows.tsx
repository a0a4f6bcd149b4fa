import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Row } from '@/components/Row';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { shareErrorLog } from '@/services/errors/errorLog.service';
import { useApp } from '@/stores/useApp';
import type { SettingProps } from './settingProps';

export function PrivacyRow({ title }: SettingProps) {
  const navigation = useNavigation();
  return (
    <Row
      icon={ShieldCheck}
      title={title}
      detail="What leaves your phone"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}

export function ErrorLogRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <Row
      icon={Bug}
      title={title}
      detail="Share what went wrong, with none of your text"
      onPress={() => attempt(() => shareErrorLog(app), { failure: 'The error log wasn’t shared' })}
    />
  );
}
