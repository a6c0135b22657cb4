import { type PropsWithChildren, type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, IconButton, Row, Text } from '../ui';
import { SIDE_PANEL_WIDTH, TABLET_PANEL_HEIGHT, useMapLayout } from './mapLayout';

interface MapToolPanelProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Icon buttons at the end of the title row. */
  headerActions?: ReactNode;
  /** Adds a close button to the title row. The Escape key also calls it. */
  onClose?: () => void;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** Follows the content. A phone in landscape lacks the height for both, and shows this in a card over the map. */
  notes?: ReactNode;
  /** Lets a bottom card cover the map rather than scroll, for content of which no part may go unseen. */
  canCoverMap?: boolean;
  testID?: string;
}

/** A card at the bottom of the map on an upright phone, and otherwise the panel beside the map. */
export function MapToolPanel({
  title,
  subtitle,
  headerActions,
  onClose,
  actions,
  notes,
  canCoverMap,
  testID,
  children,
}: MapToolPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardId = useId();
  const { arrangement, maxCardHeight, preferredCardHeight, setCardHeight } = useMapLayout();
  const maxHeight = canCoverMap ? maxCardHeight : preferredCardHeight;
  const isLandscape = arrangement === 'landscape';
  const hasNotesCard = isLandscape && notes !== undefined;
  const [panelSize, handlePanelLayout] = useMeasuredSize();
  const [notesSize, handleNotesLayout] = useMeasuredSize();
  const bottomCardSize = arrangement === 'phone' ? panelSize : hasNotesCard && notesSize;
  const coveredHeight = bottomCardSize ? bottomCardSize.height + spacing.sm : 0;
  useLayoutEffect(() => {
    setCardHeight(cardId, coveredHeight);
    return () => setCardHeight(cardId, undefined);
  }, [setCardHeight, cardId, coveredHeight]);
  useMapShortcuts({ Escape: onClose });
  return (
    <>
      <View
        testID={testID}
        style={[styles.panel, styles[arrangement], arrangement === 'phone' && { maxHeight }]}
        onLayout={handlePanelLayout}
      >
        {title ? (
          <Row gap="none" style={[styles.header, isLandscape && styles.shortHeader]}>
            <Column gap="none" isFlexible>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={isLandscape && subtitle ? 1 : 2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="mutedText">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {headerActions}
            {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
          </Row>
        ) : null}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !title && styles.untitledContent]}
        >
          {children}
          {!hasNotesCard && notes}
        </ScrollView>
        {actions ? (
          <Row canWrap style={[styles.actions, isLandscape && styles.shortActions]}>
            {actions}
          </Row>
        ) : null}
      </View>
      {hasNotesCard && (
        <View
          style={[styles.panel, styles.phone, styles.notesCard, { maxHeight }]}
          onLayout={handleNotesLayout}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.notes}>
            {notes}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const FULL_HEIGHT_PANEL = { top: 0, right: 0, bottom: 0, width: SIDE_PANEL_WIDTH, borderLeftWidth: 1 };

const useStyles = createStylesHook((palette) => ({
  panel: { position: 'absolute', borderColor: palette.border, backgroundColor: palette.background },
  phone: {
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.dialog,
    boxShadow: FLOATING_SHADOW,
  },
  tablet: {
    right: 0,
    bottom: 0,
    width: SIDE_PANEL_WIDTH,
    height: TABLET_PANEL_HEIGHT,
    borderLeftWidth: 1,
    borderTopWidth: 1,
  },
  desktop: FULL_HEIGHT_PANEL,
  landscape: FULL_HEIGHT_PANEL,
  notesCard: { right: SIDE_PANEL_WIDTH + spacing.sm },
  notes: { gap: spacing.sm, padding: spacing.sm },
  header: { minHeight: TOUCH_TARGET_SIZE + spacing.sm, padding: spacing.xs, paddingLeft: spacing.md },
  shortHeader: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 0 },
  shortActions: { paddingVertical: 2 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  untitledContent: { paddingTop: spacing.md },
  actions: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
