import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation, useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { usePointOwnership } from '@/hooks/points/usePointOwnership';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useCorrectionEditor } from '@/hooks/tin/useCorrectionEditor';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useNotifications } from '@/hooks/useNotifications';
import { Button, ChoiceChips, IconButton, Page, SplitColumns } from '../ui';
import { ControlList } from './ControlList';
import { CorrectionStatus } from './CorrectionStatus';
import { CorrectionTable } from './CorrectionTable';

interface CorrectionPageProps {
  correctionId: string;
  /** Without `correctionId`, opens a new correction. */
  onOpenCorrection: (correctionId?: string) => void;
}

export function CorrectionPage({ correctionId, onOpenCorrection }: CorrectionPageProps): ReactElement {
  const { t } = useTranslation('tin');
  const { section, canEditSection } = useOpenSite();
  const { showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const corrections = useSectionRecords('tin_corrections');
  const editor = useCorrectionEditor(correctionId, () => onOpenCorrection(correctionId));
  const { correction, hasUnsavedControls } = editor;
  const { unchangedNotice } = usePointOwnership(editor.correctedPoints);
  const saving = useAsyncAction((save: () => Promise<void>) => save().catch(showError));
  useDiscardGuard(hasUnsavedControls);

  async function openCorrection(id?: string): Promise<void> {
    if (!hasUnsavedControls || (await confirmDiscard())) onOpenCorrection(id);
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('correction.deletionTitle'),
      message: [t('correction.deletionMessage'), unchangedNotice].filter(Boolean).join('\n'),
    });
    if (!isConfirmed) return;
    await editor.deleteCorrection();
    onOpenCorrection();
  }

  return (
    <Page
      title={t('correction.title')}
      subtitle={section.name}
      width="wide"
      headerActions={
        correction && (
          <>
            {canEditSection && (
              <IconButton icon="add" label={t('correction.create')} onPress={openCorrection} />
            )}
            {editor.setControls && (
              <IconButton
                icon="delete"
                label={t('correction.delete')}
                onPress={() => saving.run(requestDeletion)}
              />
            )}
          </>
        )
      }
      actions={
        canEditSection && (
          <>
            <Button
              isFlexible
              variant="secondary"
              icon="undo"
              label={t('correction.revert')}
              isDisabled={!editor.canRevert}
              onPress={() => saving.run(editor.revertCorrection)}
            />
            <Button
              isFlexible
              label={t('correction.apply')}
              isDisabled={!editor.canApply}
              isBusy={saving.isBusy}
              onPress={() => saving.run(editor.applyCorrection)}
            />
          </>
        )
      }
    >
      {corrections.some(({ id }) => id !== correctionId) && (
        <ChoiceChips
          label={t('correction.saved')}
          options={corrections.map(({ id, name }) => ({ value: id, label: name }))}
          value={correctionId}
          onChange={openCorrection}
        />
      )}
      <CorrectionStatus editor={editor} />
      <SplitColumns left={<ControlList editor={editor} />} right={<CorrectionTable editor={editor} />} />
    </Page>
  );
}
