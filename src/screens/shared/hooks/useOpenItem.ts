import { useNavigation } from '@react-navigation/native';
import { useSheets } from '@/components/overlays/sheets';
import type { Item } from '@/types/item.types';

/** Opens the screen that an item of this kind has, closing any sheet in the way. */
export function useOpenItem() {
  const navigation = useNavigation();
  const sheets = useSheets();

  return ({ id, kind }: Item) => {
    sheets.closeAll();
    if (kind === 'book') navigation.navigate('BookDetail', { itemId: id });
    else if (kind === 'routine') navigation.navigate('Routine', { routineId: id });
    else navigation.navigate('ItemDetail', { itemId: id }, { pop: true });
  };
}
