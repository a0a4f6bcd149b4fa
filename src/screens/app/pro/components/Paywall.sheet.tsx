import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconChip } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { useToasts } from '@/components/overlays/useToasts';
import { Text } from '@/components/Text';
import { PRO_REASONS } from '@/lib/pro/features';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useCheckout } from '../hooks/useCheckout';
import { LegalLinks } from './LegalLinks';

const BENEFITS = [
  {
    icon: LayoutGrid,
    title: 'Room for everything',
    detail: 'Unlimited items, and lists of any length',
  },
  {
    icon: ChartColumn,
    title: 'See your patterns',
    detail: 'Stats, a map of your logs, and journeys',
  },
  { icon: Bell, title: 'More reminders', detail: 'Daily, by time awake, and in your own words' },
  { icon: 'zap', title: 'Your way', detail: 'Super Fast Log, exports and three more themes' },
];

export function PaywallSheet({ feature }: SheetParams['Paywall']) {
  const close = useCloseSheet();
  const toasts = useToasts();
  const { price, isBusy, outcome, purchase, restore } = useCheckout(() => {
    close();
    toasts.show({ title: 'Pro is on', detail: 'Thank you for supporting Awhile.' });
  });

  return (
    <Sheet title="Awhile Pro">
      {feature && (
        <Text variant="label" className="px-1">
          {PRO_REASONS[feature]}
        </Text>
      )}
      <View className="gap-3 px-1">
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} accessible className="flex-row items-center gap-3">
            <IconChip icon={icon} />
            <View className="flex-1">
              <Text variant="strong">{title}</Text>
              <Text variant="detail" tone="muted">
                {detail}
              </Text>
            </View>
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
