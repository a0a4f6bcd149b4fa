import { Banner } from '@/components/Banner';
import { useApp, useSetting } from '@/stores/useApp';

export function LockLapsedBanner() {
  const app = useApp();
  if (useSetting('lock') !== 'lapsed') return null;

  return (
    <Banner
      title="Awhile is no longer locked"
      message="Your phone has no passcode now. Set one, then lock Awhile again in Settings."
      action={{ label: 'OK', onPress: () => app.settings.setState({ lock: 'off' }) }}
    />
  );
}
