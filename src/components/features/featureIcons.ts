import type { FeatureType } from '@/types/records/feature';
import type { IconName } from '../ui';

export const FEATURE_ICONS: Record<FeatureType, IconName> = {
  line: 'timeline',
  polygon: 'pentagon',
  pipe: 'plumbing',
  tin: 'terrain',
};
