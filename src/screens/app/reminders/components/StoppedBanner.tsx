import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { PAUSES } from '@/lib/reminders/reminderText';
import { countOf } from '@/lib/text/text';
import { acknowledgeStops, listNewStops } from '@/services/reminders/stopped.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

const MAX_NAMED = 3;

export function StoppedBanner() {
  const app = useApp();
  const navigation = useNavigation();
  const stops = useRead(listNewStops);
  if (stops.length === 0) return null;

  function review() {
    acknowledgeStops(app);
    navigation.navigate('Reminders');
  }

  return (
    <Banner
      title={`${countOf(stops.length, 'reminder has', 'reminders have')} stopped`}
      message={stops
        .slice(0, MAX_NAMED)
        .map(({ name, why }) => `${name}: ${PAUSES[why]}`)
        .join('\n')}
      alternative={{ label: 'OK', onPress: () => acknowledgeStops(app) }}
      action={{ label: 'Review', onPress: review }}
    />
  );
}
