import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diagnostic } from '@/domain/cad/drawing';
import { translateDiagnostic } from '@/i18n/messages';
import { Banner } from '../ui';

export function DiagnosticsBanner({
  title,
  diagnostics,
}: {
  title: string;
  diagnostics: Diagnostic[];
}): ReactElement | null {
  const { i18n } = useTranslation();
  if (diagnostics.length === 0) return null;
  const bullet = diagnostics.length > 1 ? '• ' : '';
  const message = diagnostics.map((diagnostic) => bullet + translateDiagnostic(i18n, diagnostic)).join('\n');
  return <Banner severity="warning" title={title} message={message} testID="diagnostics" />;
}
