import { useNavigation } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createStylesHook, type Tone, ToneContext } from '@/theme/usePalette';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const MAX_WIDTHS = { narrow: 720, wide: 1200, full: undefined } as const;

/** The default `status` of the pages inside its provider. */
export const PageStatusContext = createContext<ReactNode>(null);
/** A bar below the title of the pages inside its provider. */
export const PageNoticeContext = createContext<ReactNode>(null);

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Icon buttons at the end of the title bar. */
  headerActions?: ReactNode;
  /** The main buttons, which stay in view below the content. */
  actions?: ReactNode;
  /** A readout in the lower right corner, after `actions`. */
  status?: ReactNode;
  /** `full` also removes the padding. */
  width?: keyof typeof MAX_WIDTHS;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  hasBackButton?: boolean;
}

function PageHeader({
  title,
  subtitle,
  headerActions,
  width = 'narrow',
  hasBackButton = true,
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <Row gap="xs" style={[styles.centered, styles.headerRow, { maxWidth: MAX_WIDTHS[width] }]}>
        {hasBackButton && (
          <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigation.goBack} />
        )}
        <View style={[styles.flexible, !hasBackButton && styles.leadingTitle]}>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="mutedText" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerActions}
      </Row>
    </SafeAreaView>
  );
}

function PageBody({
  actions,
  status,
  width = 'narrow',
  isScrollable = true,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const widthStyle = [styles.centered, { maxWidth: MAX_WIDTHS[width] }];
  const contentStyle = [widthStyle, width !== 'full' && styles.padded];
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.body}>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.growing]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.flexible]}>{children}</View>
      )}
      {actions || status ? (
        <View style={styles.actionBar}>
          <Row canWrap justify="flex-end" style={[widthStyle, styles.actions]}>
            {actions}
            {status}
          </Row>
        </View>
      ) : null}
    </SafeAreaView>
  );
}

/** The frame of every screen outside the site's tabs: a navy title bar, the content and the main buttons. */
export function Page(props: PageProps): ReactElement {
  const styles = useStyles();
  const defaultStatus = use(PageStatusContext);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
      <ToneContext value="navy">
        <PageHeader {...props} />
      </ToneContext>
      {use(PageNoticeContext)}
      <ToneContext value={props.tone ?? 'content'}>
        <PageBody {...props} status={props.status === undefined ? defaultStatus : props.status} />
      </ToneContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  centered: { width: '100%', alignSelf: 'center' },
  header: { backgroundColor: brandColors.navy },
  headerRow: { minHeight: 56, padding: spacing.xs },
  leadingTitle: { paddingLeft: spacing.md },
  body: { flex: 1, backgroundColor: palette.background },
  padded: { gap: spacing.lg, padding: spacing.lg },
  actionBar: { borderTopWidth: 1, borderColor: palette.border },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
