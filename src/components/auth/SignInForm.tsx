import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { emailSchema } from '@/types/directory';
import { Banner, Button, Column, ErrorBanner, Form, FormTextField } from '../ui';

const signInFormSchema = z.object({ email: emailSchema });

/** With `fixedEmail`, only that member can sign in. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { codeRecipient, isBusy, error, requestCode, showCodePage, restartSignIn } = useSignIn();
  const form = useSchemaForm(signInFormSchema, { email: fixedEmail ?? '' });
  const submitForm = form.handleSubmit(({ email }) => requestCode(email));

  if (codeRecipient !== undefined) {
    return (
      <Column gap="lg">
        <Banner
          severity="info"
          title={t('codeSent.title')}
          message={t('codeSent.message', { email: codeRecipient })}
        />
        <ErrorBanner error={error} />
        <Button label={t('codeSent.open')} isBusy={isBusy} onPress={showCodePage} />
        <Button variant="text" label={t('codeSent.restart')} isDisabled={isBusy} onPress={restartSignIn} />
      </Column>
    );
  }
  return (
    <Column gap="lg">
      <Form onSubmit={submitForm}>
        <FormTextField
          control={form.control}
          name="email"
          label={t('email')}
          hint={t('instruction')}
          readOnly={fixedEmail !== undefined}
          inputMode="email"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </Form>
      <ErrorBanner error={error} />
      <Button label={t('continue')} isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
