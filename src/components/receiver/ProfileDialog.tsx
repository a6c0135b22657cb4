import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { profileInputSchema } from '@/hooks/receiver/receiverInputSchemas';
import type { ProfileEditor } from '@/hooks/receiver/useReceiverProfiles';
import { COORDINATE_EPOCHS, CORRECTION_MODES } from '@/types/receiverProfile';
import { Banner, ChoiceChips, FormDialog } from '../ui';
import { CasterFields } from './CasterFields';

export function ProfileDialog({ deviceName, initialInput, onSubmit, onClose }: ProfileEditor): ReactElement {
  const { t } = useTranslation('receiver');
  const form = useSchemaForm(profileInputSchema, initialInput);
  const { value: mode, onChange: setMode } = useController({ control: form.control, name: 'mode' }).field;
  const {
    field: { value: epoch, onChange: setEpoch },
    fieldState: epochState,
  } = useController({ control: form.control, name: 'coordinate_epoch' });
  return (
    <FormDialog
      title={deviceName}
      form={form}
      submitLabel={t('profile.saveAndConnect')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('profile.mode')}
        hint={t(`modeHint.${mode}`)}
        options={CORRECTION_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode !== 'clas' && (
        <ChoiceChips
          label={t('epoch.label')}
          hint={t(`epochHint.${epoch ?? 'unselected'}`)}
          errorMessage={epochState.error?.message}
          options={COORDINATE_EPOCHS.map((value) => ({ value, label: t(`epoch.${value}`) }))}
          value={epoch}
          onChange={setEpoch}
        />
      )}
      {mode === 'ntrip' && <CasterFields form={form} />}
      {/* On a phone the epoch's own error is scrolled out of view by the time the form is submitted. */}
      {mode === 'ntrip' && epochState.error && <Banner severity="danger" message={t('epoch.missing')} />}
    </FormDialog>
  );
}
