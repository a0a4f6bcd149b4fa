import type { PropsWithChildren } from 'react';
import { Tint } from '@/components/Tint';
import { findGroup } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function ItemTint({ item, children }: PropsWithChildren<{ item: Item }>) {
  return <Tint color={useRead(findGroup, item.groupId)?.color}>{children}</Tint>;
}
