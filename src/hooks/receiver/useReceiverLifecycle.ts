import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { useNotifications } from '../useNotifications';
import { useServices } from '../useServices';

/** Allows the receiver's link and the phone's GPS for as long as the calling component is mounted. */
export function useReceiverLifecycle(): void {
  const { t } = useTranslation('receiver');
  const { receiver, location } = useServices();
  const { showToast } = useNotifications();
  const notifyDisconnection = useEffectEvent(() => showToast(t('connection.closedWithSite')));

  useEffect(() => {
    // `inactive` is a system prompt or the app switcher, during which the app still runs.
    function handleAppState(appState: AppStateStatus): void {
      receiver.setIsInBackground(appState === 'background');
      location.setIsEnabled(appState !== 'background');
    }

    receiver.setIsSiteOpen(true);
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      if (receiver.linkState.getValue().status === 'connected') notifyDisconnection();
      subscription.remove();
      receiver.setIsSiteOpen(false);
      location.setIsEnabled(false);
    };
  }, [receiver, location]);
}
