import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddReceiverCard } from '@/components/receiver/AddReceiverCard';
import { ProfileDialog } from '@/components/receiver/ProfileDialog';
import { ReceiverCard } from '@/components/receiver/ReceiverCard';
import { AlertSoundCard, PhoneGpsCard } from '@/components/receiver/ReceiverOptions';
import { SatellitesCard } from '@/components/receiver/SatellitesCard';
import { SolutionCard } from '@/components/receiver/SolutionCard';
import { Button, Card, EmptyState, Page, SplitColumns } from '@/components/ui';
import { getDeviceKey } from '@/domain/gnss/receiverProfiles';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useReceiverProfiles } from '@/hooks/receiver/useReceiverProfiles';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';

function PhoneAppRequiredPage(): ReactElement {
  const { t } = useTranslation('receiver');
  return (
    <Page title={t('title')} tone="navy">
      <Card>
        <EmptyState icon="smartphone" title={t('browser.title')} message={t('browser.message')} />
      </Card>
      <PhoneGpsCard />
      <AlertSoundCard />
    </Page>
  );
}

export function ReceiverScreen(): ReactElement {
  const { t } = useTranslation('receiver');
  const navigation = useAppNavigation();
  const { transports } = useServices().receiver;
  const isPhone = useLayoutSize() === 'phone';
  const receiverProfiles = useReceiverProfiles();
  if (transports.length === 0) return <PhoneAppRequiredPage />;

  const { profiles, editor } = receiverProfiles;
  const addReceiverCard = <AddReceiverCard {...receiverProfiles} />;
  return (
    <Page
      title={t('title')}
      tone="navy"
      width="wide"
      headerActions={
        <Button
          variant="text"
          icon="notes"
          label={t('log.title')}
          onPress={() => navigation.navigate('ReceiverLog')}
        />
      }
    >
      <SplitColumns
        left={
          <>
            {profiles.length === 0 && addReceiverCard}
            {profiles.map((profile) => (
              <ReceiverCard key={getDeviceKey(profile)} profile={profile} {...receiverProfiles} />
            ))}
            <SolutionCard />
            {!isPhone && profiles.length > 0 && addReceiverCard}
          </>
        }
        right={
          <>
            <SatellitesCard />
            {isPhone && profiles.length > 0 && addReceiverCard}
            <AlertSoundCard />
            <PhoneGpsCard />
          </>
        }
      />
      {editor && <ProfileDialog {...editor} />}
    </Page>
  );
}
