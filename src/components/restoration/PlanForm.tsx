import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { deriveRecordName } from '@/domain/text/fileNames';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { usePlanEditor } from '@/hooks/restoration/usePlanEditor';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { translateDiagnostic, translateError } from '@/i18n/messages';
import { nameSchema } from '@/types/primitives';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { Banner, Button, Form, FormTextField, MainButton, Page, Row, SplitColumns, TextField } from '../ui';
import { OutlineCard } from './OutlineCard';
import { PlanCard } from './PlanCard';

const formSchema = z.object({ name: nameSchema });
const TABLE_PLACEHOLDER = 'K1  100.000  100.000\nK2  115.612  100.448';

/** `record` is absent for a new plan. A colleague's plan is saved as a copy. */
export function PlanForm({ record }: { record?: CoordinateSet }): ReactElement {
  const { t, i18n } = useTranslation(['restoration', 'common']);
  const navigation = useAppNavigation();
  const { section, sectionScope, canEditSection } = useOpenSite();
  const { showError } = useNotifications();
  const canChange = useCanChange();
  const getMemberName = useMemberName();
  const saveChanges = useSaveChanges();
  const editor = usePlanEditor(record);
  const form = useSchemaForm(formSchema, { name: record?.name ?? '' });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty || editor.isDirty);
  const ownRecord = record && canChange(record) ? record : undefined;
  const tableError = isSubmitted || editor.text.trim() !== '' ? editor.tableError : undefined;

  async function savePlan(name: string): Promise<void> {
    if (editor.tableError ?? editor.outlineError) throw editor.tableError ?? editor.outlineError;
    const fields = { name, ...editor.plan };
    const change = ownRecord
      ? buildUpdate('coordinate_sets', ownRecord, fields)
      : buildInsert('coordinate_sets', sectionScope, fields);
    await saveChanges([change]);
    disableGuard();
    navigation.popTo('RestorationFit', { planId: change.id });
  }
  const saving = useAsyncAction((name: string) => savePlan(name).catch(showError));
  const submitForm = form.handleSubmit(({ name }) => saving.run(name));

  async function importFile(): Promise<void> {
    const fileName = await editor.importFile();
    if (fileName && form.getValues('name') === '') form.setValue('name', deriveRecordName(fileName));
  }

  return (
    <Page
      title={t('plan.title')}
      subtitle={section.name}
      width="wide"
      headerActions={
        record && (
          <DeleteRecordButton
            table="coordinate_sets"
            record={record}
            title={t('plan.deleteTitle', { name: record.name })}
            message={t('plan.deleteMessage')}
            onDeleted={() => {
              disableGuard();
              navigation.popTo('Restoration');
            }}
          />
        )
      }
      actions={
        canEditSection && (
          <MainButton
            icon="check"
            label={t(record === ownRecord ? 'common:actions.save' : 'plan.saveCopy')}
            isBusy={saving.isBusy}
            onPress={submitForm}
          />
        )
      }
    >
      {record && !ownRecord && (
        <Banner severity="info" message={t('plan.readOnly', { owner: getMemberName(record.owner_id) })} />
      )}
      <SplitColumns
        left={
          <>
            <Form onSubmit={submitForm} isDisabled={!canEditSection}>
              <FormTextField
                control={form.control}
                name="name"
                label={t('plan.name')}
                placeholder={t('plan.namePlaceholder')}
                readOnly={!canEditSection}
              />
            </Form>
            <TextField
              label={t('plan.table')}
              hint={t('plan.tableHint')}
              placeholder={TABLE_PLACEHOLDER}
              errorMessage={tableError && translateError(i18n, tableError)}
              value={editor.text}
              onChangeText={editor.setText}
              readOnly={!canEditSection}
              multiline
              autoCorrect={false}
              spellCheck={false}
              style={styles.table}
            />
            {editor.diagnostics.map((diagnostic) => (
              <Banner key={diagnostic.code} severity="info" message={translateDiagnostic(i18n, diagnostic)} />
            ))}
            {canEditSection && (
              <Row canWrap>
                <Button
                  variant="secondary"
                  icon="upload-file"
                  label={t('plan.importFile')}
                  onPress={() => importFile().catch(showError)}
                  style={styles.tool}
                />
                <Button
                  variant="secondary"
                  icon="swap-horiz"
                  label={t('plan.swapAxes')}
                  isDisabled={editor.tableError !== undefined}
                  onPress={editor.swapTableAxes}
                  style={styles.tool}
                />
              </Row>
            )}
          </>
        }
        right={
          <>
            <PlanCard plan={editor.plan} />
            {(editor.plan.points.length >= 3 || editor.outlineError) && (
              <OutlineCard editor={editor} isReadOnly={!canEditSection} />
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  table: { height: 240, fontVariant: ['tabular-nums'] },
  tool: { flexGrow: 1 },
});
