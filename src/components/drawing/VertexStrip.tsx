import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Text, Touchable, VirtualList, type VirtualListRef } from '../ui';

interface VertexStripProps {
  names: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The vertices of a draft in their order, scrolled to the selected one. */
export function VertexStrip({ names, selectedIndex, onSelect }: VertexStripProps): ReactElement {
  const { t } = useTranslation('drawing');
  const styles = useStyles();
  const listRef = useRef<VirtualListRef<string>>(null);
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: Math.max(0, selectedIndex), viewPosition: 0.5 });
  }, [selectedIndex]);
  return (
    <View role="radiogroup" aria-label={t('vertices')} style={styles.strip}>
      <VirtualList
        ref={listRef}
        horizontal
        data={names}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <Touchable
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.chip, index === selectedIndex && styles.selected]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.5}
              color={index === selectedIndex ? 'onPrimary' : 'text'}
            >
              {item}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { flex: 1, minWidth: 0, height: TOUCH_TARGET_SIZE },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
