import type { sites as japanese } from '../ja/sites';

export const sites: typeof japanese = {
  title: 'Sites',
  search: 'Search by site name',
  newSite: 'New site',
  members: 'Members',
  empty: {
    title: 'No sites assigned yet',
    member: 'A site appears here once your administrator gives you a role on one of its sections.',
    admin: 'Choose “New site” to create the first site and its sections.',
  },
  columns: {
    name: 'Site',
    zone: 'Zone',
    progress: 'Progress',
    onHold: 'On hold',
    lastActivity: 'Last activity',
  },
  sort: {
    title: 'Sort',
    name: 'By name',
    zone: 'By zone',
    progress: 'Least progress first',
    onHold: 'Most on hold first',
    lastActivity: 'Longest inactive first',
  },
  sortBy: 'Sort by {{column}}',
  progressPending: 'Progress not received yet',
  noProcesses: 'No processes',
  onHold: '{{total}} on hold',
  assigned: '{{total}} assigned to you',
  lastActivity: 'Last activity {{time}}',
  loading: 'Loading the site’s data',
  missingRecord: {
    cause: 'It was deleted, has not synced yet, or is in a section that you cannot see.',
    otherSection: 'This record is in “{{name}}”',
    switchSection: 'Switch section and open',
  },
  unavailable: {
    title: 'This site cannot be opened',
    message: 'It was deleted, or you have no role on it. Ask your administrator.',
  },
  noSections: 'This site has no sections',
  section: 'Section',
  readOnly: 'Read only',
  leaveSite: 'Site list',
  export: {
    title: 'Export whole site',
    description: 'All records and files as a ZIP',
    explanation:
      'Saves the records of every section that you can see, with raw observations, drawings, progress and chat, in one ZIP of JSON and CSV files that other software can read.',
    tables: { points: 'Points', features: 'Features', restoration_jobs: 'Restorations', photos: 'Photos' },
    media: 'Photos and files',
    mediaDescription: 'Include original photos, chat images, 3D models and background images',
    action: 'Export ZIP',
    unavailable: 'Connect and let the sync finish, so that the export misses no record.',
    complete: 'The site was exported.',
    missingFiles:
      'The site was exported without the files that other devices have not uploaded yet ({{total}}). missing_files.json lists them.',
  },
  menu: {
    title: 'Menu',
    groups: { survey: 'Survey', boundary: 'Boundaries', data: 'Data', site: 'Site and settings' },
    editSite: 'Edit site and sections',
    editSiteDescription: 'Name, zone, sections',
  },
};
