import type { ReactElement, ReactNode } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Column } from './Stack';

/** Two equal columns on a tablet or PC; one above the other on a phone. */
export function SplitColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const layoutSize = useLayoutSize();
  const isWide = layoutSize !== 'phone';
  return (
    <Column gap={layoutSize === 'desktop' ? 'xxl' : 'lg'} style={isWide && { flexDirection: 'row' }}>
      <Column gap="lg" isFlexible={isWide}>
        {left}
      </Column>
      <Column gap="lg" isFlexible={isWide}>
        {right}
      </Column>
    </Column>
  );
}
