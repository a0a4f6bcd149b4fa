import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { describeItem } from '@/lib/items/itemText';
import { useClock } from '@/stores/useClock';
import type { ItemActivity } from '@/types/item.types';

interface ItemRowProps {
  activity: ItemActivity;
  trailing?: ReactNode;
  aside?: ReactNode;
  onPress: () => void;
}

export function ItemRow({ activity, ...row }: ItemRowProps) {
  const detail = useClock((now) => describeItem(activity, now));
  return <Row chip={activity.item.icon} title={activity.item.name} detail={detail} {...row} />;
}
