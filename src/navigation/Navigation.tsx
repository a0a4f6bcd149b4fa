import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { TransferCover } from '@/screens/app/backups/components/TransferCover';
import { useLifecycle } from '@/screens/startup/useLifecycle';
import { BurstContext, createBurstStore } from '@/stores/burst.store';
import { AppSheets } from './AppSheets';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function Navigation() {
  const theme = useNavigationTheme();
  const statusBarStyle = theme.dark ? 'light' : 'dark';
  const [burst] = useState(createBurstStore);
  useLifecycle();

  return (
    <NavigationContainer theme={theme}>
      {/* iOS 27 ignores an app-wide style, so there the stack's screens set it. */}
      {Platform.OS === 'android' && <StatusBar style={statusBarStyle} />}
      <BurstContext value={burst}>
        <AppSheets>
          <TransferCover>
            <RootStack statusBarStyle={statusBarStyle} />
          </TransferCover>
        </AppSheets>
      </BurstContext>
    </NavigationContainer>
  );
}
