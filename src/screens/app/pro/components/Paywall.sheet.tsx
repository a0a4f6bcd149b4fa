import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { useToasts } from '@/components/overlays/useToasts';
import { Text } from '@/components/Text';
import { PRO_FEATURES } from '@/lib/pro/features';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useCheckout } from '../hooks/useCheckout';
import { LegalLinks } from './LegalLinks';

export function PaywallSheet({ feature }: SheetParams['Paywall']) {
  const close = useCloseSheet();
  const toasts = useToasts();
  const { price, isBusy, outcome, purchase, restore } = useCheckout(() => {
    close();
    toasts.show({ title: 'Pro is on', detail: 'Thank you for supporting Awhile.' });
  });

  return (
    <Sheet
      title="Awhile Pro"
      detail={feature ? PRO_FEATURES[feature].reason : 'Room for everything, and just as private.'}
    >
      <View className="gap-2 rounded-3xl border border-accent/30 bg-accent/5 p-4">
        {Object.entries(PRO_FEATURES).map(([name, { benefit }]) => (
          <View key={name} className="flex-row items-center gap-2.5">
            <Icon icon={Check} size={16} tone="accent" strokeWidth={3} />
            <Text variant={name === feature ? 'strong' : 'detail'} className="flex-1">
              {benefit}
            </Text>
          </View>
        ))}
      </View>
      {outcome !== undefined && (
        <Text role="alert" aria-live="polite" tone="warning" className="text-center">
          {outcome}
        </Text>
      )}
      <View className="gap-2">
        <Button
          label={price ? `Get Pro for ${price} a year` : 'Get Pro'}
          isDisabled={isBusy}
          onPress={purchase}
        />
        <Button
          variant="secondary"
          label="Restore purchase"
          isDisabled={isBusy}
          onPress={restore}
        />
      </View>
      <View>
        <Text variant="caption" tone="muted" className="text-center">
          Renews each year until you cancel it in the store. If Pro ends, nothing is deleted.
        </Text>
        <LegalLinks />
      </View>
    </Sheet>
  );
}
