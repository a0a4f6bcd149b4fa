import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Overlays } from '@/components/overlays/Overlays';
import { useLifecycle } from '@/screens/startup/useLifecycle';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function Navigation() {
  const theme = useNavigationTheme();
  useLifecycle();

  return (
    <NavigationContainer theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Overlays>
        <RootStack />
      </Overlays>
    </NavigationContainer>
  );
}
