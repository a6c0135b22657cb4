import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';

/** For whoever built the app, so it is in the language of the deployment guide. */
export function MissingSettingsScreen({ names }: { names: string[] }): ReactElement {
  return (
    <EmptyState
      icon="build"
      title="This build lacks required settings"
      message={`Set these environment variables, then build again:\n${names.join('\n')}`}
    />
  );
}
