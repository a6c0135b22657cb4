import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DrawingToolId, useFeatureDraft } from '@/hooks/features/useFeatureDraft';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { OUTLINE_TYPES } from '@/types/featureDraft';
import { MapNotice } from '../map/MapNotice';
import { Text } from '../ui';

const TOOL_IDS: DrawingToolId[] = [...OUTLINE_TYPES, 'edit'];

function DraftReminder({ toolId }: { toolId: DrawingToolId }): ReactElement | null {
  const { t } = useTranslation('drawing');
  const { startTool } = useMapTool();
  const [draft] = useFeatureDraft(toolId);
  if (!draft?.edits.length) return null;
  return (
    <MapNotice
      icon="edit"
      caption={t('unfinished', { type: t(`types.${draft.type}`) })}
      onPress={() => startTool(toolId)}
    >
      <Text variant="label" color="accent">
        {t('resume')}
      </Text>
    </MapNotice>
  );
}

/** Leads back to each draft that was left unfinished. */
export function DraftReminders(): ReactElement[] {
  const { canEditSection } = useOpenSite();
  const { activeToolId } = useMapTool();
  if (!canEditSection || activeToolId !== undefined) return [];
  return TOOL_IDS.map((toolId) => <DraftReminder key={toolId} toolId={toolId} />);
}
