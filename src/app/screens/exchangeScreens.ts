// One bundle for both screens: Metro loads the code that two bundles share together with the entry bundle.
export { ExportScreen } from './ExportScreen';
export { ImportScreen } from './ImportScreen';
