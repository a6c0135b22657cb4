import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, CheckboxRow, ChoiceChips, Row, Text } from '@/components/ui';
import { FIX_STATUSES } from '@/domain/gnss/gnssEpoch';
import { formatMeters } from '@/domain/text/numbers';
import { useNotifications } from '@/hooks/useNotifications';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/metrics';
import type { ReceiverSimulator } from './receiverSimulator';
import { SIMULATED_CASTER } from './simulatedCaster';
import type { SimulatorSettings } from './simulatorSettings';
import { useSimulatorTexts } from './useSimulatorTexts';

export function SimulatorControls({ simulator }: { simulator: ReceiverSimulator }): ReactElement {
  const { t } = useTranslation('receiver');
  const texts = useSimulatorTexts();
  const { files } = useServices();
  const { showError } = useNotifications();
  const settings = useObservable(simulator.settings);
  const logName = useObservable(simulator.logName);
  const { host, user, password } = SIMULATED_CASTER;

  function renderChoice<Key extends keyof SimulatorSettings>(
    key: Key,
    label: string,
    values: SimulatorSettings[Key][],
    getLabel: (value: SimulatorSettings[Key]) => string,
  ): ReactElement {
    return (
      <View style={styles.control}>
        <ChoiceChips
          label={label}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={settings[key]}
          onChange={(value) => simulator.updateSettings({ [key]: value })}
        />
      </View>
    );
  }

  async function replayPickedLog(): Promise<void> {
    const [file] = await files.pickFiles();
    if (file) simulator.replayLog(file.name, await file.readBytes());
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {renderChoice('fix', texts.fix, [...FIX_STATUSES].reverse(), (status) => t(`fix.${status}`))}
      {renderChoice('correctionAgeSeconds', texts.correctionAge, [1.2, 8, 35], (age) => `${age} s`)}
      {renderChoice('output', texts.output, ['on', 'silent', 'off'], (output) => texts.outputs[output])}
      {renderChoice('timeScale', texts.timeScale, [1, 10], (scale) => `×${scale}`)}
      {renderChoice('ggaRateHz', texts.ggaRate, [1, 5, 20], (rate) => `${rate} Hz`)}
      {renderChoice(
        'bluetooth',
        'Bluetooth',
        ['on', 'off', 'denied'],
        (state) => texts.bluetoothStates[state],
      )}
      <Row canWrap gap="md" style={styles.control}>
        {(['hasGst', 'hasFloatPeriods', 'hasNoise', 'hasLowResolution'] as const).map((key) => (
          <CheckboxRow
            key={key}
            label={texts[key]}
            isChecked={settings[key]}
            onChange={(isChecked) => simulator.updateSettings({ [key]: isChecked })}
          />
        ))}
      </Row>
      <Button
        variant="secondary"
        icon={logName ? 'stop' : 'play-arrow'}
        label={logName ? `${texts.stopReplay}: ${logName}` : texts.replay}
        onPress={logName ? simulator.stopReplay : () => replayPickedLog().catch(showError)}
        style={styles.control}
      />
      <Text variant="secondary" color="mutedText" selectable>
        {`${texts.poleHeight}: ${formatMeters(settings.poleHeight)} m\nNTRIP: ${host}, ${user} / ${password}`}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  control: { maxWidth: '100%' },
});
