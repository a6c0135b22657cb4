import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, OptionDialog, Text, Touchable } from '../ui';

export function SectionSelector(): ReactElement {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const { section, sections, selectSection, canEditSection } = useOpenSite();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="section-selector"
        aria-label={`${t('section')}: ${section.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.selector}
      >
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {section.name}
        </Text>
        {!canEditSection && (
          <Text variant="caption" color="mutedText">
            {t('readOnly')}
          </Text>
        )}
        <Icon name="arrow-drop-down" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={t('section')}
          options={sections.map(({ id, name }) => ({ value: id, label: name }))}
          value={section.id}
          onSelect={selectSection}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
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
  name: { flexShrink: 1, fontSize: 16 },
}));
