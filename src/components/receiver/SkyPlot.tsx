import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import type { Satellite } from '@/domain/gnss/satellites';
import { brandColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { CONSTELLATION_APPEARANCE, formatSatelliteName } from './constellationAppearance';

const HORIZON_RADIUS = 140;
const MARKER_RADIUS = 13;
const ELEVATION_MASK_DEGREES = 15;
const COMPASS_LABEL_ELEVATION_DEGREES = -8;
const LABEL_PROPS = { textAnchor: 'middle', fontFamily: fontFamilies.numericBold } as const;

function getRadius(elevationDegrees: number): number {
  return HORIZON_RADIUS * (1 - elevationDegrees / 90);
}

/** North is up and east is right, as on the map. */
function projectDirection(azimuthDegrees: number, elevationDegrees: number): { x: number; y: number } {
  const azimuth = azimuthDegrees * RADIANS_PER_DEGREE;
  const radius = getRadius(elevationDegrees);
  return { x: radius * Math.sin(azimuth), y: -radius * Math.cos(azimuth) };
}

function SatelliteMarker({ satellite }: { satellite: Satellite }): ReactElement | null {
  const { azimuthDegrees, elevationDegrees = -1, constellation, isUsed } = satellite;
  if (azimuthDegrees === undefined || elevationDegrees < 0 || elevationDegrees > 90) return null;
  const { x, y } = projectDirection(azimuthDegrees, elevationDegrees);
  const { color } = CONSTELLATION_APPEARANCE[constellation];
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={isUsed ? color : brandColors.navy}
        stroke={isUsed ? brandColors.navy : color}
      />
      <SvgText {...LABEL_PROPS} x={x} y={y + 4} fontSize={11} fill={isUsed ? brandColors.navy : color}>
        {formatSatelliteName(satellite)}
      </SvgText>
    </G>
  );
}

export function SkyPlot({ satellites }: { satellites: Satellite[] }): ReactElement {
  const { t } = useTranslation('receiver');
  const { border, inputBorder, mutedText } = usePalette();
  return (
    <View accessible role="img" aria-label={t('satellites.skyPlot')} style={styles.plot}>
      <Svg width="100%" height="100%" viewBox="-162 -162 324 324">
        <Circle r={HORIZON_RADIUS} fill={brandColors.navy} stroke={inputBorder} />
        <G fill="none" stroke={border}>
          <Circle r={getRadius(ELEVATION_MASK_DEGREES)} stroke={inputBorder} strokeDasharray="4 4" />
          <Circle r={getRadius(30)} />
          <Circle r={getRadius(60)} />
          <Line x1={-HORIZON_RADIUS} x2={HORIZON_RADIUS} />
          <Line y1={-HORIZON_RADIUS} y2={HORIZON_RADIUS} />
        </G>
        {['N', 'E', 'S', 'W'].map((label, index) => {
          const { x, y } = projectDirection(index * 90, COMPASS_LABEL_ELEVATION_DEGREES);
          return (
            <SvgText {...LABEL_PROPS} key={label} x={x} y={y + 5} fontSize={14} fill={mutedText}>
              {label}
            </SvgText>
          );
        })}
        {satellites.map((satellite) => (
          <SatelliteMarker key={formatSatelliteName(satellite)} satellite={satellite} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { width: '100%', maxWidth: 400, aspectRatio: 1, alignSelf: 'center' },
});
