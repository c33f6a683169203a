import type { ReactElement, ReactNode } from 'react';

import { useLayoutClass } from '@/hooks/useLayout';
import type { SPACING } from '@/theme/tokens';

import { Column, Row } from './Stack';

interface MediaBlockProps {
  media: ReactNode;
  gap: keyof typeof SPACING;
  children: ReactNode;
}

/** Shows `media` beside the text in `children`, or above it when large text needs the width. */
export function MediaBlock({ media, gap, children }: MediaBlockProps): ReactElement {
  if (useLayoutClass() === 'stacked') {
    return (
      <Column gap="sm">
        {media}
        <Column>{children}</Column>
      </Column>
    );
  }
  return (
    <Row gap={gap}>
      {media}
      <Column fill>{children}</Column>
    </Row>
  );
}
