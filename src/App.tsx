import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BounceGuard } from '@/components/BounceGuard';
import { ReportErrorContext } from '@/components/Boundary';
import { FontGate } from '@/components/FontGate';
import { Overlays } from '@/components/overlays/Overlays';
import { isDamage } from '@/lib/errors/failure';
import { Navigation } from '@/navigation/Navigation';
import { LockGate } from '@/screens/startup/LockGate';
import { StartErrorScreen } from '@/screens/startup/StartError.screen';
import { offerRecovery } from '@/services/backups/recovery.service';
import { recordError } from '@/services/errors/errorLog.service';
import { AppContext } from '@/stores/useApp';
import type { AppRuntime } from '@/types/app.types';

export function App({ app }: { app: AppRuntime }) {
  function report(error: unknown) {
    recordError(app, 'Drawing failed', error);
    if (isDamage(error)) offerRecovery(app);
  }

  return (
    <AppContext value={app}>
      <Providers>
        <LockGate>
          <Overlays>
            <ErrorBoundary FallbackComponent={StartErrorScreen} onError={report}>
              <ReportErrorContext value={report}>
                <Navigation />
              </ReportErrorContext>
            </ErrorBoundary>
          </Overlays>
        </LockGate>
      </Providers>
    </AppContext>
  );
}

export function BrokenApp({ error }: { error: unknown }) {
  return (
    <Providers>
      <Overlays>
        <StartErrorScreen error={error} />
      </Overlays>
    </Providers>
  );
}

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <BounceGuard>
            <FontGate>{children}</FontGate>
          </BounceGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
