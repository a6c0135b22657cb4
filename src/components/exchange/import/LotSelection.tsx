import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drawing, PolylineEntity } from '@/domain/cad/drawing';
import { Button, Card, Column, IconButton, ListRow, OptionDialog, Text } from '../../ui';

interface LotSelectionProps {
  drawing: Drawing;
  lots: readonly PolylineEntity[];
  onChange: (lots: readonly PolylineEntity[]) => void;
}

/** Narrows a parcel map to the lots of one job. */
export function LotSelection({ drawing, lots, onChange }: LotSelectionProps): ReactElement | null {
  const { t } = useTranslation('cad');
  const [isChoosing, setIsChoosing] = useState(false);
  const parcels = useMemo(
    () =>
      drawing.entities
        .filter((entity) => entity.type === 'polyline')
        .filter(({ role, name }) => role === 'parcel' && name),
    [drawing],
  );
  if (parcels.length < 2) return null;
  return (
    <Card title={t('lots.title')}>
      {lots.length === 0 ? (
        <Text variant="secondary" color="mutedText">
          {t('lots.all', { total: parcels.length })}
        </Text>
      ) : (
        <Column gap="none">
          {lots.map((lot, index) => (
            <ListRow
              key={index}
              title={lot.name!}
              description={lot.layer}
              actions={
                <IconButton
                  icon="close"
                  label={t('lots.remove', { name: lot.name })}
                  onPress={() => onChange(lots.filter((other) => other !== lot))}
                />
              }
            />
          ))}
        </Column>
      )}
      <Button variant="secondary" icon="add" label={t('lots.add')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionDialog
          title={t('lots.add')}
          options={parcels.flatMap((parcel, value) =>
            lots.includes(parcel) ? [] : { value, label: parcel.name!, description: parcel.layer },
          )}
          onSelect={(index) => onChange([...lots, parcels[index]])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
