import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Button, Column, DetailRow, Icon, Section, Text } from '../../ui';

interface FileChooserProps {
  drop: { isAvailable: boolean; isDragging: boolean };
  onPickFile: () => void;
  onPaste: () => void;
}

const FORMAT_GROUPS = ['coordinates', 'drawings', 'parcelMaps'] as const;

export function FileChooser({ drop, onPickFile, onPaste }: FileChooserProps): ReactElement {
  const { t } = useTranslation('cad');
  const styles = useStyles();
  const canDrop = useLayoutSize() !== 'phone' && drop.isAvailable;
  return (
    <>
      <Column align="center" style={[styles.zone, drop.isDragging && styles.activeZone]}>
        <Icon name="upload-file" size={48} color="accent" />
        <Text variant="heading" style={styles.centered}>
          {t(canDrop ? 'import.dropFile' : 'import.chooseSource')}
        </Text>
        <Column gap="sm" style={styles.buttons}>
          <Button icon="folder-open" label={t('import.pickFile')} onPress={onPickFile} />
          <Button variant="secondary" icon="content-paste" label={t('paste.title')} onPress={onPaste} />
        </Column>
      </Column>
      <Section title={t('import.formats.title')}>
        <Column gap="none">
          {FORMAT_GROUPS.map((group) => (
            <DetailRow
              key={group}
              label={t(`import.formats.${group}.label`)}
              value={t(`import.formats.${group}.names`)}
            />
          ))}
        </Column>
        <Text variant="secondary" color="mutedText">
          {t('import.formats.hint')}
        </Text>
      </Section>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  zone: {
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  activeZone: { borderStyle: 'solid', borderColor: palette.accent, backgroundColor: palette.accentSurface },
  centered: { textAlign: 'center' },
  buttons: { width: '100%', maxWidth: 300 },
}));
