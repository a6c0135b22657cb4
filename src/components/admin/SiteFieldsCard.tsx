import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/admin/useAdminApi';
import type { Site } from '@/types/directory';
import { Card, DetailRow, IconButton, Text } from '../ui';
import { SiteFieldsDialog } from './SiteFieldsDialog';
import { useZoneOptions } from './useZoneOptions';

export function SiteFieldsCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation('admin');
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const zone = useZoneOptions()[site.plane_zone - 1];
  return (
    <Card
      title={t('site.title')}
      actions={
        <IconButton
          icon="edit"
          color="accent"
          label={t('site.edit')}
          isDisabled={isOffline}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <DetailRow label={t('site.name')} value={site.name} />
      <DetailRow
        label={t('site.zone')}
        value={
          <>
            <Text>{zone.label}</Text>
            <Text variant="secondary" color="mutedText">
              {zone.description}
            </Text>
          </>
        }
      />
      <DetailRow label={t('site.geoid')} value={site.geoid_model} />
      {isEditing && <SiteFieldsDialog site={site} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
