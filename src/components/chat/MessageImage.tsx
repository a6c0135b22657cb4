import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '@/theme/metrics';
import { MediaImage } from '../media/MediaImage';
import { UploadNotice } from '../media/UploadNotice';
import { Touchable } from '../ui';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function MessageImage({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <>
      <Touchable
        aria-label={t('openImage')}
        onPress={() => navigation.navigate('ChatImage', { storagePath: path })}
        style={styles.frame}
      >
        <MediaImage path={path} label={t('image')} fit="cover" />
      </Touchable>
      <UploadNotice paths={[path]} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: 240, height: 180, maxWidth: '100%', borderRadius: radii.chip, overflow: 'hidden' },
});
