import type { CoordinateEpoch, GnssEpoch } from '@/domain/gnss/gnssEpoch';
import type { PositionedEpoch } from '@/domain/measurement/acceptance';
import { addEpoch, type Averaging, isAveragingFinished, shouldAlert } from '@/domain/measurement/averaging';
import type { ReceiverServices } from '../receiver/receiverServices';
import type { FeedbackService } from './FeedbackService';
import { getConfirmableStatus, type MeasurementSession, type ObservingStep } from './MeasurementSession';

export interface ObservationServices {
  gnss: Pick<
    ReceiverServices['gnss'],
    'getSolution' | 'getCoordinateEpoch' | 'subscribe' | 'subscribeToEpochs'
  >;
  feedback: FeedbackService;
  measurementSession: MeasurementSession;
}

async function averageEpochs(
  { gnss, feedback, measurementSession: session }: ObservationServices,
  initialStep: ObservingStep,
  coordinateEpoch: CoordinateEpoch,
): Promise<Averaging> {
  let step = initialStep;

  function handleEpoch(epoch: GnssEpoch | undefined): void {
    const previous = step.averaging;
    if (isAveragingFinished(previous)) return;
    // The user can switch to a correction source of the other epoch while a set is open.
    const averaging = addEpoch(previous, gnss.getCoordinateEpoch() === coordinateEpoch ? epoch : undefined);
    if (shouldAlert(previous, averaging)) feedback.playAlert();
    else if (averaging.phase === 'counting') feedback.playTick();
    step = { ...step, averaging, latestEpoch: epoch };
    session.step.setValue(step);
    if (isAveragingFinished(averaging)) session.submitAnswer('continue');
  }

  const unsubscribeFromEpochs = gnss.subscribeToEpochs(handleEpoch);
  // A silent receiver sends no epoch; only its solution expires.
  const unsubscribeFromSolution = gnss.subscribe(() => {
    const { source, phase } = step.averaging;
    if (gnss.getSolution()?.source !== source && phase !== 'no_signal') handleEpoch(undefined);
  });
  try {
    for (;;) {
      await session.requestAnswer(step);
      const { averaging } = step;
      if (isAveragingFinished(averaging)) return averaging;
      const confirmedStatus = getConfirmableStatus(step);
      if (confirmedStatus)
        step = { ...step, averaging: { ...averaging, confirmedStatus, phase: 'counting' } };
    }
  } finally {
    unsubscribeFromEpochs();
    unsubscribeFromSolution();
  }
}

/** Collects the epochs of one set, from the beginning again whenever the pole moved. */
export async function observeSet(
  services: ObservationServices,
  initialStep: ObservingStep,
  coordinateEpoch: CoordinateEpoch,
): Promise<readonly PositionedEpoch[]> {
  for (;;) {
    const { phase, epochs } = await averageEpochs(services, initialStep, coordinateEpoch);
    if (phase === 'complete') return epochs;
    await services.measurementSession.requestAnswer({ type: 'pole_moved' });
  }
}
