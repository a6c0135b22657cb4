import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '@/domain/bytes';
import { formatTakenAt, type PhotoDescription } from '@/domain/photos/photoDescription';
import { listPhotoPaths } from '@/domain/photos/photoFiles';
import { formatCoordinate } from '@/domain/photos/photoPosition';
import { DEGREE_DECIMAL_COUNT, formatFixed } from '@/domain/text/numbers';
import { useCanChange, useMember, useMemberName } from '@/hooks/directory/useDirectory';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useShowSiteTab } from '@/hooks/navigation/useAppNavigation';
import { usePhotoDescriber } from '@/hooks/photos/usePhotoDescriber';
import { useCoordinateSystem } from '@/hooks/site/useCoordinateSystem';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { Photo } from '@/types/records/photo';
import { UploadNotice } from '../media/UploadNotice';
import { Banner, Card, Column, DetailRow, IconButton, Row, StatusChip, Text } from '../ui';
import { EditCaptionButton } from './EditCaptionButton';

/** Two cards share a row below the picture on a tablet. */
const WRAPPING_CARD_STYLE = { flexGrow: 1, flexBasis: 280 };

type Detail = [label: string, value: string | undefined, isNumeric?: boolean];

/** Omits a row without a value. */
function DetailRows({ details }: { details: Detail[] }): ReactElement {
  return (
    <Column gap="xs">
      {details.map(([label, value, isNumeric]) =>
        value ? <DetailRow key={label} label={label} value={value} isNumeric={isNumeric} /> : null,
      )}
    </Column>
  );
}

function formatQuantity(
  value: number | undefined,
  decimalCount: number,
  unit: string = '',
): string | undefined {
  return value === undefined ? undefined : formatFixed(value, decimalCount) + unit;
}

function joinWords(...words: (string | number | undefined)[]): string {
  return words.filter(Boolean).join('\u2002');
}

function CaptionCard({
  photo,
  sectionName,
  processName,
  pointName,
  photographerName,
}: PhotoDescription): ReactElement {
  const { t } = useTranslation('photos');
  const canChange = useCanChange();
  return (
    <Card
      style={WRAPPING_CARD_STYLE}
      title={t('caption.title')}
      actions={canChange(photo) && <EditCaptionButton photos={[photo]} />}
    >
      <DetailRows
        details={[
          [t('fields.title'), photo.title],
          [t('fields.takenAt'), formatTakenAt(photo) ?? t('timeUnknown'), !photo.is_time_unknown],
          [t('fields.section'), sectionName],
          [t('fields.process'), processName],
          [t('fields.point'), pointName && joinWords(pointName, photo.view && t(`views.${photo.view}`))],
          [t('fields.photographer'), photographerName],
        ]}
      />
    </Card>
  );
}

function LocationCard({ photo, position }: PhotoDescription): ReactElement {
  const { t } = useTranslation(['photos', 'receiver', 'coordinates']);
  const { selectSection } = useOpenSite();
  const { centerOn } = useMapCamera();
  const { frame } = useCoordinateSystem();
  const showSiteTab = useShowSiteTab();
  const { location, section_id } = photo;

  function showOnMap(): void {
    if (!position || section_id === null) return;
    selectSection(section_id);
    centerOn(position);
    showSiteTab('Map');
  }

  return (
    <Card
      style={WRAPPING_CARD_STYLE}
      title={t('location.title')}
      testID="photo-location"
      actions={
        position && (
          <IconButton icon="map" color="accent" label={t('location.showOnMap')} onPress={showOnMap} />
        )
      }
    >
      {!location && <StatusChip severity="warning" icon="location-off" label={t('noLocation')} />}
      {position && frame === 'local' && (
        <StatusChip severity="warning" label={t('coordinates:frames.local')} />
      )}
      <DetailRows
        details={[
          [
            t('location.source'),
            location &&
              joinWords(
                t(`location.sources.${location.source}`),
                location.fix && t(`receiver:fix.${location.fix}`),
              ),
          ],
          [t('location.sigmaH'), formatQuantity(location?.sigma_h, 3, ' m'), true],
          [t('location.sigmaV'), formatQuantity(location?.sigma_v, 3, ' m'), true],
          ['X', position && formatCoordinate(position, 'x'), true],
          ['Y', position && formatCoordinate(position, 'y'), true],
          ['H', formatQuantity(position?.h, 3), true],
          [t('location.latitude'), formatQuantity(photo.lat, DEGREE_DECIMAL_COUNT, '°'), true],
          [t('location.longitude'), formatQuantity(photo.lon, DEGREE_DECIMAL_COUNT, '°'), true],
          [t('location.heading'), formatQuantity(photo.heading, 0, '°'), true],
        ]}
      />
      {position?.isApproximate && (
        <Text variant="caption" color="mutedText">
          {t('location.approximate')}
        </Text>
      )}
    </Card>
  );
}

function FileCard({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('photos');
  const {
    Make,
    Model,
    Software,
    DateTimeOriginal,
    OffsetTimeOriginal,
    ExposureTime,
    FNumber,
    ISO,
    FocalLength,
  } = photo.exif;
  const exposureTime =
    ExposureTime && (ExposureTime < 0.5 ? `1/${Math.round(1 / ExposureTime)}` : formatFixed(ExposureTime, 1));
  return (
    <Card title={t('file.title')} testID="photo-exif">
      <DetailRows
        details={[
          [t('file.camera'), Make && Model?.startsWith(Make) ? Model : joinWords(Make, Model)],
          [t('file.time'), joinWords(DateTimeOriginal, OffsetTimeOriginal)],
          [
            t('file.exposure'),
            joinWords(
              exposureTime && `${exposureTime}\u00a0s`,
              FNumber && `f/${formatFixed(FNumber, 1)}`,
              ISO && `ISO\u00a0${ISO}`,
            ),
          ],
          [t('file.focalLength'), formatQuantity(FocalLength, 1, ' mm')],
          [t('file.software'), Software],
          [t('file.pixels'), `${photo.width} × ${photo.height}`],
          [t('file.size'), formatQuantity(photo.size_bytes / BYTES_PER_MEGABYTE, 2, ' MB')],
          [t('file.name'), photo.file_name],
        ]}
      />
      <Text selectable variant="caption" color="mutedText">
        {`SHA-256\n${photo.sha256}`}
      </Text>
    </Card>
  );
}

export function PhotoDetails({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('photos');
  const description = usePhotoDescriber()(photo);
  const ownerName = useMemberName()(photo.owner_id);
  const isOwner = useMember().id === photo.owner_id;
  return (
    <Column key={photo.id}>
      <UploadNotice paths={listPhotoPaths(photo)} />
      <Row canWrap gap="md" align="stretch">
        <CaptionCard {...description} />
        <LocationCard {...description} />
      </Row>
      <FileCard photo={photo} />
      {!isOwner && <Banner severity="info" message={t('ownerOnly', { name: ownerName })} />}
    </Column>
  );
}
