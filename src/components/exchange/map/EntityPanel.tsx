import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drawing, DrawingEntity } from '@/domain/cad/drawing';
import { buildEntityCopy, type CopyableEntity, listStakeTargets } from '@/domain/exchange/copyEntity';
import { getEntityCategory } from '@/domain/exchange/entityCounts';
import type { DrawingVertex } from '@/domain/map/layerContent';
import type { StoredDrawing } from '@/hooks/exchange/useStoredDrawings';
import { useRecordsGetter } from '@/hooks/records/useRecords';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { MapToolPanel } from '../../map/MapToolPanel';
import { Button, ErrorBanner } from '../../ui';
import { EntityDetails } from './EntityDetails';
import { EntityHighlight } from './EntityHighlight';

interface EntityPanelProps {
  stored: StoredDrawing;
  drawing: Drawing;
  entity: DrawingEntity;
  /** The vertex that was pressed, if any. */
  vertex: DrawingVertex | undefined;
  onClose: () => void;
}

/** A surface keeps its own faces, which a TIN feature cannot, so only its pressed vertex can be copied or staked. */
function findSubject(entity: DrawingEntity, vertex: DrawingVertex | undefined): CopyableEntity | undefined {
  if (entity.type === 'surface') return vertex && { ...vertex, type: 'point', layer: entity.layer };
  return entity.type === 'text' ? undefined : entity;
}

/** The pressed entity of an imported drawing, or the pressed lot of a parcel background. */
export function EntityPanel({ stored, drawing, entity, vertex, onClose }: EntityPanelProps): ReactElement {
  const { t } = useTranslation('cad');
  const { sectionScope, canEditSection } = useOpenSite();
  const { showToast } = useNotifications();
  const { stakePoints } = useStartStakeout();
  const getRecords = useRecordsGetter();
  const saveChanges = useSaveChanges();
  const subject = findSubject(entity, vertex);
  const category = getEntityCategory(entity);
  const name = 'name' in entity ? entity.name : undefined;
  const title =
    name && category === 'parcels' ? t('entity.lotNumber', { name }) : name || t(`entity.types.${category}`);

  const copying = useAsyncAction(async (source: CopyableEntity) => {
    const records = {
      points: getRecords('points', sectionScope),
      features: getRecords('features', sectionScope),
    };
    await saveChanges(buildEntityCopy(source, { ...records, drawing, sectionScope, now: Date.now() }));
    const isCurved = source.type === 'arc' || (source.type === 'polyline' && source.bulges?.some(Boolean));
    showToast(t(isCurved ? 'entity.copiedAsChords' : 'entity.copied'));
    onClose();
  });
  const staking = useAsyncAction((source: CopyableEntity) => {
    const { targets, activeIndex } = listStakeTargets(source, drawing, vertex);
    stakePoints(targets, activeIndex);
  });

  return (
    <>
      <EntityHighlight entity={entity} vertex={vertex} />
      <MapToolPanel
        title={title}
        subtitle={entity.layer === title ? stored.name : `${entity.layer} · ${stored.name}`}
        onClose={onClose}
        testID="entity-panel"
        actions={
          subject && (
            <>
              <Button
                isFlexible
                variant="secondary"
                label={t('entity.stake')}
                onPress={() => staking.run(subject)}
              />
              <Button
                isFlexible
                label={t('entity.copy')}
                isDisabled={!canEditSection}
                isBusy={copying.isBusy}
                onPress={() => copying.run(subject)}
              />
            </>
          )
        }
      >
        <ErrorBanner error={copying.error ?? staking.error} />
        <EntityDetails entity={entity} vertex={vertex} />
      </MapToolPanel>
    </>
  );
}
