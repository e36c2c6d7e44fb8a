import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';

/** Stands in for the whole app when it cannot carry on. */
export function StartupMessage({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen title="Field Logging" scroll>
      <EmptyState icon="alert-circle-outline" message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
