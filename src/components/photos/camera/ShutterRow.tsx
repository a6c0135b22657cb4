import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';
import { brandColors } from '@/theme/colors';
import { Button, Row, Text, Touchable } from '../../ui';
import { PhotoThumbnail } from '../PhotoTile';

const SHUTTER_SIZE = 76;
const THUMBNAIL_SIZE = 52;

interface ShutterRowProps {
  /** Of the photos taken so far, oldest first. */
  photoIds: string[];
  isReady: boolean;
  isBusy: boolean;
  onCapture: () => void;
}

export function ShutterRow({ photoIds, isReady, isBusy, onCapture }: ShutterRowProps): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const latestPhoto = useRecord('photos', photoIds.at(-1));
  return (
    <Row>
      <Row isFlexible role="status">
        {latestPhoto && (
          <>
            <Touchable
              aria-label={t('camera.latest')}
              onPress={() => navigation.navigate('Photo', { photoId: latestPhoto.id })}
            >
              <PhotoThumbnail photo={latestPhoto} size={THUMBNAIL_SIZE} />
            </Touchable>
            <Text variant="caption" color="mutedText" style={styles.count}>
              {t('camera.saved', { total: photoIds.length })}
            </Text>
          </>
        )}
      </Row>
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={!isReady || isBusy}
        onPress={() => onCapture()}
        style={styles.ring}
      >
        <View style={styles.disc}>
          {isBusy && <ActivityIndicator aria-hidden color={brandColors.navy} />}
        </View>
      </Touchable>
      <Row isFlexible justify="flex-end">
        <Button variant="text" label={t('camera.done')} onPress={navigation.goBack} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1 },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderRadius: SHUTTER_SIZE / 2,
    borderColor: brandColors.white,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: brandColors.white,
  },
});
