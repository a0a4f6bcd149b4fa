import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Gem from 'lucide-react-native/icons/gem';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { useSheets } from '@/components/overlays/sheets';
import { Row } from '@/components/Row';
import { FREE_SLOTS } from '@/lib/pro/slots';
import { formatHour } from '@/lib/time/dateText';
import { LATEST_DAY_START_HOUR } from '@/lib/time/day';
import { usePaywall } from '@/screens/app/pro/hooks/usePaywall';
import { BLOCKS } from '@/screens/app/reminders/components/BlockedBanner';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { countUsedSlots } from '@/services/pro/plan.service';
import { setDayStart } from '@/services/settings/settings.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { SettingProps } from '../settingsList';

export function PlanRow({ title }: SettingProps) {
  const store = useApp().device.platform === 'ios' ? 'the App Store' : 'Google Play';
  const openPaywall = usePaywall();
  const used = useRead(countUsedSlots);

  if (useSetting('isPro')) {
    return <Row icon={Gem} title={title} detail={`Pro · Manage it in ${store}`} />;
  }
  return (
    <Row
      icon={Gem}
      title={title}
      detail={`Free · ${used} of ${FREE_SLOTS} slots`}
      onPress={openPaywall}
    />
  );
}

export function DayStartRow({ title }: SettingProps) {
  const app = useApp();
  const sheets = useSheets();
  const attempt = useAttempt();
  const uses24h = useStatus('uses24h');
  const startHour = useSetting('dayStartHour');
  const nameOf = (hour: number) => (hour === 0 ? 'Midnight' : formatHour(hour, uses24h));

  const choose = () =>
    sheets.open(
      <ChoiceSheet
        title={title}
        detail="Up late? Logs before this time count toward the day before."
        choices={Array.from({ length: LATEST_DAY_START_HOUR + 1 }, (_, hour) => ({
          value: hour,
          title: nameOf(hour),
        }))}
        chosen={startHour}
        onChoose={(hour) => attempt(() => setDayStart(app, hour))}
      />,
    );

  return <Row icon="sunrise" title={title} detail={nameOf(startHour)} onPress={choose} />;
}

export function NotificationsRow({ title }: SettingProps) {
  const navigation = useNavigation();
  const block = useStatus('reminderBlock');
  return (
    <Row
      icon={Bell}
      title={title}
      detail={block ? BLOCKS[block].title : 'Allowed'}
      detailTone={block ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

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
