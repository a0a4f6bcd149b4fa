import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState, BackHandler, Keyboard, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { recordError } from '@/services/errors/errorLog.service';
import { coverOnLeaving, unlock } from '@/services/privacy/lock.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import type { AppRuntime } from '@/types/app.types';

/** Hides everything, sheets and toasts included, while the app is locked. It all stays mounted, so no form is lost. */
export function LockGate({ children }: PropsWithChildren) {
  const app = useApp();
  const isOn = useSetting('lock') === 'on';
  const isCovered = useStatus('coveredSince') !== null;

  useEffect(() => {
    app.device.lock
      .hideInSwitcher(isOn)
      .catch((error: unknown) => recordError(app, 'Hiding the app’s picture failed', error));
  }, [app, isOn]);

  useEffect(() => {
    tryToUnlock(app);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') coverOnLeaving(app);
      // The prompt itself ends in a resume, which must not ask again.
      if (state === 'active' && app.status.getState().coveredSince !== 0) tryToUnlock(app);
    });
    return () => subscription.remove();
  }, [app]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        className={cn('flex-1', isCovered && 'pointer-events-none opacity-0')}
      >
        {children}
      </View>
      {isCovered && <Locked />}
    </>
  );
}

function tryToUnlock(app: AppRuntime): void {
  unlock(app).catch((error: unknown) => recordError(app, 'Unlocking failed', error));
}

function Locked() {
  const app = useApp();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="absolute inset-0 items-center justify-center gap-4 bg-background p-8">
      <Icon icon={Lock} size={40} tone="accent" />
      <Text role="heading" variant="subtitle">
        Awhile is locked
      </Text>
      <Pressable
        role="button"
        className="min-h-12 justify-center rounded-full bg-accent px-8 active:opacity-70"
        onPress={() => tryToUnlock(app)}
      >
        <Text tone="accent-foreground" className="font-semibold">
          Unlock
        </Text>
      </Pressable>
    </View>
  );
}
