import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { abbreviateList } from '@/domain/text/abbreviation';
import { formatDateTime } from '@/domain/text/dates';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStakeoutEntries } from '@/hooks/stakeout/useStakeoutEntries';
import type { RestorationJob } from '@/types/records/restorationJob';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { SheetButton } from '../sheets/SheetButton';
import { StakeoutCard } from '../stakeout/StakeoutCard';
import { StartStakeoutButton } from '../stakeout/StartStakeoutButton';
import { Banner, Button, Card, MainButton, Page, Row, SplitColumns, Text } from '../ui';
import { DistanceCard, ResidualCard } from './FitResultCards';
import { FitVerdict } from './FitVerdict';
import { JobOutlineCard } from './JobOutlineCard';
import { MethodComparison } from './MethodComparison';
import { SavedPairList } from './PairList';

const MAX_LISTED_NAME_COUNT = 12;

export function JobDetails({ job }: { job: RestorationJob }): ReactElement {
  const { t } = useTranslation(['restoration', 'stakeout']);
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const getMemberName = useMemberName();
  const plan = useRecord('coordinate_sets', job.coordinate_set_id);
  const index = useRestorationIndex();
  const currentJob = index.findCurrentJob(job.coordinate_set_id);
  const changedNames = index.getChangedNames(job.id);
  const entries = useStakeoutEntries(useMemo(() => index.listDesigns(job), [index, job]));
  const openFit = (): void => navigation.replace('RestorationFit', { planId: job.coordinate_set_id });

  return (
    <Page
      title={t('job.title')}
      subtitle={job.name}
      width="wide"
      headerActions={
        <DeleteRecordButton
          table="restoration_jobs"
          record={job}
          title={t('job.deleteTitle')}
          message={t('job.deleteMessage')}
          onDeleted={() => navigation.popTo('Restoration')}
        />
      }
      actions={
        plan && canEditSection && changedNames.length > 0 ? (
          <MainButton icon="refresh" label={t('job.refit')} onPress={openFit} />
        ) : (
          <StartStakeoutButton entries={currentJob?.id === job.id ? entries : []} />
        )
      }
    >
      {currentJob && currentJob.id !== job.id && (
        <Banner
          severity="warning"
          message={t('job.superseded')}
          actions={
            <Button
              variant="secondary"
              label={t('job.openCurrent')}
              onPress={() => navigation.replace('RestorationJob', { jobId: currentJob.id })}
            />
          }
        />
      )}
      {changedNames.length > 0 && (
        <Banner
          severity="warning"
          message={t('job.outdated', { names: abbreviateList(changedNames, MAX_LISTED_NAME_COUNT) })}
        />
      )}
      <SplitColumns
        left={
          <>
            <FitVerdict solution={job} />
            <Text variant="secondary" color="mutedText">
              {t('job.savedBy', { time: formatDateTime(job.created_at), owner: getMemberName(job.owner_id) })}
            </Text>
            {entries.length > 0 ? (
              <StakeoutCard title={t('stakeout:list.title')} entries={entries} />
            ) : (
              <Banner severity="info" message={t('fit.noRestoredPoints')} />
            )}
            {job.rings.length > 0 && <JobOutlineCard job={job} title={t('plan.outlines')} />}
            <Row canWrap>
              <Button
                isFlexible
                variant="secondary"
                icon="refresh"
                label={t('job.refit')}
                isDisabled={!plan}
                onPress={openFit}
              />
              <SheetButton kind="restoration" subjectId={job.id} />
            </Row>
            <MethodComparison solution={job} />
          </>
        }
        right={
          <>
            <ResidualCard solution={job} />
            <Card title={`${t('fit.pairs')} · ${t('fit.toleranceValue', { tolerance: job.tolerance_mm })}`}>
              <SavedPairList solution={job} />
            </Card>
            <DistanceCard solution={job} />
          </>
        }
      />
    </Page>
  );
}
