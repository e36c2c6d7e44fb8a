import type { ReactElement, ReactNode } from 'react';

import { size } from '@/assets/theme';
import { FormScroller, useFieldFocus } from '@/components/form/FormScreen/FormScroller';

export function SheetForm({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScroller {...useFieldFocus()} gutter={size.gap}>
      {children}
    </FormScroller>
  );
}
