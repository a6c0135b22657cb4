import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LotSurvey } from '@/domain/parcel/lot';
import { annotatePoints } from '@/domain/reports/annotatePoints';
import { buildAreaSheet } from '@/domain/reports/areaSheet';
import { buildObservationSheet, isMeasuredPoint } from '@/domain/reports/observationSheet';
import { buildCoordinateSheet, buildStakingSheet } from '@/domain/reports/pointSheets';
import { buildRestorationSheet } from '@/domain/reports/restorationSheet';
import type { Sheet, SheetKind } from '@/domain/reports/sheet';
import { isStakedPoint } from '@/domain/stakeout/stakeoutList';
import { formatDateTime } from '@/domain/text/dates';
import { points as pointLabels } from '@/i18n/ja/points';
import { POINT_KINDS, type SurveyPoint } from '@/types/records/surveyPoint';
import { type SectionLot, useLots } from '../parcel/useLots';
import { useOutdatedCheck, useRestorationIndex } from '../restoration/useRestorationIndex';

/** One choice of what a sheet covers. */
interface SheetSubject {
  /** The id of the lot or job, where the sheet covers one. */
  value: string;
  label: string;
  buildSheet: () => Sheet;
}

/** What the selected section offers for a sheet of `kind`, the default first. Empty when it has nothing. */
export function useSheetSubjects(kind: SheetKind): SheetSubject[] {
  const { t } = useTranslation(['sheets', 'points']);
  const index = useRestorationIndex();
  const isOutdated = useOutdatedCheck();
  const lots = useLots();

  return useMemo(() => {
    const { points, jobs } = index.records;

    function listPointSubjects<Point extends SurveyPoint>(
      allPoints: readonly Point[],
      build: (selection: readonly Point[], labels: typeof pointLabels) => Sheet,
    ): SheetSubject[] {
      if (allPoints.length === 0) return [];
      const kindSubjects = POINT_KINDS.flatMap((pointKind) => {
        const selection = allPoints.filter((point) => point.kind === pointKind);
        if (selection.length === 0 || selection.length === allPoints.length) return [];
        const label = t('pointsOfKind', { kind: t(`points:kinds.${pointKind}`), total: selection.length });
        return { value: pointKind, label, buildSheet: () => build(selection, pointLabels) };
      });
      return [
        {
          value: 'all',
          label: t('allPoints', { total: allPoints.length }),
          buildSheet: () => build(allPoints, pointLabels),
        },
        ...kindSubjects,
      ];
    }

    const buildAnnotatedSheet = (selection: readonly SurveyPoint[]): Sheet =>
      buildCoordinateSheet(annotatePoints(selection, index, isOutdated), pointLabels);
    const annotateSurvey = (survey: LotSurvey): LotSurvey => ({
      ...survey,
      corners: annotatePoints(survey.corners, index, isOutdated),
    });
    const getLotName = ({ feature: { lot }, pieces }: SectionLot): string =>
      pieces.length > 0 ? t('undividedLot', { name: lot.lot_number }) : lot.lot_number;

    function listCornerSubjects(lot: SectionLot): SheetSubject[] {
      const { feature, survey } = lot;
      const label = t('cornersOfLot', { name: getLotName(lot) });
      return survey
        ? [{ value: feature.id, label, buildSheet: () => buildAnnotatedSheet(survey.corners) }]
        : [];
    }

    function listSubdivisionSubjects({ feature, pieces, survey: parent }: SectionLot): SheetSubject[] {
      const surveys = pieces.flatMap(({ survey }) => survey ?? []);
      const label = t('subdivisionOfLot', { name: feature.lot.lot_number, total: surveys.length });
      return surveys.length > 1
        ? [
            {
              value: `${feature.id}-pieces`,
              label,
              buildSheet: () => buildAreaSheet(surveys.map(annotateSurvey), pointLabels, parent),
            },
          ]
        : [];
    }

    function listLotSubjects(lot: SectionLot): SheetSubject[] {
      const { feature, survey } = lot;
      return survey
        ? [
            {
              value: feature.id,
              label: getLotName(lot),
              buildSheet: () => buildAreaSheet([annotateSurvey(survey)], pointLabels),
            },
          ]
        : [];
    }

    switch (kind) {
      case 'coordinates':
        return [...listPointSubjects(points, buildAnnotatedSheet), ...lots.flatMap(listCornerSubjects)];
      case 'area':
        return [...lots.flatMap(listSubdivisionSubjects), ...lots.flatMap(listLotSubjects)];
      case 'restoration':
        return [...jobs]
          .sort((left, right) => right.created_at - left.created_at)
          .map((job) => ({
            value: job.id,
            label: `${job.name} ${formatDateTime(job.created_at)}`,
            buildSheet: () => buildRestorationSheet(job, index),
          }));
      case 'observations':
        return listPointSubjects(points.filter(isMeasuredPoint), buildObservationSheet);
      case 'staking':
        return listPointSubjects(points.filter(isStakedPoint), (stakes) =>
          buildStakingSheet(stakes, pointLabels, index, isOutdated),
        );
    }
  }, [t, kind, index, isOutdated, lots]);
}
