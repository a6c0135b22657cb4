import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Samples a value that changes with every packet, once a second while the screen is in front. */
export function usePolledValue<Value>(readValue: () => Value, isEnabled: boolean = true): Value {
  const [value, setValue] = useState(readValue);
  const isPolling = useIsFocused() && isEnabled;
  const updateValue = useEffectEvent(() => setValue(readValue()));
  useEffect(() => {
    if (!isPolling) return;
    const intervalId = setInterval(() => updateValue(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPolling]);
  return value;
}
