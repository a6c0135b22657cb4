import type { map as japanese } from '../ja/map';

export const map: typeof japanese = {
  title: 'Map',
  tools: 'Tools',
  toolScreens: 'Compute and exchange',
  fitContent: 'Show everything',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  follow: 'Follow my position',
  stopFollowing: 'Stop following',
  boxSelect: 'Box select',
  stopBoxSelect: 'Stop box select',
  boxSelectHint: 'Drag a box around points, or tap them.',
  showTable: 'Show point table',
  hideTable: 'Hide point table',
  selectedCount: 'Selected points: {{total}}',
  chooseOverlapping: 'Which point?',
  layers: {
    title: 'Layers',
    empty: 'Points and drawings that you add can be shown or hidden here.',
    points: 'Points',
    line: 'Lines',
    polygon: 'Polygons',
    pipe: 'Pipes',
    tin: 'TIN',
    unnamed: '(unnamed)',
    cadLayers: 'CAD layers of {{name}}',
    opacity: 'Opacity',
    decreaseOpacity: 'Make {{name}} fainter',
    increaseOpacity: 'Make {{name}} stronger',
  },
  basemap: { title: 'Basemap', streets: 'Streets', satellite: 'Satellite', grid: 'Grid' },
  empty: {
    title: 'Nothing surveyed here yet',
    editorMessage:
      'Measure with the button at the upper right, or open Tools to type coordinates or import a file.',
    viewerMessage: 'The map fills in as your colleagues add points.',
  },
  overview: {
    title: 'Features',
    emptyTitle: 'No features in this section',
    emptyMessage: 'Lines, polygons, pipes and TINs are listed here. Select a point to see its details.',
  },
  shortcuts: {
    title: 'Keyboard shortcuts',
    shiftClick: 'Shift + click',
    shiftDrag: 'Shift + drag',
    togglePoint: 'Add or remove a selected point',
    selectAll: 'Select all points',
    finish: 'Finish drawing',
    undo: 'Undo a drawing step',
    remove: 'Delete the selected vertex or feature',
    close: 'Close the panel or tool',
  },
  unsupported: {
    title: 'The map cannot be shown',
    message:
      'It needs WebGL: turn on hardware acceleration in your browser. Measuring and the point list still work.',
  },
  errors: {
    noPosition: 'Your position is not known. Check the receiver and the site’s coordinate settings.',
  },
};
