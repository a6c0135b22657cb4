import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Icon, OptionDialog, Text, Touchable } from '../ui';

export function SectionSelector({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const { section, canEditSection } = useOpenSite();
  return (
    <Touchable
      testID="section-selector"
      aria-label={`${t('section')}: ${section.name}`}
      onPress={onPress}
      style={styles.selector}
    >
      <Column gap="none" style={styles.texts}>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {section.name}
        </Text>
        {!canEditSection && (
          <Text variant="caption" color="mutedText">
            {t('readOnly')}
          </Text>
        )}
      </Column>
      <Icon name="arrow-drop-down" />
    </Touchable>
  );
}

export function SectionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('sites');
  const { section, sections, selectSection } = useOpenSite();
  const options = sections.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <OptionDialog
      title={t('section')}
      options={options}
      value={section.id}
      onSelect={selectSection}
      onClose={onClose}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  selector: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.mutedSurface,
  },
  texts: { flexShrink: 1 },
  name: { fontSize: 16 },
}));
