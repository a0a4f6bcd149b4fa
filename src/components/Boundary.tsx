import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentType, createContext, type PropsWithChildren, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { explainFailure } from '@/lib/errors/failure';
import { EmptyState } from './EmptyState';

/** Is told of each error that a Boundary catches. */
export const ReportErrorContext = createContext((_error: unknown) => {});

interface BoundaryProps extends PropsWithChildren {
  /** The page or sheet to show the failure in, which brings the way out. */
  Frame: ComponentType<PropsWithChildren<{ title: string }>>;
}

/** Keeps an error in one screen or sheet from taking the rest of the app with it. */
export function Boundary({ Frame, children }: BoundaryProps) {
  return (
    <ErrorBoundary
      onError={use(ReportErrorContext)}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Frame title="Sorry">
          <EmptyState
            icon={TriangleAlert}
            title="This couldn’t be shown"
            message={explainFailure(error)}
            action={{ label: 'Try again', onPress: resetErrorBoundary }}
          />
        </Frame>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
