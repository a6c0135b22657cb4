import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminApi, useCommandAction } from '@/hooks/admin/useAdminApi';
import { useSiteSections } from '@/hooks/admin/useDirectoryLists';
import type { WorkSection } from '@/types/directory';
import { Button, Card, Column, IconButton, ListRow, NameDialog, OptionDialog, Text } from '../ui';
import { DeleteSectionDialog } from './DeleteSectionDialog';

type SectionDialog = { kind: 'create' } | { kind: 'menu' | 'rename' | 'delete'; section: WorkSection };

export function SectionsCard({ siteId: site_id }: { siteId: string }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { changeDirectory } = useAdminApi();
  const ordering = useCommandAction();
  const sections = useSiteSections(site_id);
  const [dialog, setDialog] = useState<SectionDialog>();
  const closeDialog = (): void => setDialog(undefined);

  function moveSection(fromIndex: number, toIndex: number): void {
    const section_ids = sections.map(({ id }) => id);
    section_ids.splice(toIndex, 0, ...section_ids.splice(fromIndex, 1));
    void ordering.run({ type: 'order_sections', site_id, section_ids });
  }

  return (
    <Card title={t('sections.title')}>
      {sections.length === 0 && <Text color="mutedText">{t('sections.empty')}</Text>}
      <Column gap="none">
        {sections.map((section, index) => (
          <ListRow
            key={section.id}
            testID="section-row"
            title={section.name}
            actions={
              <>
                <IconButton
                  icon="arrow-upward"
                  label={`${t('common:actions.moveUp')}: ${section.name}`}
                  isDisabled={ordering.isDisabled || index === 0}
                  onPress={() => moveSection(index, index - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  label={`${t('common:actions.moveDown')}: ${section.name}`}
                  isDisabled={ordering.isDisabled || index === sections.length - 1}
                  onPress={() => moveSection(index, index + 1)}
                />
                <IconButton
                  icon="more-vert"
                  label={`${t('common:actions.edit')}: ${section.name}`}
                  isDisabled={ordering.isDisabled}
                  onPress={() => setDialog({ kind: 'menu', section })}
                />
              </>
            }
          />
        ))}
      </Column>
      <Button
        variant="secondary"
        icon="add"
        label={t('sections.add')}
        isDisabled={ordering.isDisabled}
        onPress={() => setDialog({ kind: 'create' })}
      />
      {dialog?.kind === 'menu' && (
        <OptionDialog
          title={dialog.section.name}
          options={(['rename', 'delete'] as const).map((value) => ({
            value,
            label: t(`common:actions.${value}`),
          }))}
          onSelect={(kind) => setDialog({ kind, section: dialog.section })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'create' && (
        <NameDialog
          title={t('sections.add')}
          label={t('sections.name')}
          initialName={t('sections.defaultName', { number: sections.length + 1 })}
          onSubmit={(name) => changeDirectory({ type: 'create_section', site_id, name })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'rename' && (
        <NameDialog
          title={t('common:actions.rename')}
          label={t('sections.name')}
          initialName={dialog.section.name}
          onSubmit={(name) =>
            changeDirectory({ type: 'rename_section', site_id, section_id: dialog.section.id, name })
          }
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && <DeleteSectionDialog section={dialog.section} onClose={closeDialog} />}
    </Card>
  );
}
