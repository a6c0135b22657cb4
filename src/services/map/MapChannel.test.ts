import { expect, it, vi } from 'vitest';
import type { Drawing } from '@/domain/cad/drawing';
import type { MapMarker } from '@/types/mapContent';
import type { LayerHit, LayerOptions, MapCommand } from '@/types/mapProtocol';
import { MapChannel } from './MapChannel';
import { PressRouter } from './PressRouter';

// With a frozen clock a task never yields, so each call has sent its commands when it returns.
vi.useFakeTimers();

const OPTIONS: LayerOptions = {
  level: 'points',
  isVisible: true,
  opacity: 1,
  hiddenCadLayers: [],
  isInExtent: true,
};
const DRAWING: Drawing = {
  layers: [],
  entities: [
    { type: 'polyline', layer: '', isClosed: false, vertices: [0, 0, NaN, 12.3456789, -9.8765432, 5] },
  ],
};
const buildMarker = (id: string, x = 0): MapMarker => ({ id, x, y: 0, symbol: 'measured' });
const buildPress = (hits: LayerHit[]) =>
  ({ type: 'press', position: { x: 12, y: -10 }, hits, isAdditive: false }) as const;

function connectChannel(channel = new MapChannel()) {
  const commands: MapCommand[] = [];
  channel.connect((command) => commands.push(command));
  return { channel, commands };
}

it('sends only the points that changed, and no drawing again', () => {
  const { channel, commands } = connectChannel();
  const setContent = (markers: MapMarker[]) => {
    channel.setLayer('drawing', { kind: 'drawing', drawing: DRAWING }, OPTIONS);
    channel.setLayer('points', { kind: 'markers', markers }, OPTIONS);
  };
  setContent([buildMarker('kept'), buildMarker('moved'), buildMarker('deleted')]);
  commands.length = 0;
  setContent([buildMarker('added'), buildMarker('kept'), buildMarker('moved', 1)]);
  const update = {
    kind: 'markers',
    upserts: [buildMarker('added'), buildMarker('moved', 1)],
    removedIds: ['deleted'],
  };
  expect(commands).toEqual([{ type: 'updateLayer', layerId: 'points', update }]);
});

it('sends a hidden layer when it is first shown', () => {
  const { channel, commands } = connectChannel();
  channel.setLayer('drawing', { kind: 'drawing', drawing: DRAWING }, { ...OPTIONS, isVisible: false });
  expect(commands.map(({ type }) => type)).toEqual(['setLayerOptions']);
  channel.setLayer('drawing', { kind: 'drawing', drawing: DRAWING }, OPTIONS);
  expect(commands.at(-1)).toMatchObject({ type: 'updateLayer', update: { kind: 'drawing', isLast: true } });
});

it('restores the view and the content of a page that restarts', () => {
  const { channel } = connectChannel();
  const view = { center: { x: 5, y: 6 }, pixelsPerMeter: 7 };
  channel.setLayer('points', { kind: 'markers', markers: [buildMarker('a')] }, OPTIONS);
  channel.dispatchEvent({ type: 'viewChange', view });
  expect(connectChannel(channel).commands).toMatchObject([
    { type: 'moveCamera', command: { type: 'centerOn', ...view } },
    { type: 'setLayerOptions' },
    { type: 'updateLayer', update: { upserts: [buildMarker('a')] } },
  ]);
});

it('gives a tool the exact coordinates of a vertex, not those of the press or the page', () => {
  const { channel } = connectChannel();
  const router = new PressRouter(channel);
  const handlePress = vi.fn();
  channel.setLayer('drawing', { kind: 'drawing', drawing: DRAWING }, OPTIONS);
  router.registerTool(handlePress);
  router.routeToTool(
    buildPress([
      { layerId: 'draft', itemIds: ['outline'] },
      { layerId: 'drawing', entityIndex: 0, vertexIndex: 1 },
    ]),
  );
  expect(handlePress.mock.lastCall).toMatchObject([
    { pointId: undefined, drawingVertex: { x: 12.3456789, y: -9.8765432, h: 5 } },
  ]);
});

it('presses the best layer that has a handler and deselects the others', () => {
  const router = new PressRouter(new MapChannel());
  const [handleLine, handleParcel] = [vi.fn(), vi.fn()];
  router.registerLayer('lines', handleLine);
  router.registerLayer('parcels', handleParcel);
  router.routeToLayers(
    buildPress(['selection', 'lines', 'parcels'].map((layerId) => ({ layerId, itemIds: [layerId] }))),
  );
  expect(handleLine.mock.calls).toMatchObject([[{ itemId: 'lines' }]]);
  expect(handleParcel.mock.calls).toEqual([[undefined]]);
});
