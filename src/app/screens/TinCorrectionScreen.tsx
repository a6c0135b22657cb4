import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { CorrectionPage } from '@/components/tin/CorrectionPage';
import { useSectionRecords } from '@/hooks/records/useRecords';

/** Opens the section's latest correction, or a new one. */
export function TinCorrectionScreen(): ReactElement {
  const corrections = useSectionRecords('tin_corrections');
  const [newId] = useState(() => createUuid());
  const [openId, setOpenId] = useState<string>();
  // The first download of a site can end after this screen opens, so the choice stays open until the first edit.
  const latestId = [...corrections].sort((left, right) => right.updated_at - left.updated_at).at(0)?.id;
  if (openId === undefined && latestId !== undefined) setOpenId(latestId);
  const correctionId = openId ?? newId;
  return (
    <CorrectionPage
      key={correctionId}
      correctionId={correctionId}
      onOpenCorrection={(id = createUuid()) => setOpenId(id)}
    />
  );
}
