import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Gem from 'lucide-react-native/icons/gem';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { FREE_SLOTS } from '@/lib/pro/slots';
import { formatHour } from '@/lib/time/dateText';
import { LATEST_DAY_START_HOUR } from '@/lib/time/day';
import { BLOCKS } from '@/screens/app/reminders/components/BlockedBanner';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { countUsedSlots } from '@/services/pro/plan.service';
import { setDayStart } from '@/services/settings/settings.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { SettingProps } from './settingProps';

const STORES = {
  ios: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  android: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
};

export function PlanRow({ title }: SettingProps) {
  const { platform, openLink } = useApp().device;
  const store = STORES[platform];
  const openSheet = useOpenSheet();
  const used = useRead(countUsedSlots);

  if (useSetting('isPro')) {
    return (
      <Row
        icon={Gem}
        title={title}
        detail={`Pro · Manage it in ${store.name}`}
        onPress={() => openLink(store.url)}
      />
    );
  }
  return (
    <Row
      icon={Gem}
      title={title}
      detail={
        used > FREE_SLOTS
          ? `Free · Your ${used} items still log. New ones need Pro.`
          : `Free · ${used} of ${FREE_SLOTS} slots`
      }
      onPress={() => openSheet('Paywall', {})}
    />
  );
}

export function DayStartRow({ title }: SettingProps) {
  const app = useApp();
  const picker = useSheet();
  const attempt = useAttempt();
  const uses24h = useStatus('uses24h');
  const startHour = useSetting('dayStartHour');
  const nameOf = (hour: number) => (hour === 0 ? 'Midnight' : formatHour(hour, uses24h));

  return (
    <>
      <Row icon="sunrise" title={title} detail={nameOf(startHour)} onPress={picker.open} />
      <SheetModal {...picker}>
        <ChoiceSheet
          title={title}
          detail="Up late? Logs before this time count toward the day before."
          choices={Array.from({ length: LATEST_DAY_START_HOUR + 1 }, (_, hour) => ({
            value: hour,
            title: nameOf(hour),
          }))}
          chosen={startHour}
          onChoose={(hour) => attempt(() => setDayStart(app, hour))}
        />
      </SheetModal>
    </>
  );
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
