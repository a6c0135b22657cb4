import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { hasPosition, type PositionedEpoch, type PositionedStatus } from '@/domain/measurement/acceptance';
import type { Averaging } from '@/domain/measurement/averaging';
import type { PositionDifference } from '@/domain/measurement/positionDifference';
import type { MissingHeightReason } from '@/domain/measurement/reduction';
import type { SiteDistanceWarning } from '@/domain/measurement/siteDistance';
import { TaskCancelledError } from '@/domain/task';
import { createObservable } from '../observable';

export interface ObservingStep {
  type: 'observing';
  pointName: string;
  antennaHeight: number;
  /** Absent for a single set. */
  setNumber?: number;
  missingHeightReason?: MissingHeightReason;
  /** The user cannot confirm a lower quality. */
  isFixRequired?: boolean;
  averaging: Averaging;
  latestEpoch?: GnssEpoch;
}

/** The status with which the user may go on while counting is paused. */
export function getConfirmableStatus({
  averaging,
  latestEpoch,
  isFixRequired,
}: ObservingStep): PositionedStatus | undefined {
  const isConfirmable = averaging.phase === 'below_limit' && !isFixRequired && hasPosition(latestEpoch);
  return isConfirmable ? latestEpoch.status : undefined;
}

export type PromptStep =
  | { type: 'no_receiver' | 'no_fix' | 'pole_moved' | 'second_set' }
  | { type: 'frame_problem' | 'save_failed'; error: unknown }
  | { type: 'far_from_site'; warning: SiteDistanceWarning }
  | { type: 'below_limit' | 'phone_only'; epoch: PositionedEpoch }
  | { type: 'sets_differ'; difference: PositionDifference }
  | { type: 'check_result'; pointName: string; difference: PositionDifference };

export type MeasurementStep = ObservingStep | PromptStep | { type: 'antenna_height' } | { type: 'working' };

/** `continue` accepts the situation that a step shows; `retry` waits for, or measures, a better one. */
export type StepAnswer = 'continue' | 'retry';

/** The dialogue between the one running measurement and the screen that shows its steps. */
export class MeasurementSession {
  /** Undefined while no measurement runs. */
  readonly step = createObservable<MeasurementStep | undefined>(undefined);
  private isCancelled = false;
  private pendingAnswer?: { resolve(answer: StepAnswer): void; reject(error: Error): void };

  /** Resolves to undefined when the user cancels, and at once while another procedure runs. */
  async runProcedure<Result>(procedure: () => Promise<Result>): Promise<Result | undefined> {
    if (this.step.getValue()) return undefined;
    this.isCancelled = false;
    this.step.setValue({ type: 'working' });
    try {
      return await procedure();
    } catch (error) {
      if (error instanceof TaskCancelledError) return undefined;
      throw error;
    } finally {
      this.pendingAnswer = undefined;
      this.step.setValue(undefined);
    }
  }

  /** Shows `step` and waits for its answer. Rejects with TaskCancelledError once the user cancels. */
  requestAnswer(step: MeasurementStep): Promise<StepAnswer> {
    if (this.isCancelled) return Promise.reject(new TaskCancelledError());
    return new Promise((resolve, reject) => {
      this.pendingAnswer = { resolve, reject };
      this.step.setValue(step);
    });
  }

  readonly submitAnswer = (answer: StepAnswer): void => this.pendingAnswer?.resolve(answer);

  readonly cancelProcedure = (): void => {
    this.isCancelled = true;
    this.pendingAnswer?.reject(new TaskCancelledError());
  };
}
