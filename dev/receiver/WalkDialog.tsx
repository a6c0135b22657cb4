import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { z } from 'zod';
import { Dialog, FormDialog, FormNumberField, ListRow, SearchField } from '@/components/ui';
import { filterByText, sortByName } from '@/domain/text/search';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { heightSchema } from '@/types/primitives';
import { DEMO_GROUND_MARKERS } from '../demo/groundMarkers';
import type { GroundPosition } from './simulatorSettings';
import { useSimulatorTexts } from './useSimulatorTexts';

interface WalkDialogProps {
  onWalk: (position: GroundPosition) => void;
  onClose: () => void;
}

const coordinateInputSchema = createNumberInputSchema(z.number().min(-1_000_000).max(1_000_000));
const positionInputSchema = z.object({
  x: coordinateInputSchema,
  y: coordinateInputSchema,
  h: createNumberInputSchema(heightSchema.optional()),
});

function CoordinateDialog({ onWalk, onClose }: WalkDialogProps): ReactElement {
  const texts = useSimulatorTexts();
  const form = useSchemaForm(positionInputSchema, { x: '', y: '', h: '' });
  return (
    <FormDialog title={texts.walk} submitLabel={texts.move} form={form} onSubmit={onWalk} onClose={onClose}>
      {(['x', 'y', 'h'] as const).map((axis) => (
        <FormNumberField key={axis} control={form.control} name={axis} label={axis.toUpperCase()} unit="m" />
      ))}
    </FormDialog>
  );
}

/** Offers the demo's markers, the section's points and typed coordinates. */
export function WalkDialog({ onWalk, onClose }: WalkDialogProps): ReactElement {
  const { t } = useTranslation();
  const texts = useSimulatorTexts();
  const { site } = useOpenSite();
  const points = useSectionRecords('points');
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  if (isTyping) return <CoordinateDialog onWalk={onWalk} onClose={onClose} />;

  const markers = DEMO_GROUND_MARKERS.filter(({ siteId }) => siteId === site.id);
  const sortedPoints = sortByName(points);
  return (
    <Dialog title={texts.walk} onClose={onClose} isScrollable={false}>
      <SearchField label={t('actions.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={filterByText([...markers, ...sortedPoints], query, ({ name }) => name)}
        keyExtractor={(item) => ('id' in item ? item.id : item.name)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow icon="edit" title={texts.typeCoordinates} onPress={() => setIsTyping(true)} />
        }
        renderItem={({ item }) => (
          <ListRow
            icon={'id' in item ? 'place' : 'push-pin'}
            title={item.name}
            description={'id' in item ? texts.storedPoint : texts.groundMarker}
            onPress={() => {
              onWalk(item);
              onClose();
            }}
          />
        )}
      />
    </Dialog>
  );
}
