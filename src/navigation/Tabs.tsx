import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryScreen } from '@/screens/app/history/History.screen';
import { useScreenRequests } from '@/screens/app/reminders/hooks/useScreenRequests';
import { TimelineScreen } from '@/screens/app/timeline/Timeline.screen';
import { TodayScreen } from '@/screens/app/today/Today.screen';
import type { TabParams } from '@/types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const insets = useSafeAreaInsets();
  useScreenRequests();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
