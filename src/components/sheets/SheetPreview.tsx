import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPreviewTruncated, MAX_PREVIEW_ROW_COUNT, renderSheetPreview } from '@/domain/reports/renderSheet';
import type { ReportContext } from '@/domain/reports/reportPage';
import type { Sheet } from '@/domain/reports/sheet';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { brandColors } from '@/theme/colors';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Text } from '../ui';
import { EmbeddedPage } from '../webview/EmbeddedPage';

/** The printed layout, scaled to the available width. */
export function SheetPreview({ sheet, context }: { sheet: Sheet; context: ReportContext }): ReactElement {
  const { t } = useTranslation('sheets');
  const styles = useStyles();
  const [frame, handleLayout] = useMeasuredSize();
  const width = frame?.width ?? 0;
  const html = useMemo(() => renderSheetPreview(sheet, context, width), [sheet, context, width]);
  return (
    <Column gap="sm" isFlexible>
      <View style={styles.paper} onLayout={handleLayout}>
        {width > 0 && (
          <EmbeddedPage
            key={html}
            isDocument
            html={html}
            title={t('preview')}
            ref={null}
            onMessage={() => undefined}
            testID="sheet-preview"
          />
        )}
      </View>
      {isPreviewTruncated(sheet) && (
        <Text variant="caption" color="mutedText">
          {t('previewTruncated', { limit: MAX_PREVIEW_ROW_COUNT })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  paper: { flex: 1, borderWidth: 1, borderColor: palette.inputBorder, backgroundColor: brandColors.white },
}));
