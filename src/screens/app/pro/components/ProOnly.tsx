import type { PropsWithChildren } from 'react';
import { EmptyState } from '@/components/EmptyState';
import type { IconSource } from '@/components/Icon';
import { PRO_REASONS, type ProFeature } from '@/lib/pro/features';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { useSetting } from '@/stores/useApp';

interface ProOnlyProps extends PropsWithChildren {
  feature: ProFeature;
  icon: IconSource;
}

/** A Pro screen's content. On the free plan it is locked, also when Pro ends while it is open. */
export function ProOnly({ feature, icon, children }: ProOnlyProps) {
  const openSheet = useOpenSheet();
  if (useSetting('isPro')) return children;

  return (
    <EmptyState
      icon={icon}
      title="Comes with Pro"
      message={`${PRO_REASONS[feature]} Everything you have logged is kept.`}
      action={{ label: 'See what Pro adds', onPress: () => openSheet('Paywall', { feature }) }}
    />
  );
}
