import { listSheetRows, renderSheetHtml } from '@/domain/reports/renderSheet';
import type { ReportContext } from '@/domain/reports/reportPage';
import type { Sheet } from '@/domain/reports/sheet';
import { encodeSpreadsheetCsv } from '@/domain/text/spreadsheet';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export function useSheetOutput(
  sheet: Sheet | undefined,
  context: ReportContext,
): AsyncAction<[format: 'pdf' | 'csv']> {
  const { files } = useServices();
  return useAsyncAction((format) => {
    if (!sheet) return;
    const title = `${sheet.title}_${context.siteName}`;
    if (format === 'pdf') {
      return files.printDocument({ title, renderVolumes: () => [renderSheetHtml(sheet, context)] });
    }
    return files.shareFile({
      name: `${title}.csv`,
      mimeType: 'text/csv',
      content: encodeSpreadsheetCsv(listSheetRows(sheet, context)),
    });
  });
}
