import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ModelRow } from '@/components/models/ModelRow';
import { ModelViewer } from '@/components/models/ModelViewer';
import { Button, EmptyState, ErrorBanner, Text, Toolbar } from '@/components/ui';
import { MAX_FILE_MEGABYTES } from '@/domain/media/fileLimits';
import { MAX_SPLAT_COUNT } from '@/domain/models/splatFile';
import { useAddModel } from '@/hooks/models/useAddModel';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const isWide = useIsLandscape();
  const isFocused = useIsFocused();
  const { canEditSection } = useOpenSite();
  const models = [...useSectionRecords('splat_models')].sort(
    (left, right) => right.updated_at - left.updated_at,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const selectedModel = models.find(({ id }) => id === selectedId) ?? models.at(0);
  // A model that a colleague adds must not replace the one in view.
  if (selectedModel && selectedId === undefined) setSelectedId(selectedModel.id);
  const { run: addModel, isBusy, error } = useAddModel(setSelectedId);
  const addButton = (
    <Button
      variant={selectedModel ? 'secondary' : 'primary'}
      icon="upload-file"
      label={t('add')}
      isBusy={isBusy}
      onPress={addModel}
    />
  );
  const limitText = t('limit', { megabytes: MAX_FILE_MEGABYTES.splat_models, splatCount: MAX_SPLAT_COUNT });

  if (!selectedModel) {
    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.empty}>
        <EmptyState
          icon="view-in-ar"
          title={t('empty.title')}
          message={t(canEditSection ? 'empty.editor' : 'empty.viewer')}
        >
          {canEditSection && (
            <>
              {addButton}
              <Text variant="caption" color="mutedText" style={styles.centered}>
                {limitText}
              </Text>
              <ErrorBanner error={error} />
            </>
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={[styles.screen, isWide && styles.wideScreen]}>
      <View style={isWide ? styles.sidePanel : styles.topPanel}>
        {canEditSection && (
          <Toolbar>
            <Text variant="caption" color="mutedText" style={styles.limit}>
              {limitText}
            </Text>
            {addButton}
          </Toolbar>
        )}
        <ScrollView>
          {error !== undefined && (
            <View style={styles.error}>
              <ErrorBanner error={error} />
            </View>
          )}
          {models.map((model) => (
            <ModelRow
              key={model.id}
              model={model}
              isSelected={model === selectedModel}
              onSelect={() => setSelectedId(model.id)}
            />
          ))}
        </ScrollView>
      </View>
      {/* Leaving the tab frees the model's memory for the map and the camera. */}
      {isFocused && <ModelViewer key={selectedModel.id} model={selectedModel} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  wideScreen: { flexDirection: 'row' },
  empty: { flexGrow: 1 },
  centered: { textAlign: 'center' },
  topPanel: {
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  sidePanel: {
    width: 360,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  limit: { flex: 1 },
  error: { padding: spacing.sm },
}));
