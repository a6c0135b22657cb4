import type { SplatCommand, SplatEvent } from '@/types/filePageProtocol';
import { postToHost, subscribeToHost } from '../hostChannel';
import { receiveFile } from '../receiveFile';
import './page.css';
import { SplatViewer } from './SplatViewer';

const postEvent = postToHost<SplatEvent>;

try {
  const viewer = new SplatViewer();
  document.body.append(viewer.canvas);
  viewer.canvas.addEventListener('webglcontextlost', () =>
    postEvent({ type: 'failed', reason: 'viewerStopped' }),
  );
  subscribeToHost<SplatCommand>((command) => viewer.runCommand(command));
  receiveFile()
    .then((file) => viewer.loadModel(file))
    .then(
      () => postEvent({ type: 'loaded' }),
      () => postEvent({ type: 'failed', reason: 'damaged' }),
    );
} catch {
  postEvent({ type: 'failed', reason: 'webglUnavailable' });
}
