import {
  hasPosition,
  meetsAcceptanceRule,
  type PositionedEpoch,
  type PositionedStatus,
} from '@/domain/measurement/acceptance';
import { startAveraging } from '@/domain/measurement/averaging';
import {
  buildMeasurement,
  buildTwoSetMeasurement,
  type InstrumentSetup,
  type Measurement,
} from '@/domain/measurement/measuredPoint';
import type { MeasurementDefaults } from '@/domain/measurement/measurementDefaults';
import { compareSets } from '@/domain/measurement/positionDifference';
import { getMissingHeightReason, type ReductionContext } from '@/domain/measurement/reduction';
import { checkSiteDistance } from '@/domain/measurement/siteDistance';
import { TaskCancelledError } from '@/domain/task';
import type { PlanePosition } from '@/types/primitives';
import type { MeasurementSession, ObservingStep, PromptStep } from './MeasurementSession';
import { type ObservationServices, observeSet } from './observeSet';

export interface MeasurementRequest<Result> {
  pointName: string;
  defaults: MeasurementDefaults;
  /** Offers neither the phone's position nor a quality below the acceptance rule. */
  isFixRequired?: boolean;
  sitePoints: readonly PlanePosition[];
  getAntennaHeight(): number | undefined;
  loadContext(): Promise<ReductionContext>;
  /** Called again when the user retries after a failure. */
  saveMeasurement(measurement: Measurement): Promise<Result>;
}

type Request = MeasurementRequest<unknown>;

/** Shows why measuring is impossible, until the user closes the explanation. */
async function refuseMeasurement(session: MeasurementSession, step: PromptStep): Promise<never> {
  await session.requestAnswer(step);
  throw new TaskCancelledError();
}

async function requireSolution(
  { gnss, measurementSession }: ObservationServices,
  { isFixRequired }: Request,
): Promise<PositionedEpoch> {
  const solution = gnss.getSolution();
  const isReceiver = solution?.source === 'receiver';
  if (hasPosition(solution) && (isReceiver || !isFixRequired)) return solution;
  return refuseMeasurement(measurementSession, { type: isReceiver ? 'no_fix' : 'no_receiver' });
}

/** Resolves to the status that the user agreed to store, or to undefined when the acceptance rule applies. */
async function confirmQuality(
  session: MeasurementSession,
  epoch: PositionedEpoch,
): Promise<PositionedStatus | undefined> {
  if (meetsAcceptanceRule(epoch)) return undefined;
  const answer = await session.requestAnswer({
    type: epoch.source === 'phone' ? 'phone_only' : 'below_limit',
    epoch,
  });
  return answer === 'continue' ? epoch.status : undefined;
}

/** Asks every question before the first epoch, so that nobody holds a pole for a point that cannot be stored. */
async function prepareObservation(
  services: ObservationServices,
  request: Request,
): Promise<{ step: ObservingStep; setup: InstrumentSetup; context: ReductionContext }> {
  const { gnss, measurementSession: session } = services;
  const { pointName, defaults, isFixRequired } = request;
  const context = await request.loadContext();
  let solution = await requireSolution(services, request);
  while (solution.source === 'receiver' && request.getAntennaHeight() === undefined) {
    await session.requestAnswer({ type: 'antenna_height' });
    solution = await requireSolution(services, request);
  }
  const setup = {
    antennaHeight: request.getAntennaHeight() ?? 0,
    coordinateEpoch: gnss.getCoordinateEpoch(),
  };

  let preview: Measurement;
  try {
    preview = buildMeasurement([solution], setup, context);
  } catch (error) {
    return refuseMeasurement(session, { type: 'frame_problem', error });
  }
  const warning = checkSiteDistance(preview, context.planeZone, request.sitePoints);
  if (warning) await session.requestAnswer({ type: 'far_from_site', warning });

  const confirmedStatus = isFixRequired ? undefined : await confirmQuality(session, solution);
  const step: ObservingStep = {
    type: 'observing',
    pointName,
    isFixRequired,
    antennaHeight: setup.antennaHeight,
    missingHeightReason: getMissingHeightReason(preview.observation, preview.reduction),
    averaging: startAveraging({
      targetEpochCount: defaults.epoch_count,
      source: solution.source,
      confirmedStatus,
    }),
  };
  return { step, setup, context };
}

async function observePoint(services: ObservationServices, request: Request): Promise<Measurement> {
  const { feedback, measurementSession: session } = services;
  const { step, setup, context } = await prepareObservation(services, request);
  const collectEpochs = (setNumber?: number): Promise<readonly PositionedEpoch[]> =>
    observeSet(services, { ...step, setNumber }, setup.coordinateEpoch);
  if (!request.defaults.has_two_sets) return buildMeasurement(await collectEpochs(), setup, context);

  for (;;) {
    const firstEpochs = await collectEpochs(1);
    feedback.playSuccess();
    await session.requestAnswer({ type: 'second_set' });
    const measurement = buildTwoSetMeasurement(
      [firstEpochs, await collectEpochs(2)],
      request.defaults,
      setup,
      context,
    );
    const difference = compareSets(measurement.sets);
    if (difference.isWithinTolerance) return measurement;
    feedback.playAlert();
    if ((await session.requestAnswer({ type: 'sets_differ', difference })) === 'continue') return measurement;
  }
}

/** From the first question to the saved result. Resolves to undefined when the user cancels. */
export function runMeasurement<Result>(
  services: ObservationServices,
  request: MeasurementRequest<Result>,
): Promise<Result | undefined> {
  const { feedback, measurementSession: session } = services;
  return session.runProcedure(async () => {
    const measurement = await observePoint(services, request);
    for (;;) {
      try {
        const result = await request.saveMeasurement(measurement);
        feedback.playSuccess();
        return result;
      } catch (error) {
        feedback.playAlert();
        await session.requestAnswer({ type: 'save_failed', error });
      }
    }
  });
}
