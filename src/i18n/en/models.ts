import type { models as japanese } from '../ja/models';

export const models: typeof japanese = {
  title: '3D',
  add: 'Add model',
  limit: '.ply, .splat or .spz, up to {{megabytes}} MB and {{splatCount, number}} splats',
  empty: {
    title: 'No 3D model for this section',
    editor: 'Add a 3D Gaussian splatting file to see the site in 3D.',
    viewer: 'A model appears here once an editor adds it.',
  },
  viewer: {
    downloading: 'Downloading',
    opening: 'Opening the model',
    unavailable: 'The model cannot be shown',
    hint: 'Drag to orbit',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    resetView: 'Reset view',
    cycleUpAxis: 'Change which way is up',
  },
  delete: { title: 'Delete “{{name}}”?', message: 'It is deleted for everyone and cannot be restored.' },
  errors: {
    unsupportedFormat: 'Choose a .ply, .splat or .spz file.',
    notGaussian: 'This PLY is an ordinary point cloud or mesh. Export it as Gaussian splats.',
    damaged: 'The model file is damaged or incomplete. Export it again, then add it.',
    tooManySplats:
      'The model has {{total, number}} splats. Thin it to {{limit, number}} or split it by area.',
    webglUnavailable: 'This device cannot show 3D (WebGL 2). Update its system or browser.',
    viewerStopped: 'The 3D view stopped, possibly for lack of memory. Close other apps, then retry.',
  },
};
