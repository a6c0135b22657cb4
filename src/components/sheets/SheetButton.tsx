import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetKind } from '@/domain/reports/sheet';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { Button } from '../ui';

/** Opens the preview of one sheet. It shares a Row with its siblings. */
export function SheetButton({ kind, subjectId }: { kind: SheetKind; subjectId?: string }): ReactElement {
  const { t } = useTranslation('sheets');
  const navigation = useAppNavigation();
  return (
    <Button
      isFlexible
      variant="secondary"
      icon="description"
      label={t(`kinds.${kind}`)}
      onPress={() => navigation.navigate('Sheets', { kind, ...(subjectId && { subjectId }) })}
    />
  );
}
