import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImagePosition, type KnownPoint, placeByKnownPoints } from '@/domain/backgrounds/placement';
import { captureAppError } from '@/domain/captureAppError';
import { formatMeters, parseQuantity } from '@/domain/text/numbers';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { PointSelectField } from '../points/PointSelectField';
import { ChoiceChips, NumberField, Row } from '../ui';
import { type BackgroundDraft, PlacementPage } from './PlacementPage';

interface KnownPointInput {
  imagePosition?: ImagePosition;
  /** The survey point that filled in `x` and `y`. */
  pointId?: string;
  x: string;
  y: string;
}

const EMPTY_INPUT: KnownPointInput = { x: '', y: '' };

function parseKnownPoint({ imagePosition, ...input }: KnownPointInput): KnownPoint | undefined {
  const [x, y] = [parseQuantity(input.x, 'm'), parseQuantity(input.y, 'm')];
  return imagePosition && x !== undefined && y !== undefined
    ? { imagePosition, position: { x, y } }
    : undefined;
}

/** Places an image by two positions that the user presses on it and gives the coordinates of. */
export function KnownPointPlacement({ draft }: { draft: BackgroundDraft }): ReactElement {
  const { t } = useTranslation(['backgrounds', 'common']);
  const siteZone = useOpenSite().site.plane_zone;
  const points = useSiteRecords('points');
  const [inputs, setInputs] = useState([EMPTY_INPUT, EMPTY_INPUT]);
  const [activeIndex, setActiveIndex] = useState(0);
  const activeInput = inputs[activeIndex];
  const [first, second] = inputs.map(parseKnownPoint);
  const placement =
    first && second && captureAppError(() => placeByKnownPoints(first, second, draft.image.size, siteZone));

  function updateActiveInput(patch: Partial<KnownPointInput>): void {
    setInputs((current) =>
      current.map((input, index) => (index === activeIndex ? { ...input, ...patch } : input)),
    );
  }

  return (
    <PlacementPage
      draft={draft}
      corners={placement?.value}
      error={placement?.error}
      knownPoints={inputs.flatMap(({ imagePosition }, index) =>
        imagePosition ? { ...imagePosition, label: t('known.point', { number: index + 1 }) } : [],
      )}
      onPressPicture={(imagePosition) => updateActiveInput({ imagePosition })}
      nextStep={
        activeIndex === 0 && !second
          ? { label: t('known.next'), isDisabled: !first, onPress: () => setActiveIndex(1) }
          : undefined
      }
    >
      <ChoiceChips
        label={t('known.title')}
        hint={t(activeInput.imagePosition ? 'known.coordinateHint' : 'known.pressHint')}
        options={[first, second].map((knownPoint, index) => ({
          value: index,
          label: t(knownPoint ? 'known.completePoint' : 'known.point', { number: index + 1 }),
        }))}
        value={activeIndex}
        onChange={setActiveIndex}
      />
      {points.length > 0 && (
        <PointSelectField
          label={t('known.surveyPoint')}
          points={points}
          value={activeInput.pointId}
          onChange={({ id, x, y }) =>
            updateActiveInput({ pointId: id, x: formatMeters(x), y: formatMeters(y) })
          }
        />
      )}
      <Row align="flex-start">
        {(['x', 'y'] as const).map((axis) => {
          const text = activeInput[axis];
          const isInvalid = text.trim().length > 1 && parseQuantity(text, 'm') === undefined;
          return (
            <NumberField
              key={axis}
              isFlexible
              label={t(`known.${axis}`)}
              unit="m"
              value={text}
              errorMessage={isInvalid ? t('common:validation.number') : undefined}
              onChangeText={(value) => updateActiveInput({ [axis]: value, pointId: undefined })}
            />
          );
        })}
      </Row>
    </PlacementPage>
  );
}
