import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACCEPTED_SIGMA_H_METERS } from '@/domain/measurement/acceptance';
import { formatMeters } from '@/domain/text/numbers';
import { useSiteDistanceTexts } from '@/hooks/measurement/useFarFromSiteGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { translateError } from '@/i18n/messages';
import {
  getConfirmableStatus,
  type MeasurementStep,
  type StepAnswer,
} from '@/services/measurement/MeasurementSession';
import { type Button, ErrorBanner, LoadingState } from '../ui';
import { AntennaHeightPrompt } from './AntennaHeightPrompt';
import { DifferenceSummary } from './DifferenceSummary';
import { ObservingView } from './ObservingView';

type ButtonProps = ComponentProps<typeof Button>;

interface StepContent {
  title: string;
  message?: string;
  body?: ReactNode;
  /** The safe choice is the primary button, and comes last. */
  buttons?: ButtonProps[];
}

export function useStepContent(step: MeasurementStep): StepContent {
  const { t, i18n } = useTranslation(['measure', 'common', 'receiver']);
  const { measurementSession: session } = useServices();
  const navigation = useAppNavigation();
  const getSiteDistanceTexts = useSiteDistanceTexts();
  const cancelButton: ButtonProps = {
    label: t('common:actions.cancel'),
    variant: 'secondary',
    onPress: session.cancelProcedure,
  };

  function buildAnswerButton(label: string, answer: StepAnswer, variant?: 'secondary'): ButtonProps {
    return { label, variant, onPress: () => session.submitAnswer(answer) };
  }

  function buildScreenButton(label: string, screen: 'Receiver' | 'CoordinateSettings'): ButtonProps {
    return {
      label,
      onPress() {
        session.cancelProcedure();
        navigation.navigate(screen, undefined, { pop: true });
      },
    };
  }

  switch (step.type) {
    case 'working':
      return { title: t('preparing'), body: <LoadingState /> };
    case 'antenna_height':
      return {
        title: t('antenna.title'),
        body: <AntennaHeightPrompt onSaved={() => session.submitAnswer('continue')} />,
      };
    case 'observing': {
      const status = getConfirmableStatus(step);
      const continueLabel = status && t('observing.continueAs', { fix: t(`receiver:fix.${status}`) });
      return {
        title: t('observing.title', { name: step.pointName }),
        body: <ObservingView step={step} />,
        buttons: continueLabel
          ? [cancelButton, buildAnswerButton(continueLabel, 'continue', 'secondary')]
          : [cancelButton],
      };
    }
    case 'no_receiver':
    case 'no_fix':
      return {
        title: t(`prompts.${step.type}.title`),
        message: t(`prompts.${step.type}.message`),
        buttons: [cancelButton, buildScreenButton(t('openReceiver'), 'Receiver')],
      };
    case 'frame_problem':
      return {
        title: t('prompts.frame_problem.title'),
        message: translateError(i18n, step.error),
        buttons: [cancelButton, buildScreenButton(t('prompts.frame_problem.open'), 'CoordinateSettings')],
      };
    case 'far_from_site': {
      const { title, message, confirmLabel } = getSiteDistanceTexts(step.warning);
      return {
        title,
        message,
        buttons: [
          buildAnswerButton(confirmLabel, 'continue', 'secondary'),
          { ...cancelButton, variant: 'primary' },
        ],
      };
    }
    case 'phone_only':
      return {
        title: t('prompts.phone_only.title'),
        message: t('prompts.phone_only.message', { sigma: step.epoch.accuracy?.sigmaH.toFixed(1) ?? '—' }),
        buttons: [
          buildAnswerButton(t('prompts.phone_only.confirm'), 'continue', 'secondary'),
          buildScreenButton(t('openReceiver'), 'Receiver'),
        ],
      };
    case 'below_limit':
      return {
        title: t('prompts.below_limit.title'),
        message: t('prompts.below_limit.message', {
          fix: t(`receiver:fix.${step.epoch.status}`),
          sigma: formatMeters(step.epoch.accuracy?.sigmaH),
          limit: formatMeters(MAX_ACCEPTED_SIGMA_H_METERS),
        }),
        buttons: [
          buildAnswerButton(t('prompts.below_limit.confirm'), 'continue', 'secondary'),
          buildAnswerButton(t('prompts.below_limit.wait'), 'retry'),
        ],
      };
    case 'pole_moved':
    case 'second_set':
      return {
        title: t(`prompts.${step.type}.title`),
        message: t(`prompts.${step.type}.message`),
        buttons: [
          buildAnswerButton(
            t(step.type === 'second_set' ? 'prompts.second_set.start' : 'measureAgain'),
            'continue',
          ),
        ],
      };
    case 'sets_differ':
      return {
        title: t('prompts.sets_differ.title'),
        message: t('prompts.sets_differ.message'),
        body: <DifferenceSummary difference={step.difference} />,
        buttons: [
          buildAnswerButton(t('prompts.sets_differ.confirm'), 'continue', 'secondary'),
          buildAnswerButton(t('measureAgain'), 'retry'),
        ],
      };
    case 'save_failed':
      return {
        title: t('prompts.save_failed.title'),
        body: <ErrorBanner error={step.error} />,
        buttons: [
          { ...cancelButton, label: t('prompts.save_failed.discard'), variant: 'danger' },
          buildAnswerButton(t('prompts.save_failed.retry'), 'retry'),
        ],
      };
    case 'check_result':
      return {
        title: t('check.result', { name: step.pointName }),
        message: t('check.resultMessage'),
        body: <DifferenceSummary difference={step.difference} />,
        buttons: [buildAnswerButton(t('check.done'), 'continue')],
      };
  }
}
