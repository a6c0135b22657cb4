import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook, ToneContext } from '@/theme/usePalette';
import { FormContext } from './Form';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { Row } from './Stack';
import { Text } from './Text';

export interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Icon buttons before the close button. */
  headerActions?: ReactNode;
  /** Buttons that stay in view below the content. */
  actions?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  testID?: string;
}

function DialogCard({
  title,
  onClose,
  headerActions,
  actions,
  isScrollable = true,
  testID,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        testID={testID}
        style={[styles.card, { marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg }]}
      >
        <Row gap="none" align="flex-start" style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
          {headerActions}
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </Row>
        {isScrollable ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {actions ? (
          <Row canWrap justify="flex-end" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The modal window and card of a dialog. `overlay` is drawn above the card, inside the same window. */
export function DialogFrame({ overlay, ...props }: DialogProps & { overlay?: ReactNode }): ReactElement {
  return (
    <ModalWindow title={props.title} onClose={props.onClose}>
      <ToneContext value="content">
        <FormContext value={undefined}>
          <DialogCard {...props} />
        </FormContext>
        {overlay}
      </ToneContext>
    </ModalWindow>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: brandColors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 500,
    flexShrink: 1,
    borderRadius: radii.dialog,
    // In dark mode the scrim alone does not show the card's edge.
    boxShadow: `0 0 0 1px ${palette.border}`,
    backgroundColor: palette.background,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1, paddingTop: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  shrinkable: { flexShrink: 1 },
  actions: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
