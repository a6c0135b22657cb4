import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildUpdate } from '@/domain/records/recordChanges';
import { swapAxes } from '@/domain/restoration/findings';
import { toPairChoice } from '@/domain/restoration/pairing';
import { listMovedMarkerNames } from '@/domain/restoration/solution';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useMeasureMarker } from '@/hooks/restoration/useMeasureMarker';
import { useRestorationFit } from '@/hooks/restoration/useRestorationFit';
import { useSaveJob } from '@/hooks/restoration/useSaveJob';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { translateError } from '@/i18n/messages';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { ControlPair, RestorationSolution } from '@/types/records/restorationJob';
import { Banner, Button, Card, IconButton, MainButton, Page, SplitColumns, Text } from '../ui';
import { DistanceCard, ResidualCard, RestoredPointCard } from './FitResultCards';
import { FitVerdict } from './FitVerdict';
import { MethodComparison } from './MethodComparison';
import { PairDialog } from './PairDialog';
import { PairList } from './PairList';
import { PlanCard } from './PlanCard';
import { ToleranceButton } from './ToleranceButton';

/** A viewer can try pairs and methods too: the choices stay on the device until a job is saved. */
export function FitEditor({ plan }: { plan: CoordinateSet }): ReactElement {
  const { t, i18n } = useTranslation('restoration');
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const { showError } = useNotifications();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const saveJob = useSaveJob(plan);
  const measureMarker = useMeasureMarker(plan.id);
  const { draft, updateDraft, choosePair, candidates, pairs, solution, error } = useRestorationFit(plan);
  const [pairDialog, setPairDialog] = useState<{ pair?: ControlPair }>();
  const pairedNames = new Set(pairs.map((pair) => pair.recorded_id));
  const unpairedPoints = plan.points.filter(({ name }) => !pairedNames.has(name));

  const saving = useAsyncAction(async () => {
    const jobId = solution && (await saveJob(solution).catch(showError));
    if (jobId) navigation.replace('RestorationJob', { jobId });
  });
  const openPlan = (): void => navigation.navigate('PlanEditor', { planId: plan.id });
  const togglePair = (pair: ControlPair): void =>
    choosePair({ ...toPairChoice(pair), isIncluded: !pair.is_included });

  function swapPlanAxes(): void {
    if (!canChange(plan)) return openPlan();
    saveChanges([buildUpdate('coordinate_sets', plan, { points: plan.points.map(swapAxes) })]).catch(
      showError,
    );
  }

  function renderCorrections(currentSolution: RestorationSolution): ReactNode {
    if (currentSolution.findings.some(({ code }) => code === 'swapped_axes')) {
      return canEditSection && <Button icon="swap-horiz" label={t('plan.swapAxes')} onPress={swapPlanAxes} />;
    }
    const movedNames = listMovedMarkerNames(currentSolution);
    const movedPairs = pairs.filter((pair) => movedNames.includes(pair.recorded_id));
    return (
      movedPairs.length > 0 &&
      movedPairs.map((pair) => (
        <Button
          key={pair.recorded_id}
          label={t('fit.excludePair', { name: pair.recorded_id })}
          onPress={() => togglePair(pair)}
        />
      ))
    );
  }

  return (
    <>
      <Page
        // Remounting scrolls a phone back to the verdict, which each new pair changes.
        key={pairs.length}
        title={t('fit.title')}
        subtitle={plan.name}
        width="wide"
        headerActions={
          <IconButton icon="table-chart" label={t('home.editPlan', { name: plan.name })} onPress={openPlan} />
        }
        actions={
          canEditSection && (
            <MainButton
              variant={solution?.validation_status === 'failed' ? 'secondary' : 'primary'}
              icon="playlist-add-check"
              label={t('fit.save')}
              isDisabled={!solution}
              isBusy={saving.isBusy}
              onPress={saving.run}
            />
          )
        }
      >
        <SplitColumns
          left={
            <>
              {solution ? (
                <FitVerdict solution={solution} actions={renderCorrections(solution)} />
              ) : (
                <Banner severity="info" message={translateError(i18n, error)} />
              )}
              <Card title={t('fit.pairs')}>
                <PairList
                  pairs={pairs}
                  solution={solution}
                  onToggle={togglePair}
                  onEdit={(pair) => setPairDialog({ pair })}
                />
                <Text variant="secondary" color="mutedText">
                  {t('fit.pairsHint')}
                </Text>
                <Button
                  variant={solution ? 'secondary' : 'primary'}
                  icon="add"
                  label={t('fit.addPair')}
                  isDisabled={unpairedPoints.length === 0}
                  onPress={() => setPairDialog({})}
                />
                <ToleranceButton
                  toleranceMm={draft.toleranceMm}
                  onChange={(toleranceMm) => updateDraft({ toleranceMm })}
                />
              </Card>
              {solution && (
                <MethodComparison solution={solution} onSelect={(method) => updateDraft({ method })} />
              )}
            </>
          }
          right={
            solution ? (
              <>
                <ResidualCard solution={solution} />
                <RestoredPointCard solution={solution} />
                <DistanceCard solution={solution} />
              </>
            ) : (
              <PlanCard plan={plan} />
            )
          }
        />
      </Page>
      {pairDialog && (
        <PairDialog
          pair={pairDialog.pair}
          unpairedPoints={unpairedPoints}
          candidates={candidates}
          onChoose={choosePair}
          onMeasure={canEditSection ? measureMarker : undefined}
          onClose={() => setPairDialog(undefined)}
        />
      )}
    </>
  );
}
