import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { countOf } from '@/lib/text/text';
import { latestTrueTime } from '@/lib/time/lived';
import { countLogsAhead } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function AheadBanner() {
  const app = useApp();
  const navigation = useNavigation();
  const count = useRead(countLogsAhead);
  if (count === 0) return null;

  const review = () =>
    navigation.navigate('Logs', {
      title: 'In the future',
      filter: { after: latestTrueTime(app.now()) },
    });

  return (
    <Banner
      title={`${countOf(count, 'log is', 'logs are')} in the future`}
      message="Your phone’s clock is wrong, or has been. Such logs don’t count yet."
      action={{ label: 'Review', onPress: review }}
    />
  );
}
