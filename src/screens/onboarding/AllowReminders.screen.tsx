import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { BarePage } from '@/layouts/Bare.layout';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { finishOnboarding } from '@/services/settings/settings.service';
import { useApp } from '@/stores/useApp';

export function AllowRemindersScreen() {
  const app = useApp();
  const attempt = useAttempt();
  const finish = () => attempt(() => finishOnboarding(app));

  async function allow() {
    await attempt(() => app.device.scheduler.requestPermission(), {
      failure: 'Your phone couldn’t be asked',
    });
    await finish();
  }

  return (
    <BarePage
      footer={
        <ToastFloor className="gap-2 pt-4">
          <Button label="Allow reminders" onPress={allow} />
          <Button variant="secondary" label="Not now" onPress={finish} />
        </ToastFloor>
      }
    >
      <EmptyState
        icon={BellRing}
        title="A nudge when it’s been a while"
        message="Awhile can remind you some hours after your last dose, or when nothing has been logged for too long. You only get the reminders that you set."
      />
    </BarePage>
  );
}
