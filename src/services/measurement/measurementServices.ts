import geoidAsset from '../../../assets/geoid/jpgeo2024.bin';
import type { CoreServices } from '../coreServices';
import type { FeedbackService } from './FeedbackService';
import { GeoidLoader } from './GeoidLoader';
import { MeasurementSession } from './MeasurementSession';
import { ParameterFileCache } from './ParameterFileCache';
import { createFeedbackService } from './platformFeedback';
import { readAssetBytes } from './readAssetBytes';

export interface MeasurementServices {
  geoid: GeoidLoader;
  parameterFiles: ParameterFileCache;
  feedback: FeedbackService;
  measurementSession: MeasurementSession;
}

export function createMeasurementServices({ network }: CoreServices): MeasurementServices {
  const geoid = new GeoidLoader(() => readAssetBytes(geoidAsset));
  // No screen waits for this. A measurement loads the file itself, and reports a failure then.
  const preloadGeoid = (): void => void geoid.loadModel().catch(() => undefined);
  preloadGeoid();
  network.subscribe((isConnected) => isConnected && preloadGeoid());
  return {
    geoid,
    parameterFiles: new ParameterFileCache(),
    feedback: createFeedbackService(),
    measurementSession: new MeasurementSession(),
  };
}
