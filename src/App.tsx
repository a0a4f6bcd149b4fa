import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BounceGuard } from '@/components/BounceGuard';
import { ReportErrorContext } from '@/components/Boundary';
import { FontGate } from '@/components/FontGate';
import { Overlays } from '@/components/overlays/Overlays';
import { Navigation } from '@/navigation/Navigation';
import { DataErrorScreen } from '@/screens/startup/DataError.screen';
import { recordError } from '@/services/errors/errorLog.service';
import { AppContext } from '@/stores/useApp';
import type { AppRuntime } from '@/types/app.types';

export function App({ app }: { app: AppRuntime }) {
  const report = (error: unknown) => recordError(app, 'Drawing failed', error);
  return (
    <Providers>
      <ErrorBoundary FallbackComponent={DataErrorScreen} onError={report}>
        <AppContext value={app}>
          <ReportErrorContext value={report}>
            <Navigation />
          </ReportErrorContext>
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
          <BounceGuard>
            <Overlays>
              <FontGate>{children}</FontGate>
            </Overlays>
          </BounceGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
