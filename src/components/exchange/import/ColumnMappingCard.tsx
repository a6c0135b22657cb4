import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assignColumn,
  COLUMN_ROLES,
  type ColumnRole,
  inferColumnMapping,
} from '@/domain/cad/csv/columnMapping';
import { type DelimitedTable, isNumberLike, type TableRow } from '@/domain/cad/csv/delimitedTable';
import type { SourceDrawing, TableSettings } from '@/domain/exchange/readSource';
import { abbreviateValue } from '@/domain/text/abbreviation';
import { Card, Column, DataTable, Row, SelectField, type TableColumn } from '../../ui';
import { UnitChips } from '../UnitChips';

interface ColumnMappingCardProps {
  table: DelimitedTable;
  settings: TableSettings;
  /** Undefined while the table cannot be read with `settings`. */
  drawing: SourceDrawing | undefined;
  onChange: (settings: TableSettings) => void;
}

const SAMPLE_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 50;
const NO_COLUMN = -1;

export function ColumnMappingCard({
  table,
  settings,
  drawing,
  onChange,
}: ColumnMappingCardProps): ReactElement {
  const { t } = useTranslation('cad');
  const inferredMapping = useMemo(() => inferColumnMapping(table), [table]);
  const mapping: NonNullable<TableSettings['mapping']> = settings.mapping ?? inferredMapping ?? {};
  const firstDataIndex = table.rows.findIndex(({ cells }) => cells.filter(isNumberLike).length >= 2);
  const sampleStart = Math.max(0, firstDataIndex - 1);
  const rows = table.rows.slice(sampleStart, sampleStart + SAMPLE_ROW_COUNT);
  const indexes = [...Array(Math.min(table.columnCount, MAX_COLUMN_COUNT)).keys()];

  const options = indexes.map((value) => ({
    value,
    label: t('columns.column', { number: value + 1 }),
    description: abbreviateValue(rows.map(({ cells }) => cells[value]).join(', ')),
  }));
  const columns = options.map<TableColumn<TableRow>>(({ value, label }) => {
    const role = COLUMN_ROLES.find((candidate) => mapping[candidate] === value);
    return {
      title: `${label}\n${role ? t(`columns.${role}`) : '—'}`,
      width: 112,
      isNumeric: rows.some(({ cells }) => isNumberLike(cells[value])),
      renderCell: ({ cells }) => abbreviateValue(cells[value] ?? ''),
    };
  });

  function selectColumn(role: ColumnRole, index: number): void {
    onChange({ ...settings, mapping: assignColumn(mapping, role, index === NO_COLUMN ? undefined : index) });
  }

  return (
    <Card title={t('columns.title')}>
      <DataTable label={t('columns.sample')} columns={columns} items={rows} />
      <Row canWrap align="flex-start">
        {COLUMN_ROLES.map((role) => (
          <Column key={role} style={{ flexGrow: 1, flexBasis: 130 }}>
            <SelectField
              label={t(`columns.${role}`)}
              options={
                role === 'x' || role === 'y'
                  ? options
                  : [{ value: NO_COLUMN, label: t('columns.none') }, ...options]
              }
              value={mapping[role] ?? NO_COLUMN}
              onChange={(index) => selectColumn(role, index)}
            />
          </Column>
        ))}
      </Row>
      <UnitChips
        units={drawing?.unitHint && [drawing.unitHint]}
        value={drawing?.unitHint ?? settings.unit ?? (drawing && 'm')}
        hint={t('columns.unitHint')}
        onChange={(unit) => onChange({ ...settings, unit })}
      />
    </Card>
  );
}
