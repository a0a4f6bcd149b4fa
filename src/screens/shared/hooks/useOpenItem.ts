import { useNavigation } from '@react-navigation/native';
import { useCloseSheets } from '@/components/overlays/overlayStore';
import type { Item } from '@/types/item.types';

/** Opens the screen that an item of this kind has, closing any sheet in the way. */
export function useOpenItem() {
  const navigation = useNavigation();
  const closeSheets = useCloseSheets();

  return async ({ id, kind }: Item) => {
    if (!(await closeSheets())) return;
    if (kind === 'book') navigation.navigate('BookDetail', { itemId: id });
    else if (kind === 'routine') navigation.navigate('Routine', { routineId: id });
    else navigation.navigate('ItemDetail', { itemId: id }, { pop: true });
  };
}
