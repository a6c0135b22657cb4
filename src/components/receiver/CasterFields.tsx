import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listMountpoints, type Mountpoint } from '@/domain/ntrip/sourceTable';
import { formatFixed } from '@/domain/text/numbers';
import {
  normalizeProfileInput,
  type ProfileInput,
  type ProfileOutput,
  socketAddressInputSchema,
} from '@/hooks/receiver/receiverInputSchemas';
import { useApproximatePositionGetter } from '@/hooks/receiver/useApproximatePositionGetter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import {
  Banner,
  Button,
  CheckboxRow,
  type ChoiceOption,
  Column,
  ErrorBanner,
  FormNumberField,
  FormTextField,
  OptionDialog,
  Row,
} from '../ui';

interface CasterFieldsProps {
  form: UseFormReturn<ProfileInput, unknown, ProfileOutput>;
}

function MountpointPicker({ form }: CasterFieldsProps): ReactElement {
  const { t } = useTranslation('receiver');
  const { receiver } = useServices();
  const getReferencePosition = useApproximatePositionGetter();
  const [mountpoints, setMountpoints] = useState<Mountpoint[]>();
  const listing = useAsyncAction(async () => {
    setMountpoints(undefined);
    const { ntrip_host, port, mountpoint, user, password } = normalizeProfileInput(form.getValues());
    // A mountpoint left in the host field would take precedence over the one that is picked here.
    form.setValue('ntrip_host', ntrip_host);
    form.setValue('port', port);
    form.setValue('mountpoint', mountpoint);
    if (!(await form.trigger(['ntrip_host', 'port'], { shouldFocus: true }))) return;
    const address = socketAddressInputSchema.parse({ host: ntrip_host, port });
    const table = await receiver.fetchSourceTable({ ...address, user, password });
    setMountpoints(listMountpoints(table, getReferencePosition()));
  });

  function buildOption({
    name,
    description,
    format,
    requiresGga,
    distanceKm,
  }: Mountpoint): ChoiceOption<string> {
    const details = [
      distanceKm !== undefined && `${formatFixed(distanceKm, distanceKm < 100 ? 1 : 0)} km`,
      description,
      format,
      requiresGga && t('profile.requiresGga'),
    ];
    return { value: name, label: name, description: details.filter(Boolean).join(' · ') };
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="list"
        label={t('profile.listMountpoints')}
        isBusy={listing.isBusy}
        onPress={listing.run}
      />
      <ErrorBanner error={listing.error} />
      {mountpoints?.length === 0 && <Banner severity="info" message={t('profile.noMountpoints')} />}
      {mountpoints && mountpoints.length > 0 && (
        <OptionDialog
          title={t('profile.mountpoint')}
          options={mountpoints.map(buildOption)}
          value={form.getValues('mountpoint')}
          onSelect={(name) => form.setValue('mountpoint', name, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setMountpoints(undefined)}
        />
      )}
    </>
  );
}

export function CasterFields({ form }: CasterFieldsProps): ReactElement {
  const { t } = useTranslation('receiver');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const fieldProps = {
    control: form.control,
    autoCorrect: false,
    autoComplete: 'off',
    maxLength: 256,
  } as const;
  return (
    <>
      <Row align="flex-start">
        <FormTextField
          {...fieldProps}
          isFlexible
          name="ntrip_host"
          label={t('profile.host')}
          inputMode="url"
        />
        <View style={styles.port}>
          <FormNumberField {...fieldProps} name="port" label={t('profile.port')} keyboardType="number-pad" />
        </View>
      </Row>
      <FormTextField {...fieldProps} name="user" label={t('profile.user')} inputMode="email" />
      <Column gap="none">
        <FormTextField
          {...fieldProps}
          name="password"
          label={t('profile.password')}
          secureTextEntry={!isPasswordVisible}
        />
        <CheckboxRow
          label={t('profile.showPassword')}
          isChecked={isPasswordVisible}
          onChange={setIsPasswordVisible}
        />
      </Column>
      <FormTextField {...fieldProps} name="mountpoint" label={t('profile.mountpoint')} inputMode="url" />
      <MountpointPicker form={form} />
    </>
  );
}

const styles = StyleSheet.create({ port: { width: 88 } });
