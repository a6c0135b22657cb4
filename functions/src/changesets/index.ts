export { applyChangeset } from './applyChangeset';
export { cancelChangeset, reprocessChangeset } from './changesetCallables';
export { transferOwnership } from './transferOwnership';
