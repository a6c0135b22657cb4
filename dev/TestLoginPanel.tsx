import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, ErrorBanner, Row, Text } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';
import { ToneContext } from '@/theme/usePalette';
import { signInAsTestMember } from './backend/testLogin';
import { DEMO_MEMBERS } from './demo/demoSites';

const TEXTS = {
  ja: { title: '開発用テストログイン', inbox: '受信箱' },
  en: { title: 'Test logins (development)', inbox: 'Mail inbox' },
};
const ROLE_NAMES = Object.keys(DEMO_MEMBERS) as (keyof typeof DEMO_MEMBERS)[];

function TestLoginButtons(): ReactElement {
  const { t } = useTranslation();
  const texts = TEXTS[useLanguage()];
  const services = useServices();
  const signIn = useAsyncAction((memberId: string) => signInAsTestMember(services, memberId));

  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <Row>
        <Text variant="label">{texts.title}</Text>
        <Button
          variant="text"
          icon="inbox"
          label={texts.inbox}
          onPress={() => Linking.openURL('http://127.0.0.1:8025/')}
        />
      </Row>
      <ErrorBanner error={signIn.error} />
      <Row canWrap justify="center" gap="xs">
        {ROLE_NAMES.map((role) => (
          <Button
            key={role}
            variant="secondary"
            label={t(`roles.${role}`)}
            isDisabled={signIn.isBusy}
            onPress={() => signIn.run(DEMO_MEMBERS[role].id)}
            style={styles.button}
          />
        ))}
      </Row>
    </SafeAreaView>
  );
}

export function TestLoginPanel(): ReactElement {
  return (
    <ToneContext value="navy">{useSession().status === 'signed_out' && <TestLoginButtons />}</ToneContext>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  button: { paddingHorizontal: spacing.md },
});
