import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SentenceList } from '@/components/receiver/SentenceList';
import { ChoiceChips, EmptyState, ErrorBanner, MainButton, Page } from '@/components/ui';
import { listSentences } from '@/domain/gnss/nmeaLog';
import { usePolledValue } from '@/hooks/receiver/usePolledValue';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

const SENTENCE_TYPES = [undefined, 'GGA', 'GST', 'GSV'];
/** About 300 sentences. The shared file has the whole log. */
const DISPLAYED_BYTE_COUNT = 20_000;

export function ReceiverLogScreen(): ReactElement {
  const { t } = useTranslation('receiver');
  const {
    receiver: { rawLog },
    files,
  } = useServices();
  const [selectedType, setSelectedType] = useState<string>();
  const [isPaused, setIsPaused] = useState(false);
  const latestBytes = usePolledValue(() => rawLog.readBytes(DISPLAYED_BYTE_COUNT), !isPaused);
  const sentences = listSentences(latestBytes)
    .filter(({ type }) => !selectedType || type === selectedType)
    .reverse();
  const sharing = useAsyncAction(() =>
    files.shareFile({
      name: `receiver-${dayjs().format('YYYYMMDD-HHmmss')}.nmea`,
      mimeType: 'application/octet-stream',
      content: rawLog.readBytes(),
    }),
  );
  const isEmpty = latestBytes.length === 0;
  return (
    <Page
      title={t('log.title')}
      subtitle={t('log.size', { size: Math.ceil(rawLog.getLength() / 1000) })}
      width="wide"
      isScrollable={false}
      actions={
        <>
          <MainButton
            variant="secondary"
            icon={isPaused ? 'play-arrow' : 'pause'}
            label={t(isPaused ? 'log.resume' : 'log.pause')}
            isDisabled={isEmpty}
            onPress={() => setIsPaused(!isPaused)}
          />
          <MainButton
            icon="share"
            label={t('log.share')}
            isDisabled={isEmpty}
            isBusy={sharing.isBusy}
            onPress={sharing.run}
          />
        </>
      }
    >
      <ErrorBanner error={sharing.error} />
      <ChoiceChips
        isLabelHidden
        label={t('log.filter')}
        options={SENTENCE_TYPES.map((value) => ({ value, label: value ?? t('log.all') }))}
        value={selectedType}
        onChange={setSelectedType}
      />
      {sentences.length > 0 ? (
        <SentenceList sentences={sentences} />
      ) : (
        <EmptyState
          icon="notes"
          title={t('log.emptyTitle')}
          message={t(isEmpty ? 'log.emptyMessage' : 'log.noMatchMessage')}
        />
      )}
    </Page>
  );
}
