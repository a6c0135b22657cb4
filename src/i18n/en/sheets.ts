import type { sheets as japanese } from '../ja/sheets';

export const sheets: typeof japanese = {
  title: 'Sheets',
  menuDescription: 'Coordinate list, area sheet, restoration report and more, as PDF or CSV',
  kind: 'Sheet',
  kinds: {
    coordinates: 'Coordinate list',
    area: 'Area sheet',
    restoration: 'Restoration report',
    observations: 'Observation record',
    staking: 'Staking record',
  },
  subject: 'Content',
  allPoints: 'All points ({{total}})',
  pointsOfKind: '{{kind}} ({{total}})',
  cornersOfLot: 'Corners of {{name}}',
  subdivisionOfLot: '{{name}} after subdivision ({{total}} lots)',
  undividedLot: '{{name}} (before subdivision)',
  emptyTitle: 'Nothing to put on this sheet yet',
  emptyMessages: {
    coordinates: 'Measure or import points first.',
    area: 'Add a lot under “Lots and subdivision”.',
    restoration: 'Save a fit under “Boundary restoration”.',
    observations: 'Measure a point by GNSS first.',
    staking: 'Stake out a point and press “Staked”.',
  },
  preview: 'Preview',
  previewTruncated:
    'The preview shows the first {{limit}} rows of each table. The PDF and the CSV have them all.',
  formatHint: 'A4 portrait, in Japanese. Each page states the zone, datum and geoid model.',
  print: 'PDF / Print',
  exportCsv: 'Export CSV',
};
