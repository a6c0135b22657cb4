import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSideName, type LotSide } from '@/domain/parcel/lot';
import { formatMeters } from '@/domain/text/numbers';
import type { SubdivisionEditor } from '@/hooks/parcel/useSubdivision';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { translateError } from '@/i18n/messages';
import { PointSelectField } from '../points/PointSelectField';
import { ChoiceChips, NumberField, SelectField } from '../ui';

const METHODS = ['area', 'offset', 'two_points'] as const;

export function DividingLineFields({
  editor,
  sides,
}: {
  editor: SubdivisionEditor;
  sides: LotSide[];
}): ReactElement {
  const { t, i18n } = useTranslation('parcel');
  const points = useSectionRecords('points');
  const { input, updateInput, error } = editor;
  const { method } = input;
  const errorMessage = error && translateError(i18n, error);
  const sideOptions = sides.map((side, value) => ({
    value,
    label: formatSideName(side),
    description: `${formatMeters(side.length)} m`,
  }));
  return (
    <>
      <ChoiceChips
        label={t('subdivision.method')}
        options={METHODS.map((value) => ({ value, label: t(`subdivision.methods.${value}`) }))}
        value={method}
        onChange={(value) => updateInput({ method: value })}
      />
      {method === 'two_points' ? (
        <>
          <PointSelectField
            label={t('subdivision.start')}
            points={points}
            value={input.start?.id}
            onChange={(start) => updateInput({ start })}
          />
          <PointSelectField
            label={t('subdivision.end')}
            points={points}
            value={input.end?.id}
            onChange={(end) => updateInput({ end })}
            errorMessage={errorMessage}
          />
        </>
      ) : (
        <>
          <SelectField
            label={t('subdivision.side')}
            hint={t('subdivision.sideHint')}
            options={sideOptions}
            value={input.sideIndex}
            onChange={(sideIndex) => updateInput({ sideIndex })}
          />
          <NumberField
            label={t(method === 'area' ? 'subdivision.targetArea' : 'subdivision.offset')}
            unit={method === 'area' ? 'm²' : 'm'}
            value={input[method]}
            onChangeText={(text) => updateInput({ [method]: text })}
            errorMessage={errorMessage}
          />
        </>
      )}
    </>
  );
}
