import type { PropsWithChildren, ReactElement } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { Column } from '../ui';
import { SIDE_PANEL_WIDTH, useMapLayout } from './mapLayout';

/** Continues the tool rail with the active tool's floating icon buttons. Render it beside MapToolPanel, not inside. */
export function MapToolRail({ children }: PropsWithChildren): ReactElement {
  const { toolRailHeight } = useMapLayout();
  const right = spacing.sm + (useLayoutSize() === 'phone' ? 0 : SIDE_PANEL_WIDTH);
  return (
    <Column
      gap="sm"
      align="flex-end"
      style={{ position: 'absolute', top: toolRailHeight + spacing.sm, right }}
    >
      {children}
    </Column>
  );
}
