import { hasMinimumRole } from '@/domain/records/roles';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { type MapToolDefinition, useModuleEntries } from '../modules/AppModule';

/** The tools that the member's role on the selected section allows, and the active one among them. */
export function useAvailableTools(): { tools: MapToolDefinition[]; activeTool?: MapToolDefinition } {
  const { sectionRole } = useOpenSite();
  const { activeToolId } = useMapTool();
  const tools = useModuleEntries('mapTools').filter(({ minimumRole = 'viewer' }) =>
    hasMinimumRole(sectionRole, minimumRole),
  );
  return { tools, activeTool: tools.find(({ id }) => id === activeToolId) };
}
