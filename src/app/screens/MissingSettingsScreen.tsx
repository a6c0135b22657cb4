import type { ReactElement } from 'react';
import { Column, EmptyState } from '@/components/ui';
import { usePalette } from '@/theme/usePalette';

/** For whoever built the app, so it is in the language of the deployment guide. */
export function MissingSettingsScreen({ names }: { names: string[] }): ReactElement {
  const { background } = usePalette();
  return (
    <Column isFlexible style={{ backgroundColor: background }}>
      <EmptyState
        icon="build"
        title="This build lacks required settings"
        message={`Set these environment variables, then build again:\n${names.join('\n')}`}
      />
    </Column>
  );
}
