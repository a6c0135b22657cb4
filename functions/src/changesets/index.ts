export { applyChangeset } from './applyChangeset';
export { reprocessChangeset } from './reprocessChangeset';
export { transferOwnership } from './transferOwnership';
