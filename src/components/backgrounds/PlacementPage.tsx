import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ImageBackgroundType } from '@/domain/backgrounds/imageBackgrounds';
import {
  computeResolution,
  type ImagePosition,
  isInsideImage,
  locateInImage,
} from '@/domain/backgrounds/placement';
import { computeCentroid, computeDistance } from '@/domain/geometry/plane';
import { useSaveBackground } from '@/hooks/backgrounds/useSaveBackground';
import { useShowBounds } from '@/hooks/backgrounds/useShowBounds';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNotifications } from '@/hooks/useNotifications';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { DecodedImage } from '@/types/filePageProtocol';
import type { RasterCorners } from '@/types/mapContent';
import { MAX_NAME_LENGTH, type PlanePosition } from '@/types/primitives';
import { Banner, Column, DetailRow, ErrorBanner, Form, MainButton, Page, Text, TextField } from '../ui';
import { type PictureMark, PlacementPicture } from './PlacementPicture';

export interface BackgroundDraft {
  type: ImageBackgroundType;
  image: DecodedImage;
  name: string;
  setName: (name: string) => void;
  /** Returns to the choice of a file. */
  discardImage: () => void;
}

interface PlacementPageProps extends PropsWithChildren {
  draft: BackgroundDraft;
  /** Undefined while input is missing or invalid. */
  corners: RasterCorners | undefined;
  /** Shown beside the save button, where it cannot scroll out of view. */
  error?: unknown;
  /** Replaces the save button. */
  nextStep?: { label: string; isDisabled: boolean; onPress: () => void };
  knownPoints?: PictureMark[];
  onPressPicture?: (position: ImagePosition) => void;
}

function computeNearestDistance(corners: RasterCorners, points: readonly PlanePosition[]): number {
  const center = computeCentroid(corners);
  return points.reduce((nearest, point) => Math.min(nearest, computeDistance(center, point)), Infinity);
}

/** The image with the site's survey points on it, beside the inputs (`children`) that place it. */
export function PlacementPage({
  draft,
  corners,
  error,
  nextStep,
  knownPoints = [],
  onPressPicture,
  children,
}: PlacementPageProps): ReactElement {
  const { t } = useTranslation(['backgrounds', 'common']);
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const isWide = useIsLandscape() && !isPhone;
  const points = useSiteRecords('points');
  const saveBackground = useSaveBackground();
  const showBounds = useShowBounds();
  const { requestConfirmation } = useNotifications();
  const disableGuard = useDiscardGuard(true);
  const { type, image, name } = draft;
  const hasName = name.trim() !== '';
  const surveyPoints = corners
    ? points.map((point) => ({ ...locateInImage(corners, point), label: point.name })).filter(isInsideImage)
    : [];
  const distanceWarning =
    corners && points.length > 0 && surveyPoints.length === 0
      ? {
          title: t('place.noPointInside'),
          message: t('place.nearestPoint', { meters: Math.round(computeNearestDistance(corners, points)) }),
        }
      : undefined;
  const save = useAsyncAction(async () => {
    if (
      distanceWarning &&
      !(await requestConfirmation({ ...distanceWarning, confirmLabel: t('place.addAnyway') }))
    )
      return;
    const { bounds } = await saveBackground({
      name: name.trim(),
      type,
      corners: corners!,
      dataUri: image.dataUri,
    });
    disableGuard();
    showBounds(bounds);
  });
  const mainAction: ComponentProps<typeof MainButton> = nextStep
    ? { icon: 'arrow-forward', ...nextStep }
    : {
        icon: 'check',
        label: t('place.save'),
        isDisabled: !corners || !hasName,
        isBusy: save.isBusy,
        onPress: save.run,
      };

  return (
    <Page
      title={t(`add.${type}.title`)}
      width="full"
      isScrollable={false}
      actions={
        <>
          {(error ?? save.error) !== undefined && (
            <View style={styles.saveError}>
              <ErrorBanner error={error ?? save.error} />
            </View>
          )}
          <MainButton {...mainAction} />
        </>
      }
    >
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <PlacementPicture
          image={image}
          knownPoints={knownPoints}
          surveyPoints={surveyPoints}
          onPress={onPressPicture}
        />
        <View style={isWide ? styles.sideForm : [styles.bottomForm, { flex: isPhone ? 1.3 : 0.8 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
            <Form onSubmit={mainAction.onPress} isDisabled={mainAction.isDisabled}>
              {children}
              {distanceWarning && <Banner severity="warning" {...distanceWarning} />}
              {surveyPoints.length > 0 && <Text variant="secondary">{t('place.checkPoints')}</Text>}
              {corners && (
                <Column gap="none">
                  <DetailRow
                    isNumeric
                    label={t('place.extent')}
                    value={`${[1, 3].map((index) => computeDistance(corners[0], corners[index]).toFixed(1)).join(' × ')} m`}
                  />
                  <DetailRow
                    isNumeric
                    label={t('place.resolution')}
                    value={`${(100 * computeResolution(corners, image.size)).toFixed(1)} cm`}
                  />
                </Column>
              )}
              <TextField
                label={t('place.name')}
                value={name}
                maxLength={MAX_NAME_LENGTH}
                errorMessage={hasName ? undefined : t('common:validation.required')}
                onChangeText={draft.setName}
              />
            </Form>
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}

const useStyles = createStylesHook((palette) => ({
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  sideForm: { width: 380, borderLeftWidth: 1, borderColor: palette.border },
  bottomForm: { borderTopWidth: 1, borderColor: palette.border },
  fields: { gap: spacing.md, padding: spacing.lg },
  saveError: { width: '100%' },
}));
