import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSettings } from '@/domain/exchange/importPreview';
import { isAuthoritative } from '@/domain/exchange/proposePlacement';
import { isSheet, type SourceDrawing } from '@/domain/exchange/readSource';
import { PLANE_ZONES } from '@/domain/geodesy/planeZones';
import type { ImportReview } from '@/hooks/exchange/useImportReview';
import { Card, ChoiceChips, type ChoiceOption, SelectField } from '../../ui';
import { UnitChips } from '../UnitChips';

/** Where the file goes, and how its numbers are read. */
export function PlacementCard({
  review,
  settings,
}: {
  review: ImportReview;
  settings: ImportSettings;
}): ReactElement {
  const { t } = useTranslation(['cad', 'common']);
  const { sources, site, choices, updateChoices } = review;
  const { source, placement, destination, availableDestinations, unitQuestion } = settings;

  function describeDrawing(candidate: SourceDrawing, value: number): ChoiceOption<number> {
    const { entryName, drawing } = candidate;
    const name = isSheet(candidate) ? t('placement.sheet') : drawing.name;
    const label = [entryName?.split('/').pop(), name].filter(Boolean).join(' · ');
    return { value, label, description: t('placement.entityCount', { total: drawing.entities.length }) };
  }

  return (
    <Card title={t('placement.title')}>
      {sources.length > 1 && (
        <SelectField
          label={t('placement.drawing')}
          hint={t('placement.drawingHint', { total: sources.length })}
          options={sources.map(describeDrawing)}
          value={placement.drawingIndex}
          onChange={(drawingIndex) => updateChoices({ drawingIndex })}
        />
      )}
      <ChoiceChips
        label={t('destination.label')}
        hint={t(`destination.${destination}.hint`)}
        options={availableDestinations.map((value) => ({ value, label: t(`destination.${value}.name`) }))}
        value={destination}
        onChange={(value) => updateChoices({ destination: value })}
      />
      {!source.isUnitDeclared && (
        <UnitChips
          value={unitQuestion ? undefined : placement.unit}
          hint={choices.unit || unitQuestion ? undefined : t('placement.unitHint')}
          onChange={(unit) => updateChoices({ unit })}
        />
      )}
      {!isAuthoritative(source) && (
        <ChoiceChips
          label={t('placement.axes')}
          options={[false, true].map((value) => ({
            value,
            label: t(value ? 'placement.swappedAxes' : 'placement.standardAxes'),
          }))}
          value={placement.isAxisSwapped}
          onChange={(isAxisSwapped) => updateChoices({ isAxisSwapped })}
        />
      )}
      {destination !== 'coordinateSet' && (
        <SelectField
          label={t('zone.label')}
          hint={
            source.declaredZone
              ? t('zone.declared', { zone: source.declaredZone })
              : t('zone.undeclared', { zone: site.zone })
          }
          options={PLANE_ZONES.map(({ zone }) => ({ value: zone, label: t('common:zone', { zone }) }))}
          value={placement.sourceZone}
          isDisabled={isAuthoritative(source)}
          onChange={(sourceZone) => updateChoices({ sourceZone })}
        />
      )}
    </Card>
  );
}
