import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SheetPreview } from '@/components/sheets/SheetPreview';
import {
  ChoiceChips,
  Column,
  EmptyState,
  ErrorBanner,
  MainButton,
  Page,
  SelectField,
  Text,
} from '@/components/ui';
import { SHEET_KINDS } from '@/domain/reports/sheet';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useReportContext } from '@/hooks/sheets/useReportContext';
import { useSheetOutput } from '@/hooks/sheets/useSheetOutput';
import { useSheetSubjects } from '@/hooks/sheets/useSheetSubjects';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function SheetsScreen(): ReactElement {
  const { t } = useTranslation('sheets');
  const isWide = useLayoutSize() !== 'phone';
  const [selection, setSelection] = useState(useRouteParams<'Sheets'>());
  const kind = SHEET_KINDS.find((candidate) => candidate === selection?.kind) ?? SHEET_KINDS[0];
  const subjects = useSheetSubjects(kind);
  const subject = subjects.find(({ value }) => value === selection?.subjectId) ?? subjects.at(0);
  const sheet = useMemo(() => subject?.buildSheet(), [subject]);
  const context = useReportContext();
  const output = useSheetOutput(sheet, context);
  const KindField = isWide ? ChoiceChips : SelectField;

  return (
    <Page
      title={t('title')}
      subtitle={context.sectionName}
      width="wide"
      isScrollable={false}
      actions={
        <>
          <MainButton
            variant="secondary"
            icon="grid-on"
            label={t('exportCsv')}
            isDisabled={!sheet || output.isBusy}
            onPress={() => output.run('csv')}
          />
          <MainButton
            icon="print"
            label={t('print')}
            isDisabled={!sheet}
            isBusy={output.isBusy}
            onPress={() => output.run('pdf')}
          />
        </>
      }
    >
      <ErrorBanner error={output.error} />
      <Column gap="lg" isFlexible style={isWide && styles.columns}>
        <Column style={isWide && styles.sidebar}>
          <KindField
            label={t('kind')}
            options={SHEET_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind}
            onChange={(value) => setSelection({ kind: value })}
          />
          {subject && (
            <SelectField
              label={t('subject')}
              options={subjects}
              value={subject.value}
              onChange={(subjectId) => setSelection({ kind, subjectId })}
            />
          )}
          {isWide && (
            <Text variant="secondary" color="mutedText">
              {t('formatHint')}
            </Text>
          )}
        </Column>
        {sheet ? (
          <SheetPreview sheet={sheet} context={context} />
        ) : (
          <Column isFlexible>
            <EmptyState icon="description" title={t('emptyTitle')} message={t(`emptyMessages.${kind}`)} />
          </Column>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' }, sidebar: { width: '30%' } });
