import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { useMember } from '@/hooks/directory/useDirectory';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStakeoutTarget } from '@/hooks/stakeout/useStakeoutTarget';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { saveAndConnectReceiver } from '@/store/receiver/receiverProfiles';
import { palettes } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ToneContext } from '@/theme/usePalette';
import type { CorrectionMode, ReceiverProfile } from '@/types/receiverProfile';
import { DEMO_SITES } from '../demo/demoSites';
import { type ReceiverSimulator, SIMULATED_DEVICE } from './receiverSimulator';
import { SIMULATED_CASTER, SIMULATED_VRS_MOUNTPOINT } from './simulatedCaster';
import { SimulatorControls } from './SimulatorControls';
import { useSimulatorTexts } from './useSimulatorTexts';
import { WalkDialog } from './WalkDialog';

const ZONE_ORIGIN = { x: 0, y: 0, h: 20 };

function buildProfile(mode: CorrectionMode): ReceiverProfile {
  const { host, port, user } = SIMULATED_CASTER;
  const mountpoint = SIMULATED_VRS_MOUNTPOINT;
  return {
    ...SIMULATED_DEVICE,
    mode,
    coordinate_epoch: 'reference',
    ntrip_host: host,
    port,
    user,
    mountpoint,
  };
}

function BarButton(props: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={props.onPress} style={styles.button}>
      <Icon name={props.icon} size={18} color="warning" />
      <Text variant="caption" color="warning" numberOfLines={1} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** Takes space of its own above the app, so that it covers none of the app's controls. */
export function SimulatorPanel({ simulator }: { simulator: ReceiverSimulator }): ReactElement {
  const texts = useSimulatorTexts();
  const dispatch = useAppDispatch();
  const { receiver, geoid } = useServices();
  const memberId = useMember().id;
  const { id: siteId, plane_zone: planeZone } = useOpenSite().site;
  const { status } = useObservable(receiver.linkState);
  const stakeoutTarget = useStakeoutTarget();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isWalkDialogOpen, setIsWalkDialogOpen] = useState(false);

  const connect = useCallback(
    (mode: CorrectionMode) =>
      dispatch(saveAndConnectReceiver(memberId, buildProfile(mode), SIMULATED_CASTER.password)),
    [dispatch, memberId],
  );

  useEffect(() => {
    const origin = Object.values(DEMO_SITES).find(({ id }) => id === siteId)?.origin ?? ZONE_ORIGIN;
    simulator.enterSite({ id: siteId, planeZone, origin, loadGeoid: () => geoid.loadModel() });
    globalThis.simulatorForTest = { ...simulator, connect };
    return () => {
      globalThis.simulatorForTest = undefined;
    };
  }, [simulator, siteId, planeZone, geoid, connect]);

  function powerOnAndConnect(): void {
    simulator.updateSettings({ output: 'on', bluetooth: 'on' });
    void connect('internal');
  }

  return (
    <ToneContext value="navy">
      <SafeAreaView edges={['top', 'left', 'right']} testID="simulator-panel" style={styles.panel}>
        <Row gap="none" justify="space-between">
          <BarButton
            icon={isExpanded ? 'expand-less' : 'expand-more'}
            label={texts.title}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {status === 'disconnected' || status === 'lost' ? (
            <BarButton icon="bluetooth" label={texts.connect} onPress={powerOnAndConnect} />
          ) : (
            <Row gap="none">
              {stakeoutTarget && (
                <BarButton
                  icon="flag"
                  label={texts.walkToTarget}
                  onPress={() => simulator.walkTo(stakeoutTarget)}
                />
              )}
              <BarButton
                icon="directions-walk"
                label={texts.walk}
                onPress={() => setIsWalkDialogOpen(true)}
              />
            </Row>
          )}
        </Row>
        {isExpanded && <SimulatorControls simulator={simulator} />}
        {isWalkDialogOpen && (
          <WalkDialog onWalk={simulator.walkTo} onClose={() => setIsWalkDialogOpen(false)} />
        )}
      </SafeAreaView>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '32%', backgroundColor: palettes.dark.background },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
