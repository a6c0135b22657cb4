import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressMatrix } from '@/components/progress/ProgressMatrix';
import { OnHoldChip, SiteProgress } from '@/components/sites/SiteProgress';
import { Button, Column, EmptyState, IconButton, Text, Toolbar } from '@/components/ui';
import { summarizeProgress } from '@/domain/progress/progressSummary';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useProcesses } from '@/hooks/progress/useProcesses';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const { sections, siteRole } = useOpenSite();
  const memberId = useDirectory().roles.id;
  const processes = useProcesses();
  const cells = useSiteRecords('progress_cells');
  const { percent, onHoldCount } = useMemo(
    () =>
      summarizeProgress(
        sections.map(({ id }) => id),
        processes,
        cells,
        memberId,
      ),
    [sections, processes, cells, memberId],
  );
  const isPhone = useLayoutSize() === 'phone';
  const isManager = siteRole === 'manager';
  const editButtonProps = {
    icon: 'edit-note',
    label: t('processes.title'),
    onPress: () => navigation.navigate('Processes'),
  } as const;

  if (processes.length === 0) {
    return (
      <EmptyState
        icon="checklist"
        title={t('empty.title')}
        message={t(isManager ? 'empty.manager' : 'empty.member')}
      >
        {isManager && <Button {...editButtonProps} />}
      </EmptyState>
    );
  }
  return (
    <Column gap="none" isFlexible>
      <Toolbar>
        <Text variant="label">{t('overall')}</Text>
        <Column isFlexible>
          <SiteProgress percent={percent} />
        </Column>
        <OnHoldChip onHoldCount={onHoldCount} />
        {isManager &&
          (isPhone ? (
            <IconButton {...editButtonProps} />
          ) : (
            <Button variant="secondary" {...editButtonProps} />
          ))}
      </Toolbar>
      <ProgressMatrix processes={processes} />
    </Column>
  );
}
