import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLegalArea } from '@/domain/parcel/area';
import { buildLotUpdate } from '@/domain/parcel/lotChanges';
import { buildLotSketch } from '@/domain/sketch/sketches';
import { toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { SectionLot } from '@/hooks/parcel/useLots';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { SheetButton } from '../sheets/SheetButton';
import { PlanSketch } from '../sketch/PlanSketch';
import { FitWarningChip } from '../stakeout/FitWarningChip';
import { FeatureStakeoutSection } from '../stakeout/StakeoutEntryPoints';
import {
  Card,
  Column,
  DetailRow,
  ErrorBanner,
  IconButton,
  MainButton,
  Page,
  Row,
  SplitColumns,
  Text,
} from '../ui';
import { DeleteLotButton } from './DeleteLotButton';
import { LotDialog } from './LotDialog';
import { LotList } from './LotList';
import { OutdatedLotBanner } from './OutdatedLotBanner';
import { ToleranceCard } from './ToleranceCard';

export function LotDetails(sectionLot: SectionLot): ReactElement {
  const { feature, survey, error, pieces, isOutdated } = sectionLot;
  const { t } = useTranslation('parcel');
  const navigation = useAppNavigation();
  const { section, canEditSection } = useOpenSite();
  const canChange = useCanChange();
  const getMemberName = useMemberName();
  const [isEditing, setIsEditing] = useState(false);
  const { lot } = feature;
  const parent = useRecord('features', lot.parent_id);

  return (
    <Page
      title={lot.lot_number}
      subtitle={parent ? t('splitFrom', { name: parent.name }) : section.name}
      width="wide"
      headerActions={
        <>
          {canChange(feature) && (
            <IconButton icon="edit" label={t('editLot')} onPress={() => setIsEditing(true)} />
          )}
          <DeleteLotButton {...sectionLot} />
        </>
      }
      actions={
        canEditSection && (
          <MainButton
            icon="content-cut"
            label={t(pieces.length > 0 ? 'subdivided' : 'subdivision.title')}
            isDisabled={!survey || pieces.length > 0 || isOutdated}
            onPress={() => navigation.navigate('Subdivision', { lotId: feature.id })}
          />
        )
      }
    >
      <ErrorBanner error={error} />
      <OutdatedLotBanner {...sectionLot} />
      {survey && (
        <SplitColumns
          left={
            <>
              <Card>
                <Row align="baseline" canWrap>
                  <Text color="mutedText">{t('fields.legalArea')}</Text>
                  <Text variant="numericLarge" testID="legal-area">
                    {formatLegalArea(survey.area, lot.land_category)} m²
                  </Text>
                </Row>
                <FitWarningChip designs={survey.corners.map(toStakeDesign)} />
                <PlanSketch sketch={buildLotSketch([survey])} label={t('figure')} />
                <DetailRow label={t('fields.area')} value={`${survey.area.toFixed(7)} m²`} isNumeric />
                <DetailRow label={t('fields.landCategory')} value={lot.land_category ?? '—'} />
                <DetailRow label={t('fields.owner')} value={getMemberName(feature.owner_id)} />
              </Card>
              <Column gap="sm">
                <FeatureStakeoutSection feature={feature} />
                <Row>
                  <SheetButton kind="area" subjectId={feature.id} />
                </Row>
              </Column>
            </>
          }
          right={
            <>
              {pieces.length > 0 && (
                <Card title={t('pieces')}>
                  <LotList lots={pieces} />
                  <Text variant="secondary" color="mutedText">
                    {t('piecesHint')}
                  </Text>
                </Card>
              )}
              <ToleranceCard survey={survey} />
            </>
          }
        />
      )}
      {isEditing && (
        <LotDialog
          title={t('editLot')}
          initialLot={lot}
          buildChanges={(newLot) => [buildLotUpdate(feature, newLot)]}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Page>
  );
}
