import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { RecoveryScreen } from '@/screens/app/backups/Recovery.screen';
import { BookDetailScreen } from '@/screens/app/books/BookDetail.screen';
import { BooksScreen } from '@/screens/app/books/Books.screen';
import { NewBookScreen } from '@/screens/app/books/NewBook.screen';
import { GroupScreen } from '@/screens/app/groups/Group.screen';
import { ImportScreen } from '@/screens/app/imports/Import.screen';
import { ItemDetailScreen } from '@/screens/app/items/ItemDetail.screen';
import { MyItemsScreen } from '@/screens/app/items/MyItems.screen';
import { NewItemScreen } from '@/screens/app/items/NewItem.screen';
import { JourneyScreen } from '@/screens/app/journeys/Journey.screen';
import { JourneyEntryScreen } from '@/screens/app/journeys/JourneyEntry.screen';
import { JourneysScreen } from '@/screens/app/journeys/Journeys.screen';
import { LogEditorScreen } from '@/screens/app/logs/LogEditor.screen';
import { MenuScreen } from '@/screens/app/menu/Menu.screen';
import { PhotoScreen } from '@/screens/app/photos/Photo.screen';
import { PlacesScreen } from '@/screens/app/places/Places.screen';
import { QuickLogScreen } from '@/screens/app/quickLog/QuickLog.screen';
import { RemindersScreen } from '@/screens/app/reminders/Reminders.screen';
import { RoutineScreen } from '@/screens/app/routines/Routine.screen';
import { RoutineBuilderScreen } from '@/screens/app/routines/RoutineBuilder.screen';
import { PrivacyScreen } from '@/screens/app/settings/Privacy.screen';
import { SettingsScreen } from '@/screens/app/settings/Settings.screen';
import { StatsScreen } from '@/screens/app/stats/Stats.screen';
import { LogsScreen } from '@/screens/app/timeline/Logs.screen';
import { AllowRemindersScreen } from '@/screens/onboarding/AllowReminders.screen';
import { PickLookScreen } from '@/screens/onboarding/PickLook.screen';
import { ScreenBoundary } from '@/screens/shared/components/ScreenBoundary';
import { useSetting, useStatus } from '@/stores/useApp';
import type { StackParams } from '@/types/navigation.types';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/**
 * For screens with a form. Another subject then opens above the form and does not replace it, and
 * navigating with `pop` returns to a form that is already open, so no record has two.
 */
const bySubject = ({ params }: { params: object }) => JSON.stringify(params);

export function RootStack({ statusBarStyle }: { statusBarStyle: 'light' | 'dark' }) {
  const isOnboarded = useSetting('onboarded');
  const needsRecovery = useNeedsRecovery();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, statusBarStyle }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {needsRecovery && <Stack.Screen name="Recovery" component={RecoveryScreen} />}
      {!needsRecovery && isOnboarded && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="QuickLog"
            component={QuickLogScreen}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="LogEditor" component={LogEditorScreen} getId={bySubject} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="Logs" component={LogsScreen} />
          <Stack.Screen name="Menu" component={MenuScreen} />
          <Stack.Screen name="MyItems" component={MyItemsScreen} />
          <Stack.Screen name="NewItem" component={NewItemScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} getId={bySubject} />
          <Stack.Screen name="Group" component={GroupScreen} getId={bySubject} />
          <Stack.Screen name="Books" component={BooksScreen} />
          <Stack.Screen name="NewBook" component={NewBookScreen} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="Stats" component={StatsScreen} />
          <Stack.Screen name="Routine" component={RoutineScreen} />
          <Stack.Screen name="RoutineBuilder" component={RoutineBuilderScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Places" component={PlacesScreen} />
          <Stack.Screen name="Journeys" component={JourneysScreen} />
          <Stack.Screen name="Journey" component={JourneyScreen} />
          <Stack.Screen name="JourneyEntry" component={JourneyEntryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      )}
      {!needsRecovery && !isOnboarded && (
        <>
          <Stack.Screen name="PickLook" component={PickLookScreen} />
          <Stack.Screen name="AllowReminders" component={AllowRemindersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

function useNeedsRecovery(): boolean {
  const openFailure = useStatus('openFailure');
  const isOffered = useStatus('isRecoveryOffered');
  const isMissing = useSetting('isDataMissing');
  return openFailure !== null || isOffered || isMissing;
}
