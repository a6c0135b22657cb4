import type { ReactElement } from 'react';
import { getPositionKey } from '@/domain/geometry/vector';
import { useStakeoutSession } from '@/hooks/stakeout/useStakeoutSession';
import { LineStakeoutPanel } from './LineStakeoutPanel';
import { PointStakeoutPanel } from './PointStakeoutPanel';
import { StakeoutSetupPanel } from './StakeoutSetupPanel';

export function StakeoutTool(): ReactElement {
  const { session, selectTarget } = useStakeoutSession();
  if (!session) return <StakeoutSetupPanel />;
  if (session.mode === 'point') return <PointStakeoutPanel session={session} onSelectTarget={selectTarget} />;
  const [start, end] = session.targets;
  return <LineStakeoutPanel key={session.targets.map(getPositionKey).join(' ')} start={start} end={end} />;
}
