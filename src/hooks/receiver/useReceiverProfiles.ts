import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameDevice } from '@/domain/gnss/receiverProfiles';
import { DEFAULT_CASTER_PORT } from '@/domain/ntrip/ntripRequest';
import {
  connectSavedReceiver,
  deleteReceiverProfile,
  loadCasterPassword,
  receiverProfilesPreference,
  saveAndConnectReceiver,
} from '@/store/receiver/receiverProfiles';
import type { ReceiverDevice, ReceiverProfile } from '@/types/receiverProfile';
import { useMember } from '../directory/useDirectory';
import { useDeleteConfirmation } from '../useDeleteConfirmation';
import { useNotifications } from '../useNotifications';
import { usePreference } from '../usePreference';
import { useAppDispatch } from '../useStore';
import type { ProfileInput, ProfileOutput } from './receiverInputSchemas';

export interface ProfileEditor {
  deviceName: string;
  initialInput: ProfileInput;
  onSubmit: (output: ProfileOutput) => Promise<void>;
  onClose: () => void;
}

export interface ReceiverProfiles {
  profiles: ReceiverProfile[];
  /** Present while a profile is being edited. */
  editor: ProfileEditor | undefined;
  /** Opens the device's profile, or a new one. */
  editProfile: (device: ReceiverDevice) => void;
  connectProfile: (profile: ReceiverProfile) => void;
  /** Asks first. */
  forgetProfile: (profile: ReceiverProfile) => void;
}

function buildInput(profile: ReceiverProfile | undefined, password: string): ProfileInput {
  const {
    mode = 'ntrip',
    ntrip_host = '',
    port = DEFAULT_CASTER_PORT,
    mountpoint = '',
    user = '',
  } = profile ?? {};
  // A CLAS profile has no base station, so leaving CLAS asks for the epoch.
  const coordinate_epoch = mode === 'clas' ? undefined : profile?.coordinate_epoch;
  return { mode, coordinate_epoch, ntrip_host, port: String(port), mountpoint, user, password };
}

export function useReceiverProfiles(): ReceiverProfiles {
  const { t } = useTranslation('receiver');
  const dispatch = useAppDispatch();
  const { showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const memberId = useMember().id;
  const [profiles] = usePreference(receiverProfilesPreference, memberId);
  const [editor, setEditor] = useState<ProfileEditor>();

  async function openEditor(device: ReceiverDevice): Promise<void> {
    const savedProfile = profiles.find((profile) => isSameDevice(profile, device));
    setEditor({
      deviceName: device.name,
      initialInput: buildInput(savedProfile, await dispatch(loadCasterPassword(memberId, device))),
      onSubmit: ({ password, ...settings }) =>
        dispatch(saveAndConnectReceiver(memberId, { ...device, ...settings }, password)),
      onClose: () => setEditor(undefined),
    });
  }

  async function confirmAndDelete(profile: ReceiverProfile): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('connection.forgetTitle', { name: profile.name }),
      message: t('connection.forgetMessage'),
    });
    if (isConfirmed) await dispatch(deleteReceiverProfile(memberId, profile));
  }

  return {
    profiles,
    editor,
    editProfile: (device) => openEditor(device).catch(showError),
    connectProfile: (profile) => dispatch(connectSavedReceiver(memberId, profile)).catch(showError),
    forgetProfile: (profile) => confirmAndDelete(profile).catch(showError),
  };
}
