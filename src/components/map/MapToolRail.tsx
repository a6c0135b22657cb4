import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { SIDE_PANEL_WIDTH, useMapLayout } from './mapLayout';
import { ToolRailFrame } from './rails/ToolRailFrame';

/** Replaces the tool rail with the active tool's floating buttons. Render it beside MapToolPanel, not inside. */
export function MapToolRail({ children }: PropsWithChildren): ReactElement {
  const { arrangement, setOwnRailHeight } = useMapLayout();
  useEffect(() => () => setOwnRailHeight(0), [setOwnRailHeight]);
  return (
    <ToolRailFrame
      rightInset={arrangement === 'phone' ? 0 : SIDE_PANEL_WIDTH}
      onHeightChange={setOwnRailHeight}
    >
      {children}
    </ToolRailFrame>
  );
}
