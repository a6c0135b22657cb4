import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPointDialog } from '@/components/points/NewPointDialog';
import { PointSelectionPanel } from '@/components/points/PointSelectionPanel';
import { PointTable } from '@/components/points/PointTable';
import { Column, IconButton, Page } from '@/components/ui';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecordLookup, useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function PointsScreen(): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const isPhone = useLayoutSize() === 'phone';
  const { section, canEditSection } = useOpenSite();
  const points = useSectionRecords('points');
  const findPoint = useRecordLookup('points');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const selectedPoints = useMemo(
    () => selectedIds.flatMap((id) => findPoint(id) ?? []),
    [selectedIds, findPoint],
  );
  return (
    <Page
      title={t('title')}
      subtitle={`${section.name} · ${t('table.count', { total: points.length })}`}
      width="full"
      isScrollable={false}
      headerActions={
        canEditSection && <IconButton icon="add" label={t('addManually')} onPress={() => setIsAdding(true)} />
      }
    >
      <Column gap="none" isFlexible style={!isPhone && { flexDirection: 'row' }}>
        <PointTable
          points={points}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onOpenPoint={isPhone ? ({ id }) => navigation.navigate('PointDetails', { pointId: id }) : undefined}
        />
        {points.length > 0 && (
          <PointSelectionPanel points={selectedPoints} onClear={() => setSelectedIds([])} />
        )}
      </Column>
      {isAdding && <NewPointDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
