import type { PropsWithChildren } from 'react';
import { Boundary } from '@/components/Boundary';
import { Page } from '@/layouts/Page.layout';

export function ScreenBoundary({ children }: PropsWithChildren) {
  return <Boundary Frame={Page}>{children}</Boundary>;
}
