import type { PropsWithChildren, ReactNode } from 'react';
import { useModuleEntries } from './AppModule';

/** Nests the providers of all modules, the first module's outermost. */
export function ModuleProviders({
  kind,
  children,
}: PropsWithChildren<{ kind: 'memberProviders' | 'siteProviders' }>): ReactNode {
  return useModuleEntries(kind).reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}
