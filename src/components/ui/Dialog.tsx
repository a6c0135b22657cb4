import type { ReactElement } from 'react';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { NotificationHost } from './NotificationHost';

/** A centred card for details and decisions. It is open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return <DialogFrame {...props} overlay={<NotificationHost />} />;
}
