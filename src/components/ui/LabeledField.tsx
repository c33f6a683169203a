import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

export function LabeledField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="secondaryStrong">{label}</AppText>
      {children}
    </Column>
  );
}
