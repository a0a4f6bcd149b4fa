import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState } from '@/components/EmptyState';

export function NoTiles({ hasItems }: { hasItems: boolean }) {
  const navigation = useNavigation();

  return hasItems ? (
    <EmptyState
      icon={EyeOff}
      title="Nothing on Today"
      message="Your items are hidden or finished. Show one again, or log something new with the plus."
      action={{ label: 'Open My items', onPress: () => navigation.navigate('MyItems') }}
    />
  ) : (
    <EmptyState
      icon={Hourglass}
      title="When did you last…?"
      message="Log a coffee, a pill or a walk. It becomes a tile here, and shows how long it has been."
      action={{ label: 'Log your first thing', onPress: () => navigation.navigate('QuickLog') }}
    />
  );
}
