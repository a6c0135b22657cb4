import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSiteDatum, placeByGeoreference } from '@/domain/backgrounds/placement';
import { captureAppError } from '@/domain/captureAppError';
import {
  COORDINATE_SYSTEMS,
  type CoordinateSystem,
  findCoordinateSystem,
  TOKYO_EPSG_CODE,
} from '@/domain/geodesy/epsgCodes';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { Banner, Button, CheckboxRow, DetailRow, ErrorBanner, SelectField, Text } from '../ui';
import { type BackgroundDraft, PlacementPage } from './PlacementPage';

interface FilePlacementProps {
  draft: BackgroundDraft;
  onUseKnownPoints: () => void;
}

/** Places an image by its own georeference. The user states the coordinate system when the file does not. */
export function FilePlacement({ draft, onUseKnownPoints }: FilePlacementProps): ReactElement {
  const { t } = useTranslation('backgrounds');
  const siteZone = useOpenSite().site.plane_zone;
  const { frame } = useCoordinateSettings().settings;
  const { image } = draft;
  const [isDatumConfirmed, setIsDatumConfirmed] = useState(false);
  const [epsgCode, setEpsgCode] = useState(image.epsgCode);
  const system = findCoordinateSystem(epsgCode);
  const needsChoice = image.transform !== undefined && image.epsgCode === undefined;
  const placement =
    needsChoice && !system
      ? undefined
      : captureAppError(() => placeByGeoreference({ ...image, epsgCode }, siteZone));
  const hasOtherDatum = placement?.value !== undefined && system !== undefined && !isSiteDatum(system, frame);
  const corners = hasOtherDatum && !isDatumConfirmed ? undefined : placement?.value;

  const formatSystem = ({ projection, datum, zone }: CoordinateSystem): string =>
    t(`systems.${projection}`, { zone, datum: datum === 'JGD2011' ? 'JGD2011/2024' : datum });
  const isSiteZone = ({ projection, zone }: CoordinateSystem): boolean =>
    projection === 'plane' && zone === siteZone;
  const [siteOption, ...otherOptions] = COORDINATE_SYSTEMS.filter(({ datum }) => datum === 'JGD2011')
    .sort((left, right) => Number(isSiteZone(right)) - Number(isSiteZone(left)))
    .map((candidate) => ({ value: candidate.epsgCode, label: formatSystem(candidate) }));

  return (
    <PlacementPage draft={draft} corners={corners}>
      {needsChoice && (
        <SelectField
          label={t('place.system')}
          hint={t('place.systemHint')}
          options={[
            { ...siteOption, description: t('systems.siteZone') },
            { value: TOKYO_EPSG_CODE, label: t('systems.tokyo') },
            ...otherOptions,
          ]}
          value={epsgCode}
          onChange={setEpsgCode}
        />
      )}
      {!needsChoice && system && system.datum !== 'Tokyo' && (
        <DetailRow label={t('place.system')} value={formatSystem(system)} />
      )}
      {corners && system && !isSiteZone(system) && (
        <Text variant="secondary">{t('place.converted', { zone: siteZone })}</Text>
      )}
      {hasOtherDatum && (
        <Banner
          severity="warning"
          message={frame === 'local' ? t('place.localFrame') : t('place.otherDatum', { datum: system.datum })}
        />
      )}
      <ErrorBanner error={placement?.error} />
      {(placement?.error || hasOtherDatum) && (
        <Button
          variant="secondary"
          icon="ads-click"
          label={t('place.useKnownPoints')}
          onPress={onUseKnownPoints}
        />
      )}
      {hasOtherDatum && (
        <CheckboxRow
          label={t('place.confirmDatum')}
          description={t('place.confirmDatumHint')}
          isChecked={isDatumConfirmed}
          onChange={setIsDatumConfirmed}
        />
      )}
      {placement?.error && (
        <Button
          variant="secondary"
          icon="folder-open"
          label={t('place.chooseAgain')}
          onPress={draft.discardImage}
        />
      )}
    </PlacementPage>
  );
}
