import type { PropsWithChildren, ReactElement } from 'react';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Row } from './Stack';

/** The row of filters and actions at the top of a site tab. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <Row style={styles.toolbar}>{children}</Row>;
}

const useStyles = createStylesHook((palette) => ({
  toolbar: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
