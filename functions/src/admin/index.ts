export { changeDirectory } from './changeDirectory';
export { purgeDeletedSection } from './purgeDeletedSection';
export { sendInvitation } from './sendInvitation';
export { getSiteUsage } from './siteUsage';
