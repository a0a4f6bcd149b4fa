import { useNavigation } from '@react-navigation/native';

/** Closes every screen above the tabs, and shows Today. */
export function useGoToToday() {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
}
