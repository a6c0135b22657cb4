import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxRow, Column, Row, Text } from '../ui';

interface LayerChecklistProps {
  /** Entity counts by layer name. */
  layerCounts: ReadonlyMap<string, number>;
  excludedLayers: ReadonlySet<string> | undefined;
  onChange: (excludedLayers: ReadonlySet<string>) => void;
}

const INITIAL_ROW_COUNT = 6;
const MIN_HIDDEN_ROW_COUNT = 3;
const ROWS_PER_PAGE = 100;

export function LayerChecklist({ layerCounts, excludedLayers, onChange }: LayerChecklistProps): ReactElement {
  const { t } = useTranslation('cad');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const rowCount = layerCounts.size - rowLimit < MIN_HIDDEN_ROW_COUNT ? layerCounts.size : rowLimit;

  function setLayerIncluded(name: string, isIncluded: boolean): void {
    const layers = new Set(excludedLayers).add(name);
    if (isIncluded) layers.delete(name);
    onChange(layers);
  }

  return (
    <Column gap="none">
      {[...layerCounts].slice(0, rowCount).map(([name, total]) => (
        <Row key={name}>
          <Column isFlexible>
            <CheckboxRow
              label={name}
              isChecked={!excludedLayers?.has(name)}
              onChange={(isChecked) => setLayerIncluded(name, isChecked)}
            />
          </Column>
          <Text variant="numeric" color="mutedText">
            {t('total', { total })}
          </Text>
        </Row>
      ))}
      <Row canWrap>
        {layerCounts.size > rowCount && (
          <Button
            variant="text"
            icon="expand-more"
            label={t('layers.showMore', { total: layerCounts.size - rowCount })}
            onPress={() => setRowLimit(rowCount + ROWS_PER_PAGE)}
          />
        )}
        {layerCounts.size > 3 && (
          <Button
            variant="text"
            label={t(excludedLayers?.size ? 'layers.selectAll' : 'layers.selectNone')}
            onPress={() => onChange(new Set(excludedLayers?.size ? [] : layerCounts.keys()))}
          />
        )}
      </Row>
    </Column>
  );
}
