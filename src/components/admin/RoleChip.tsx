import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@/types/directory';
import { type IconName, StatusChip } from '../ui';

const ROLE_ICONS: Record<Role | 'admin', IconName> = {
  viewer: 'visibility',
  editor: 'edit',
  manager: 'engineering',
  admin: 'admin-panel-settings',
};

export function RoleChip({ role }: { role: Role | 'admin' | 'mixed' | null }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  if (role === null) return <StatusChip severity="neutral" label={t('access.none')} />;
  if (role === 'mixed') return <StatusChip severity="info" icon="rule" label={t('access.mixed')} />;
  return <StatusChip severity="info" icon={ROLE_ICONS[role]} label={t(`common:roles.${role}`)} />;
}
