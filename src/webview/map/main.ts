import type { MapCommand, MapEvent } from '@/types/mapProtocol';
import { postToHost, subscribeToHost } from '../hostChannel';
import { MapPage } from './MapPage';
import './page.css';

let page: MapPage | undefined;
subscribeToHost<MapCommand>((command) => {
  // The app answers `ready` with the settings first. Earlier commands were meant for the previous load.
  if (command.type === 'setSettings') page ??= new MapPage(command.settings);
  page?.runCommand(command);
});
postToHost<MapEvent>({ type: 'ready' });
