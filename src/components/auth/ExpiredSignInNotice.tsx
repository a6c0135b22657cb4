import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '@/hooks/auth/useSession';
import { useMember } from '@/hooks/directory/useDirectory';
import { spacing } from '@/theme/metrics';
import { createStylesHook, ToneContext } from '@/theme/usePalette';
import { Button, Dialog, Icon, Row, Text } from '../ui';
import { SignInForm } from './SignInForm';

function NoticeBar(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { email } = useMember();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <Row>
        <Icon name="warning" size={20} color="warning" />
        <Text role="alert" variant="secondary" style={styles.message}>
          {t('expired.notice')}
        </Text>
        <Button variant="text" label={t('expired.action')} onPress={() => setIsOpen(true)} />
      </Row>
      {isOpen && (
        <Dialog title={t('expired.action')} onClose={() => setIsOpen(false)}>
          <Text>{t('expired.message')}</Text>
          <SignInForm fixedEmail={email ?? undefined} />
        </Dialog>
      )}
    </SafeAreaView>
  );
}

/** Shows a bar above `children` while the credentials are lost. The member keeps working from the cache. */
export function ExpiredSignInNotice({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const isExpired = session.status === 'signed_in' && session.credentialStatus === 'lost';
  return (
    <>
      <ToneContext value="navy">{isExpired && <NoticeBar />}</ToneContext>
      {/* Below the bar, the screens have no top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { paddingLeft: spacing.md, backgroundColor: palette.warningSurface },
  message: { flex: 1 },
}));
