import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, type IconColor, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowTextProps {
  title: string;
  description?: string;
}

export function RowText({ title, description }: RowTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <Text>{title}</Text>
      {description ? (
        <Text variant="secondary" color="mutedText">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

interface ListRowProps extends RowTextProps {
  icon?: IconName;
  iconColor?: IconColor;
  onPress?: () => void;
  /** Not interactive; at the end of the row. A pressable row has a chevron by default. */
  indicator?: ReactNode;
  /** Buttons after the row, outside its touch target. */
  actions?: ReactNode;
  /** In a list beside the details of one item: whether this is that item. */
  isSelected?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  description,
  icon,
  iconColor = 'accent',
  onPress,
  indicator,
  actions,
  isSelected,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <RowText title={title} description={description} />
      {indicator === undefined && onPress ? <Icon name="chevron-right" color="mutedText" /> : indicator}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Touchable
          aria-current={isSelected}
          onPress={() => onPress()}
          style={[
            styles.content,
            isSelected !== undefined && styles.selectable,
            isSelected && styles.selected,
          ]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: palette.border },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectable: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: palette.accentSurface },
  text: { flexGrow: 1, flexShrink: 1 },
}));
