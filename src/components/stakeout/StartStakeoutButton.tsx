import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNearestUnstaked, type StakeoutEntry } from '@/domain/stakeout/stakeoutList';
import { useLivePositionGetter } from '@/hooks/measurement/useLivePosition';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { MainButton } from '../ui';

/** Starts with the unstaked point that is nearest to the pole. */
export function StartStakeoutButton({ entries }: { entries: StakeoutEntry[] }): ReactElement {
  const { t } = useTranslation('stakeout');
  const { stakePoints } = useStartStakeout();
  const getLivePosition = useLivePositionGetter();
  const designs = entries.map(({ design }) => design);
  return (
    <MainButton
      icon="near-me"
      label={t('list.start')}
      isDisabled={entries.length === 0}
      onPress={() => stakePoints(designs, findNearestUnstaked(entries, getLivePosition() ?? designs[0]))}
    />
  );
}
