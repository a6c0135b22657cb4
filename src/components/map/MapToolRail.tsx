import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { Column } from '../ui';
import { SIDE_PANEL_WIDTH, useMapLayout } from './mapLayout';

/** Replaces the tool rail with the active tool's floating buttons. Render it beside MapToolPanel, not inside. */
export function MapToolRail({ children }: PropsWithChildren): ReactElement {
  const { setOwnRailHeight } = useMapLayout();
  const right = spacing.sm + (useLayoutSize() === 'phone' ? 0 : SIDE_PANEL_WIDTH);
  useEffect(() => () => setOwnRailHeight(0), [setOwnRailHeight]);
  return (
    <Column
      gap="sm"
      align="flex-end"
      style={{ position: 'absolute', top: 0, right, paddingTop: spacing.sm }}
      onLayout={({ nativeEvent }) => setOwnRailHeight(nativeEvent.layout.height)}
    >
      {children}
    </Column>
  );
}
