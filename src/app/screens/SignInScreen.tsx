import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignInForm } from '@/components/auth/SignInForm';
import { BrandMark } from '@/components/brand/BrandMark';
import { Column, Text } from '@/components/ui';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="xxl" style={styles.column}>
            <BrandMark />
            <SignInForm />
            <Text variant="secondary" color="mutedText" style={styles.note}>
              {t('accountNote')}
            </Text>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.mutedSurface },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  column: { width: '100%', maxWidth: 400 },
  note: { textAlign: 'center' },
}));
