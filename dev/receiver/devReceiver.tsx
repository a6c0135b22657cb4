import type { ComponentType } from 'react';
import { createPlatformReceiverDevices } from '@/services/receiver/platformReceiverDevices';
import type { ReceiverDevices } from '@/services/receiver/receiverServices';
import { createTcpTransport, TCP_TRANSPORT_ID } from '@/services/receiver/tcpTransport';
import type { SocketFactory } from '@/services/stream/byteStream';
import { createReceiverSimulator } from './receiverSimulator';
import { openSimulatedCaster, SIMULATED_CASTER } from './simulatedCaster';
import { SimulatorPanel } from './SimulatorPanel';

const SIMULATED_RECEIVER_HOST = 'receiver.example';

/** The platform's transports and the simulator. `SimulatorPanel` is mounted above the screens of an open site. */
export function createDevReceiver(): { devices: ReceiverDevices; SimulatorPanel: ComponentType } {
  const platformDevices = createPlatformReceiverDevices();
  if (globalThis.isSimulatorDisabledForTest) return { devices: platformDevices, SimulatorPanel: () => null };

  const simulator = createReceiverSimulator();
  const socketFactory: SocketFactory = (address) => {
    if (address.host === SIMULATED_CASTER.host) return openSimulatedCaster;
    if (address.host === SIMULATED_RECEIVER_HOST) return simulator.transport.createOpener(address.host);
    if (platformDevices.socketFactory) return platformDevices.socketFactory(address);
    return () => Promise.reject(new Error(`A browser cannot open a socket to ${address.host}`));
  };
  const transports = [
    simulator.transport,
    ...platformDevices.transports.filter(({ id }) => id !== TCP_TRANSPORT_ID),
    createTcpTransport(socketFactory),
  ];
  return {
    devices: { transports, socketFactory },
    SimulatorPanel: () => <SimulatorPanel simulator={simulator} />,
  };
}
