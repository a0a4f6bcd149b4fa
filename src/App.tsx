import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FontGate } from '@/components/FontGate';
import { Navigation } from '@/navigation/Navigation';
import { DataErrorScreen } from '@/screens/startup/DataError.screen';
import { AppContext } from '@/stores/useApp';
import type { AppRuntime } from '@/types/app.types';

export function App({ app }: { app: AppRuntime }) {
  return (
    <Providers>
      <ErrorBoundary FallbackComponent={DataErrorScreen}>
        <AppContext value={app}>
          <Navigation />
        </AppContext>
      </ErrorBoundary>
    </Providers>
  );
}

export function BrokenApp({ error }: { error: unknown }) {
  return (
    <Providers>
      <DataErrorScreen error={error} />
    </Providers>
  );
}

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
            <FontGate>{children}</FontGate>
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
