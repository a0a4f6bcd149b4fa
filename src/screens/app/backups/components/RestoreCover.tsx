import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { Card } from '@/components/Card';
import { useStatus } from '@/stores/useApp';
import { TransferProgress } from './TransferProgress';

/** Covers the app during a restore, since anything saved meanwhile would be replaced. */
export function RestoreCover({ children }: PropsWithChildren) {
  const transfer = useStatus('transfer');
  const isRestoring = transfer?.kind === 'restore';

  useEffect(() => {
    if (!isRestoring) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isRestoring]);

  return (
    <>
      <View aria-hidden={isRestoring} collapsable={false} className="flex-1">
        {children}
      </View>
      {isRestoring && (
        <View className="absolute inset-0 justify-center bg-background p-4">
          <Card title="Restoring a backup" detail="Keep Awhile open until it is done.">
            <TransferProgress {...transfer} />
          </Card>
        </View>
      )}
    </>
  );
}
