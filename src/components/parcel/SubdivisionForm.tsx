import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPosition } from '@/domain/measurement/pointText';
import { computeRingArea, formatLegalArea } from '@/domain/parcel/area';
import type { LotSurvey } from '@/domain/parcel/lot';
import type { NamedSubdivision } from '@/domain/parcel/lotChanges';
import { isInteriorCorner } from '@/domain/parcel/subdivision';
import { buildSubdivisionSketch, formatPieceSymbol } from '@/domain/sketch/sketches';
import { toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSubdivision } from '@/hooks/parcel/useSubdivision';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { CONTROL_HEIGHT } from '@/theme/metrics';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import { PlanSketch } from '../sketch/PlanSketch';
import { FitWarningChip } from '../stakeout/FitWarningChip';
import {
  Banner,
  Card,
  ListRow,
  MainButton,
  Page,
  PagedRows,
  Row,
  SplitColumns,
  Text,
  TextField,
} from '../ui';
import { DividingLineFields } from './DividingLineFields';

export function SubdivisionForm({ survey }: { survey: LotSurvey }): ReactElement {
  const { t } = useTranslation('parcel');
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const { showToast, showError } = useNotifications();
  const { stakePoints } = useStartStakeout();
  const editor = useSubdivision(survey);
  const { input, updateInput, subdivision, lotNumbers } = editor;
  const disableGuard = useDiscardGuard(subdivision !== undefined);
  const { id, lot } = survey.feature;
  const baseSide = input.method === 'two_points' ? undefined : survey.sides.at(input.sideIndex);

  async function saveAndStake(result: NamedSubdivision): Promise<void> {
    const designs = await editor.saveSubdivision(result);
    disableGuard();
    showToast(t('subdivision.saved', { name: lot.lot_number }));
    if (designs.length > 0) stakePoints(designs);
    else navigation.popTo('Lot', { lotId: id });
  }
  const saving = useAsyncAction(() => subdivision && saveAndStake(subdivision).catch(showError));

  return (
    <Page
      title={t('subdivision.title')}
      subtitle={`${lot.lot_number} · ${formatLegalArea(survey.area, lot.land_category)} m²`}
      width="wide"
      actions={
        <MainButton
          icon="content-cut"
          label={t(subdivision?.newCorners.length === 0 ? 'subdivision.title' : 'subdivision.save')}
          isDisabled={!subdivision || !canEditSection}
          isBusy={saving.isBusy}
          onPress={saving.run}
        />
      }
    >
      <SplitColumns
        left={<DividingLineFields editor={editor} sides={survey.sides} />}
        right={
          <Card>
            <FitWarningChip designs={survey.corners.map(toStakeDesign)} />
            <PlanSketch
              sketch={buildSubdivisionSketch(survey, subdivision, baseSide && [baseSide.from, baseSide.to])}
              label={t('figure')}
            />
          </Card>
        }
      />
      {subdivision && (
        <SplitColumns
          left={
            <Card title={t('subdivision.result')}>
              {subdivision.pieces.map((piece, index) => (
                <Row key={index} align="flex-end">
                  <TextField
                    isFlexible
                    label={t('subdivision.pieceNumber', { symbol: formatPieceSymbol(index) })}
                    value={lotNumbers[index]}
                    maxLength={MAX_NAME_LENGTH}
                    onChangeText={(text) =>
                      updateInput({ lotNumbers: { ...input.lotNumbers, [index]: text } })
                    }
                  />
                  <Text variant="numeric" testID={`piece-area-${index}`} style={styles.area}>
                    {formatLegalArea(computeRingArea(piece), lot.land_category)} m²
                  </Text>
                </Row>
              ))}
            </Card>
          }
          right={
            subdivision.newCorners.length > 0 && (
              <Card title={t('subdivision.newCorners')}>
                {subdivision.newCorners.some((corner) => isInteriorCorner(corner, survey.corners)) && (
                  <Banner severity="info" message={t('subdivision.bendAdded')} />
                )}
                <PagedRows
                  items={subdivision.newCorners}
                  renderRow={(corner) => (
                    <ListRow
                      key={corner.name}
                      testID={`new-corner-${corner.name}`}
                      title={corner.name}
                      description={formatPosition(corner)}
                    />
                  )}
                />
              </Card>
            )
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  area: { minWidth: 110, fontSize: 20, lineHeight: CONTROL_HEIGHT, textAlign: 'right' },
});
