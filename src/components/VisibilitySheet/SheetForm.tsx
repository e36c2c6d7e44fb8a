import type { ReactElement, ReactNode } from 'react';

import { size } from '@/assets/theme';
import { FormScroller, useFieldWalker } from '@/components/FormScreen/FormScroller';

export function SheetForm({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScroller {...useFieldWalker()} gutter={size.gap}>
      {children}
    </FormScroller>
  );
}
