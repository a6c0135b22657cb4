import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useLivePosition } from '@/hooks/measurement/useLivePosition';
import { useNotifications } from '@/hooks/useNotifications';
import { IconButton } from '../../ui';

/** Sends the live position to the page and toggles following it. No other part of the map renders per epoch. */
export function FollowButton(): ReactElement {
  const { t } = useTranslation('map');
  const { showError } = useNotifications();
  const { channel } = useMapHost();
  const livePosition = useLivePosition();
  const [isFollowing, setIsFollowing] = useState(false);

  useEffect(() => {
    const position = livePosition && {
      x: livePosition.x,
      y: livePosition.y,
      accuracy: livePosition.epoch.accuracy?.sigmaH,
    };
    channel.setState({ type: 'setPosition', position });
  }, [channel, livePosition]);
  useEffect(() => channel.setState({ type: 'setFollowing', isFollowing }), [channel, isFollowing]);
  useMapEvent('followEnd', () => setIsFollowing(false));

  return (
    <IconButton
      isFloating
      icon={livePosition ? 'my-location' : 'location-disabled'}
      color={livePosition ? 'text' : 'mutedText'}
      label={t(isFollowing ? 'stopFollowing' : 'follow')}
      isActive={isFollowing}
      onPress={() =>
        livePosition || isFollowing ? setIsFollowing(!isFollowing) : showError(new AppError('map:noPosition'))
      }
    />
  );
}
