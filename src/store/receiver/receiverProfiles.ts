import { z } from 'zod';
import { getDeviceKey, isSameDevice } from '@/domain/gnss/receiverProfiles';
import { type ReceiverDevice, type ReceiverProfile, receiverProfileSchema } from '@/types/receiverProfile';
import type { AppThunk } from '../createStore';
import {
  getPreferenceKey,
  parsePreference,
  type Preference,
  savePreference,
} from '../preferences/preferences';
import type { RootState } from '../rootReducer';

/** Scoped by member id, so that colleagues who share a phone do not share a paid caster account. */
export const receiverProfilesPreference: Preference<ReceiverProfile[]> = {
  key: 'receiverProfiles',
  schema: z.array(receiverProfileSchema),
  defaultValue: [],
};

function getPasswordKey(memberId: string, device: ReceiverDevice): string {
  return `ntripPassword/${memberId}/${getDeviceKey(device)}`;
}

function selectOtherProfiles(state: RootState, memberId: string, device: ReceiverDevice): ReceiverProfile[] {
  const json = state.preferences[getPreferenceKey(receiverProfilesPreference, memberId)];
  return parsePreference(receiverProfilesPreference, json).filter(
    (profile) => !isSameDevice(profile, device),
  );
}

export function loadCasterPassword(memberId: string, device: ReceiverDevice): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { secrets }) =>
    (await secrets.getItem(getPasswordKey(memberId, device))) ?? '';
}

export function connectSavedReceiver(memberId: string, profile: ReceiverProfile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { receiver }) =>
    receiver.connect(profile, await dispatch(loadCasterPassword(memberId, profile)));
}

export function saveAndConnectReceiver(
  memberId: string,
  profile: ReceiverProfile,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets, receiver }) => {
    await secrets.setItem(getPasswordKey(memberId, profile), password);
    const profiles = [profile, ...selectOtherProfiles(getState(), memberId, profile)];
    await dispatch(savePreference(receiverProfilesPreference, profiles, memberId));
    receiver.connect(profile, password);
  };
}

export function deleteReceiverProfile(memberId: string, device: ReceiverDevice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets, receiver }) => {
    if (isSameDevice(device, receiver.profile.getValue())) receiver.forgetProfile();
    await secrets.removeItem(getPasswordKey(memberId, device));
    const profiles = selectOtherProfiles(getState(), memberId, device);
    await dispatch(savePreference(receiverProfilesPreference, profiles, memberId));
  };
}
