import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '@/domain/measurement/pointText';
import { computeDisplacement, judgeStake } from '@/domain/stakeout/guidance';
import { countProgress, type StakeoutEntry } from '@/domain/stakeout/stakeoutList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useShowPoint } from '@/hooks/stakeout/useShowPoint';
import { useJobCorner } from '@/hooks/stakeout/useStakeoutEntries';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import {
  Card,
  Column,
  Icon,
  IconButton,
  PagedRows,
  ProgressBar,
  Row,
  StatusChip,
  Text,
  Touchable,
} from '../ui';
import { FitWarningChip } from './FitWarningChip';

function StakeoutRow({ entry, onGuide }: { entry: StakeoutEntry; onGuide: () => void }): ReactElement {
  const { t } = useTranslation('stakeout');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const showPoint = useShowPoint();
  const { design, stake, marker, state, hasPhoto, isExcluded } = entry;
  const radiusMm = useJobCorner(design)?.radiusMm;
  const errorMm = stake && computeDisplacement(design, stake).distanceMm;
  const judgement = stake && judgeStake(design, stake);
  return (
    <Row gap="none" style={styles.row} testID={`stakeout-row-${design.name}`}>
      <Touchable onPress={() => onGuide()} style={styles.content}>
        <Column gap="xs" isFlexible>
          <Row canWrap>
            <Text variant="heading">{design.name}</Text>
            {state === 'pending' && (
              <StatusChip severity="info" icon="radio-button-unchecked" label={t('list.states.pending')} />
            )}
            {isExcluded && <StatusChip severity="neutral" label={t('list.excluded')} />}
            {judgement && (
              <StatusChip
                severity={judgement === 'acceptable' ? 'success' : 'warning'}
                label={t(`list.judgements.${judgement}`)}
              />
            )}
            {state !== 'pending' && (
              <StatusChip
                severity={hasPhoto ? 'neutral' : 'warning'}
                icon={hasPhoto ? 'photo-camera' : 'no-photography'}
                label={t(hasPhoto ? 'list.hasPhoto' : 'list.noPhoto')}
              />
            )}
            {errorMm !== undefined && (
              <Text variant="secondary">{t('list.difference', { distance: errorMm })}</Text>
            )}
            {!stake && radiusMm !== undefined && (
              <Text variant="secondary">{t('list.radius', { radius: radiusMm })}</Text>
            )}
          </Row>
          <Text variant="secondary" color="mutedText">
            {formatPosition({ x: design.x, y: design.y })}
          </Text>
          <FitWarningChip designs={[design]} />
        </Column>
        {state === 'pending' && (
          <Column align="center" style={styles.indicator}>
            <Icon name="near-me" color="accent" />
          </Column>
        )}
      </Touchable>
      {marker && state !== 'pending' && canEditSection && (
        <IconButton
          icon="add-a-photo"
          color="accent"
          label={t('list.photographMarker', { name: design.name })}
          onPress={() => navigation.navigate('Camera', { pointId: marker.id })}
        />
      )}
      {marker && state !== 'pending' && (
        <IconButton
          icon="info-outline"
          color="mutedText"
          label={t('list.openMarker', { name: marker.name })}
          onPress={() => showPoint(marker)}
        />
      )}
    </Row>
  );
}

/** A row starts the guidance to its point. */
export function StakeoutCard({ title, entries }: { title: string; entries: StakeoutEntry[] }): ReactElement {
  const { t } = useTranslation('stakeout');
  const { stakePoints } = useStartStakeout();
  const progress = countProgress(entries);
  const progressText = t('list.progress', progress);
  const designs = entries.map(({ design }) => design);
  return (
    <Card
      title={title}
      actions={
        progress.total > 0 && (
          <Text variant="secondary" color="mutedText">
            {progressText}
          </Text>
        )
      }
    >
      {progress.total > 0 && <ProgressBar label={progressText} fraction={progress.staked / progress.total} />}
      <PagedRows
        items={entries}
        renderRow={(entry, index) => (
          <StakeoutRow key={index} entry={entry} onGuide={() => stakePoints(designs, index)} />
        )}
      />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  indicator: { width: TOUCH_TARGET_SIZE },
  row: { borderBottomWidth: 1, borderColor: palette.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
