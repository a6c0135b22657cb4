import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { CorrectionPage } from '@/components/tin/CorrectionPage';
import { useSectionRecords } from '@/hooks/records/useRecords';

/** Opens the section's latest correction, or a new one. */
export function TinCorrectionScreen(): ReactElement {
  const corrections = useSectionRecords('tin_corrections');
  const [correctionId, setCorrectionId] = useState(
    () =>
      [...corrections].sort((left, right) => right.updated_at - left.updated_at).at(0)?.id ?? createUuid(),
  );
  return (
    <CorrectionPage
      key={correctionId}
      correctionId={correctionId}
      onOpenCorrection={(id = createUuid()) => setCorrectionId(id)}
    />
  );
}
