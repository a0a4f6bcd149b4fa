import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { Card } from '@/components/Card';
import { useStatus } from '@/stores/useApp';
import { TransferProgress } from './TransferProgress';

/** Covers the app during a restore or an import, when nothing else may be saved. */
export function TransferCover({ children }: PropsWithChildren) {
  const transfer = useStatus('transfer');
  const isCovered = transfer?.kind === 'restore' || transfer?.kind === 'import';

  useEffect(() => {
    if (!isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <View className="absolute inset-0 justify-center bg-background p-4">
          <Card
            title={transfer.kind === 'restore' ? 'Restoring a backup' : 'Importing'}
            detail="Keep Awhile open until it is done."
          >
            <TransferProgress {...transfer} />
          </Card>
        </View>
      )}
    </>
  );
}
