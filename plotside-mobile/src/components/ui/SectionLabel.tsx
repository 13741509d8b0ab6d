import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" size="footnote" weight="bold" tone="secondary" className="-mb-1 mt-2">
      {children}
    </AppText>
  );
}
