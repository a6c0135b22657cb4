import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetButton } from '@/components/sheets/SheetButton';
import { StakeoutCard } from '@/components/stakeout/StakeoutCard';
import { StartStakeoutButton } from '@/components/stakeout/StartStakeoutButton';
import { EmptyState, MainButton, Page, Row, SplitColumns } from '@/components/ui';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useSectionStakeoutList } from '@/hooks/stakeout/useStakeoutEntries';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';

export function StakeoutListScreen(): ReactElement {
  const { t } = useTranslation('stakeout');
  const { section } = useOpenSite();
  const { pickTarget } = useStartStakeout();
  const entries = useSectionStakeoutList();
  const designs = entries.filter(({ state }) => state !== 'existing');
  const markers = entries.filter(({ state }) => state === 'existing');
  const designList =
    designs.length === 0 ? (
      <EmptyState icon="push-pin" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    ) : (
      <>
        <StakeoutCard title={t('list.designs')} entries={designs} />
        <Row>
          <SheetButton kind="staking" />
        </Row>
      </>
    );
  return (
    <Page
      title={t('list.title')}
      subtitle={section.name}
      width={markers.length > 0 ? 'wide' : 'narrow'}
      actions={
        <>
          <MainButton variant="secondary" label={t('list.pickOnMap')} onPress={pickTarget} />
          <StartStakeoutButton entries={designs} />
        </>
      }
    >
      {markers.length > 0 ? (
        <SplitColumns
          left={designList}
          right={<StakeoutCard title={t('list.markers')} entries={markers} />}
        />
      ) : (
        designList
      )}
    </Page>
  );
}
