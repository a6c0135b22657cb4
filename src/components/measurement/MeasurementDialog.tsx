import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardConfirmation } from '@/hooks/forms/useDiscardGuard';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useServices } from '@/hooks/useServices';
import type { MeasurementStep } from '@/services/measurement/MeasurementSession';
import { AccuracyBadge } from '../receiver/AccuracyBadge';
import { Button, Dialog, Row, Text } from '../ui';
import { useStepContent } from './useStepContent';

/** One modal window serves all steps, because iOS cannot present a modal while it dismisses another. */
export function MeasurementDialog({ step }: { step: MeasurementStep }): ReactElement {
  const { t } = useTranslation('measure');
  const isLandscapePhone = useIsLandscapePhone();
  const { measurementSession: session } = useServices();
  const { title, message, body, buttons = [] } = useStepContent(step);
  const confirmDiscard = useDiscardConfirmation();
  // A browser can refuse the wake lock, and releasing it then fails too.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function requestClose(): Promise<void> {
    const hasUnsavedEpochs = ['second_set', 'sets_differ', 'save_failed'].includes(step.type);
    if (!hasUnsavedEpochs || (await confirmDiscard())) session.cancelProcedure();
  }

  return (
    <Dialog
      testID="measurement-dialog"
      title={title}
      onClose={requestClose}
      actions={
        <>
          {/* The scrim dims the footer's badge. */}
          <Row justify="space-between" style={styles.group}>
            {!isLandscapePhone && (
              <Text variant="secondary" color="mutedText" style={styles.caption}>
                {t('currentAccuracy')}
              </Text>
            )}
            <AccuracyBadge />
          </Row>
          {buttons.length > 0 && (
            <Row canWrap style={styles.group}>
              {buttons.map((button) => (
                <Button key={button.label} isFlexible {...button} />
              ))}
            </Row>
          )}
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {body}
    </Dialog>
  );
}

const styles = StyleSheet.create({ group: { flexGrow: 1, maxWidth: '100%' }, caption: { flexShrink: 1 } });
