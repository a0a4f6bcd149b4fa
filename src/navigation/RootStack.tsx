import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { LogEditorScreen } from '@/screens/app/logEditor/LogEditor.screen';
import { PhotoScreen } from '@/screens/app/photos/Photo.screen';
import { QuickLogScreen } from '@/screens/app/quickLog/QuickLog.screen';
import { AllowRemindersScreen } from '@/screens/onboarding/AllowReminders.screen';
import { PickLookScreen } from '@/screens/onboarding/PickLook.screen';
import { useSetting } from '@/stores/useApp';
import type { StackParams } from '@/types/navigation.types';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const isOnboarded = useSetting('onboarded');
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="QuickLog"
            component={QuickLogScreen}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="LogEditor" component={LogEditorScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="PickLook" component={PickLookScreen} />
          <Stack.Screen name="AllowReminders" component={AllowRemindersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
