import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenBoundary } from '@/screens/shared/components/ScreenBoundary';
import { useSetting, useStatus } from '@/stores/useApp';
import type { StackParams } from '@/types/navigation.types';
import { screens } from './screens';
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
      {needsRecovery && <Stack.Screen name="Recovery" getComponent={screens.Recovery} />}
      {!needsRecovery && isOnboarded && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="QuickLog"
            getComponent={screens.QuickLog}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="LogEditor" getComponent={screens.LogEditor} getId={bySubject} />
          <Stack.Screen name="Photo" getComponent={screens.Photo} />
          <Stack.Screen name="Logs" getComponent={screens.Logs} />
          <Stack.Screen name="Menu" getComponent={screens.Menu} />
          <Stack.Screen name="MyItems" getComponent={screens.MyItems} />
          <Stack.Screen name="NewItem" getComponent={screens.NewItem} />
          <Stack.Screen name="ItemDetail" getComponent={screens.ItemDetail} getId={bySubject} />
          <Stack.Screen name="Group" getComponent={screens.Group} getId={bySubject} />
          <Stack.Screen name="Books" getComponent={screens.Books} />
          <Stack.Screen name="NewBook" getComponent={screens.NewBook} />
          <Stack.Screen name="BookDetail" getComponent={screens.BookDetail} />
          <Stack.Screen name="Stats" getComponent={screens.Stats} />
          <Stack.Screen name="Routine" getComponent={screens.Routine} />
          <Stack.Screen name="RoutineBuilder" getComponent={screens.RoutineBuilder} />
          <Stack.Screen name="Reminders" getComponent={screens.Reminders} />
          <Stack.Screen name="Places" getComponent={screens.Places} />
          <Stack.Screen name="Journeys" getComponent={screens.Journeys} />
          <Stack.Screen name="Journey" getComponent={screens.Journey} />
          <Stack.Screen name="JourneyEntry" getComponent={screens.JourneyEntry} />
          <Stack.Screen name="Settings" getComponent={screens.Settings} />
          <Stack.Screen name="Import" getComponent={screens.Import} />
          <Stack.Screen name="Privacy" getComponent={screens.Privacy} />
        </>
      )}
      {!needsRecovery && !isOnboarded && (
        <>
          <Stack.Screen name="PickLook" getComponent={screens.PickLook} />
          <Stack.Screen name="AllowReminders" getComponent={screens.AllowReminders} />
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
