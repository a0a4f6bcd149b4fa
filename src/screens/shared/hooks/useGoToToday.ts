import { useNavigation } from '@react-navigation/native';
import { useToasts } from '@/components/overlays/useToasts';
import { tidy } from '@/lib/text/text';

/**
 * Closes every screen above the tabs and shows Today. A new tile may be out of sight, so it is
 * named.
 */
export function useGoToToday() {
  const navigation = useNavigation();
  const toasts = useToasts();

  return (newTileName?: string) => {
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    if (newTileName) toasts.show({ title: `Added ${tidy(newTileName)} to Today` });
  };
}
