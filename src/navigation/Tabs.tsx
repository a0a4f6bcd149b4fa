import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenRequests } from '@/screens/app/reminders/hooks/useScreenRequests';
import { TodayScreen } from '@/screens/app/today/Today.screen';
import { ScreenBoundary } from '@/screens/shared/components/ScreenBoundary';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { useSetting } from '@/stores/useApp';
import type { TabParams } from '@/types/navigation.types';
import { screens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const insets = useSafeAreaInsets();
  const isPro = useSetting('isPro');
  const openSheet = useOpenSheet();
  useScreenRequests();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
          <ScreenBoundary>{children}</ScreenBoundary>
        </SafeAreaInsetsContext>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Timeline" getComponent={screens.Timeline} />
      <Tab.Screen name="History" getComponent={screens.History} />
      <Tab.Screen
        name="Map"
        getComponent={screens.Map}
        listeners={{ tabPress: () => !isPro && openSheet('Paywall', { feature: 'map' }) }}
      />
    </Tab.Navigator>
  );
}
