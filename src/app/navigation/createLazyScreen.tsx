import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, LoadingState, Page } from '@/components/ui';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { type MessageKey, translateKey } from '@/i18n/messages';
import { loadBundle } from '@/services/loadBundle';

/** A screen from a separate bundle. Unlike `React.lazy`, it can retry after a failed download. */
export function createLazyScreen<ExportName extends string>(
  importModule: () => Promise<Record<NoInfer<ExportName>, ComponentType>>,
  exportName: ExportName,
  titleKey: MessageKey,
): ComponentType {
  const loadScreen = async (): Promise<ComponentType> => (await loadBundle(importModule()))[exportName];
  return function LazyScreen(): ReactElement {
    const { i18n } = useTranslation();
    const { value: Screen, error, reload } = useAsyncValue(loadScreen);
    if (Screen) return <Screen />;
    return (
      <Page title={translateKey(i18n, titleKey)}>
        {error ? <ErrorBanner error={error} onRetry={reload} /> : <LoadingState />}
      </Page>
    );
  };
}
