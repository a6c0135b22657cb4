export { createSingleTabCoordinator as createTabCoordinator } from './TabCoordinator';
