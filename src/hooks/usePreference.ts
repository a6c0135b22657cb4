import { useCallback, useMemo } from 'react';
import {
  getPreferenceKey,
  parsePreference,
  type Preference,
  savePreference,
} from '@/store/preferences/preferences';
import { useNotifications } from './useNotifications';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * State that survives a restart. Each `scope` has its own value; a value that holds a member's data must have
 * that member's id in its scope.
 */
export function usePreference<Value>(
  preference: Preference<Value>,
  scope?: string,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const { showError } = useNotifications();
  const json = useAppSelector((state) => state.preferences[getPreferenceKey(preference, scope)]);
  const value = useMemo(() => parsePreference(preference, json), [preference, json]);
  const setValue = useCallback(
    (nextValue: Value) => void dispatch(savePreference(preference, nextValue, scope)).catch(showError),
    [dispatch, preference, scope, showError],
  );
  return [value, setValue];
}
