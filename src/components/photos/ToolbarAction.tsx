import type { ReactElement } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Button, IconButton, type IconName } from '../ui';

interface ToolbarActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Shows its label where there is room. */
export function ToolbarAction(props: ToolbarActionProps): ReactElement {
  return useLayoutSize() === 'phone' ? (
    <IconButton {...props} color="accent" />
  ) : (
    <Button {...props} variant="text" />
  );
}
