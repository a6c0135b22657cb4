import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useParameterFileLoader } from '@/hooks/measurement/useReductionContext';
import { useObservable } from '@/hooks/useObservable';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { alertSoundPreference } from '@/store/receiver/alertSoundPreference';
import { MeasurementDialog } from './MeasurementDialog';

/** Loads what measuring needs when a site opens, and shows a running measurement above any of the site's screens. */
export function MeasurementProvider({ children }: PropsWithChildren): ReactElement {
  const { feedback, network, measurementSession: session } = useServices();
  const [isSoundEnabled] = usePreference(alertSoundPreference);
  const loadParameterFiles = useParameterFileLoader();
  const step = useObservable(session.step);

  useEffect(() => feedback.setSoundEnabled(isSoundEnabled), [feedback, isSoundEnabled]);
  useEffect(() => session.cancelProcedure, [session]);
  useEffect(() => {
    void loadParameterFiles();
    return network.subscribe((isConnected) => isConnected && loadParameterFiles());
  }, [network, loadParameterFiles]);

  return (
    <>
      {children}
      {step && <MeasurementDialog step={step} />}
    </>
  );
}
