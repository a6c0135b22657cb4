import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBackgroundLayerId, type ImageBackground } from '@/domain/backgrounds/imageBackgrounds';
import { formatDate } from '@/domain/text/dates';
import { useShowBounds } from '@/hooks/backgrounds/useShowBounds';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import { useMediaLibrary } from '@/hooks/media/useMediaLibrary';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useNotifications } from '@/hooks/useNotifications';
import { translateError } from '@/i18n/messages';
import { radii } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { Background } from '@/types/records/background';
import { UploadNotice } from '../media/UploadNotice';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { Banner, Button, Card, Column, Icon, Row, StatusChip, Text } from '../ui';

interface BackgroundCardProps extends PropsWithChildren {
  background: Background;
  thumbnail: ReactNode;
  status?: ReactNode;
}

export function BackgroundCard({
  background,
  thumbnail,
  status,

  children,
}: BackgroundCardProps): ReactElement {
  const { t } = useTranslation('backgrounds');
  const styles = useStyles();
  const library = useMediaLibrary();
  const getMemberName = useMemberName();
  const showBounds = useShowBounds();
  const { showError } = useNotifications();
  const [settings, setSettings] = useLayerSettings(getBackgroundLayerId(background));
  const { name, type, storage_path: path } = background;

  function showOnMap(): void {
    setSettings({ ...settings, isHidden: false });
    showBounds(background.bounds);
  }

  return (
    <Card testID="background-card">
      <Row gap="md" align="flex-start">
        <View style={styles.thumbnail}>{thumbnail}</View>
        <Column gap="none" isFlexible>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary">{t(`types.${type}`)}</Text>
          <Text variant="caption" color="mutedText">
            {`${formatDate(background.updated_at)} · ${getMemberName(background.owner_id)}`}
          </Text>
        </Column>
        <DeleteRecordButton
          table="backgrounds"
          record={background}
          title={t('delete.title', { name })}
          message={t('delete.message')}
          onDeleted={() => path && library.removeFiles([path]).catch(showError)}
        />
      </Row>
      {children}
      <Row canWrap>
        {status}
        <Button
          variant="text"
          icon="map"
          label={t('showOnMap')}
          style={styles.mapButton}
          onPress={showOnMap}
        />
      </Row>
    </Card>
  );
}

export function ImageBackgroundCard({ background }: { background: ImageBackground }): ReactElement {
  const { t, i18n } = useTranslation('backgrounds');
  const { uri, error } = useMediaUri(background.storage_path);
  return (
    <BackgroundCard
      background={background}
      thumbnail={
        uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel={t('preview')}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={error ? 'cloud-off' : 'image'} color="mutedText" />
        )
      }
      status={
        <>
          {uri !== undefined && (
            <StatusChip severity="success" icon="offline-pin" label={t('availableOffline')} />
          )}
          {!uri && !error && <StatusChip severity="info" icon="cloud-download" label={t('downloading')} />}
          <UploadNotice paths={[background.storage_path]} />
        </>
      }
    >
      {error !== undefined && <Banner severity="warning" message={translateError(i18n, error)} />}
    </BackgroundCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: palette.border,
    backgroundColor: palette.mutedSurface,
  },
  mapButton: { marginLeft: 'auto' },
}));
