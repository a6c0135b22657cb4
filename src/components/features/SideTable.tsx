import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeGradePerMille, listSides } from '@/domain/features/featureGeometry';
import { computeDistance } from '@/domain/geometry/plane';
import type { Side } from '@/domain/geometry/ring';
import { formatMeters, formatSigned } from '@/domain/text/numbers';
import type { OutlineType } from '@/types/featureDraft';
import type { NamedPosition } from '@/types/primitives';
import { DataTable, type TableColumn, Text } from '../ui';

const MAX_ROW_COUNT = 100;

function formatGrade(side: Side<NamedPosition>): string {
  const grade = computeGradePerMille(...side);
  return grade === undefined ? '—' : formatSigned(grade, 1);
}

export function SideTable({ type, points }: { type: OutlineType; points: NamedPosition[] }): ReactElement {
  const { t } = useTranslation('drawing');
  const sides = listSides(type, points);
  const columns: TableColumn<Side<NamedPosition>>[] = [
    {
      title: t('sides.side'),
      width: 140,
      renderCell: ([start, end]) => <Text variant="secondary">{`${start.name} → ${end.name}`}</Text>,
    },
    {
      title: t('sides.length'),
      width: 84,
      isNumeric: true,
      renderCell: (side) => formatMeters(computeDistance(...side)),
    },
    ...(type === 'pipe'
      ? [{ title: t('sides.gradient'), width: 82, isNumeric: true, renderCell: formatGrade }]
      : []),
  ];
  return (
    <>
      <DataTable label={t('sides.title')} columns={columns} items={sides.slice(0, MAX_ROW_COUNT)} />
      {sides.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="mutedText">
          {t('sides.more', { total: sides.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
