import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LotDialog } from '@/components/parcel/LotDialog';
import { LotList } from '@/components/parcel/LotList';
import { JobOutlineCard } from '@/components/restoration/JobOutlineCard';
import { PlanSketch } from '@/components/sketch/PlanSketch';
import { Card, EmptyState, MainButton, Page, SplitColumns } from '@/components/ui';
import { resolveCorners } from '@/domain/parcel/lot';
import { buildLotInsert } from '@/domain/parcel/lotChanges';
import { buildOverviewSketch } from '@/domain/sketch/sketches';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';
import { useRecordLookup, useSectionRecords } from '@/hooks/records/useRecords';
import { useCurrentJobs } from '@/hooks/restoration/useCurrentJobs';
import { useOpenSite } from '@/hooks/site/useOpenSite';

export function LotsScreen(): ReactElement {
  const { t } = useTranslation('parcel');
  const navigation = useAppNavigation();
  const { section, sectionScope, canEditSection } = useOpenSite();
  const points = useSectionRecords('points');
  const findPoint = useRecordLookup('points');
  const lots = useLots();
  const outlinedJobs = useCurrentJobs().filter(({ rings }) => rings.length > 0);
  const [isAdding, setIsAdding] = useState(false);
  const undividedSurveys = lots.flatMap(({ survey, pieces }) =>
    survey && pieces.length === 0 ? survey : [],
  );

  return (
    <Page
      title={t('title')}
      subtitle={section.name}
      width={lots.length === 0 ? 'narrow' : 'wide'}
      actions={
        canEditSection && <MainButton icon="add" label={t('addLot')} onPress={() => setIsAdding(true)} />
      }
    >
      {lots.length === 0 ? (
        <>
          {canEditSection &&
            outlinedJobs.map((job) => (
              <JobOutlineCard key={job.id} job={job} title={t('restoredFrom', { name: job.name })} />
            ))}
          <EmptyState
            icon="square-foot"
            title={t('emptyTitle')}
            message={t(canEditSection ? 'emptyMessage' : 'emptyViewerMessage')}
          />
        </>
      ) : (
        <SplitColumns
          left={
            <Card title={t('lots')} testID="lot-list">
              <LotList lots={lots} />
            </Card>
          }
          right={
            <Card title={t('overview')}>
              <PlanSketch sketch={buildOverviewSketch(undividedSurveys)} label={t('overview')} />
            </Card>
          }
        />
      )}
      {isAdding && (
        <LotDialog
          title={t('addLot')}
          points={points}
          buildChanges={(lot, cornerIds) => [
            buildLotInsert(
              sectionScope,
              lot,
              resolveCorners(cornerIds, findPoint).map(({ id }) => id),
            ),
          ]}
          onSaved={(lotId) => navigation.navigate('Lot', { lotId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Page>
  );
}
