import type { ComponentProps, ReactElement } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Button } from './Button';

/** A button of a page's action bar, which fills the bar on a phone. */
export function MainButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button {...props} style={useLayoutSize() === 'phone' && { flexGrow: 1 }} />;
}
