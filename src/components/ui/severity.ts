import type { ColorName } from '@/theme/colors';
import type { IconName } from './Icon';

export type Severity = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** Each severity has an icon, so that colour is never the only signal. */
export const SEVERITY_APPEARANCE: Record<Severity, { icon: IconName; content: ColorName; fill: ColorName }> =
  {
    neutral: { icon: 'remove', content: 'mutedText', fill: 'mutedSurface' },
    info: { icon: 'info-outline', content: 'accent', fill: 'accentSurface' },
    success: { icon: 'check-circle', content: 'success', fill: 'successSurface' },
    warning: { icon: 'warning', content: 'warning', fill: 'warningSurface' },
    danger: { icon: 'error', content: 'danger', fill: 'dangerSurface' },
  };
