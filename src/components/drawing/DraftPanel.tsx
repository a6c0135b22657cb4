import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeSelectedVertex, reverseVertices } from '@/domain/features/draftEditing';
import { getMinimumVertexCount } from '@/domain/features/draftPoints';
import { computeEnclosedArea, computeLength } from '@/domain/features/featureGeometry';
import { formatArea, formatLength } from '@/domain/features/featureText';
import type { DraftEditor } from '@/hooks/features/useDraftEditor';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { SideTable } from '../features/SideTable';
import { useMapLayout } from '../map/mapLayout';
import { MapToolPanel } from '../map/MapToolPanel';
import { buildPointOptions } from '../points/pointOptions';
import { Column, ErrorBanner, IconButton, OptionDialog, Row, Text } from '../ui';
import { VertexStrip } from './VertexStrip';

function PointDialog(props: { onSelect: (pointId: string) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation('drawing');
  const points = useSectionRecords('points');
  const options = useMemo(() => buildPointOptions(points), [points]);
  return <OptionDialog {...props} title={t('chooseVertex')} options={options} />;
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" isFlexible>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text variant="numeric">{value}</Text>
    </Column>
  );
}

interface DraftPanelProps {
  editor: DraftEditor;
  /** The last press found nothing to snap to. */
  hasMissed: boolean;
  saveError: unknown;
  onPickPoint: (pointId: string) => void;
}

export function DraftPanel({ editor, hasMissed, saveError, onPickPoint }: DraftPanelProps): ReactElement {
  const { t } = useTranslation('drawing');
  const { isHandheld } = useMapLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const { draft, setDraft, editedFeature, validationError } = editor;
  const { type, selectedIndex } = draft;
  const names = editor.points.map((point) => point?.name ?? t('missingVertex'));
  const points = editor.points.filter((point) => point !== undefined);

  function getHint(): string | undefined {
    if (hasMissed) return t('missedHint');
    if (names.length === 0) return undefined;
    return selectedIndex < 0 ? t('prependHint') : t('insertHint', { name: names[selectedIndex] });
  }

  return (
    <MapToolPanel
      title={editedFeature?.name ?? t(`tools.${type}`)}
      subtitle={getHint()}
      headerActions={
        <>
          <IconButton
            icon="swap-horiz"
            color="accent"
            label={t('reverse')}
            isDisabled={names.length < 2}
            onPress={() => setDraft(reverseVertices(draft))}
          />
          <IconButton
            icon="playlist-add"
            color="accent"
            label={t('chooseVertex')}
            onPress={() => setIsChoosing(true)}
          />
        </>
      }
      testID="draft-panel"
    >
      {names.length === 0 ? (
        <Text variant="secondary" color="mutedText">
          {t('startHint')}
        </Text>
      ) : (
        <>
          <Row gap="xs">
            <VertexStrip
              names={names}
              selectedIndex={selectedIndex}
              onSelect={(index) => setDraft({ ...draft, selectedIndex: index })}
            />
            <IconButton
              icon="backspace"
              color="accent"
              label={t('removeVertex')}
              isDisabled={selectedIndex < 0}
              onPress={() => setDraft(removeSelectedVertex(draft))}
            />
          </Row>
          <ErrorBanner
            error={names.length < getMinimumVertexCount(type) ? undefined : (validationError ?? saveError)}
          />
          {points.length === names.length && (
            <Row>
              <Figure
                label={t(type === 'polygon' ? 'fields.perimeter' : 'fields.length')}
                value={formatLength(computeLength(type, points))}
              />
              {type === 'polygon' && (
                <Figure
                  label={t('fields.area')}
                  value={formatArea(computeEnclosedArea(points), editedFeature?.lot?.land_category)}
                />
              )}
            </Row>
          )}
          {!isHandheld && points.length > 1 && <SideTable type={type} points={points} />}
        </>
      )}
      {isChoosing && <PointDialog onSelect={onPickPoint} onClose={() => setIsChoosing(false)} />}
    </MapToolPanel>
  );
}
