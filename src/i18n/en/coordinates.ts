import type { coordinates as japanese } from '../ja/coordinates';

export const coordinates: typeof japanese = {
  title: 'Coordinate settings',
  menuDescription: 'Datum, epoch correction for CLAS, island heights',
  frames: { jgd: 'National datum (JGD2024)', local: 'Local coordinates (任意座標)' },
  system: {
    title: 'Coordinate system',
    zone: 'Plane zone',
    zoneValue: 'Zone {{zone}} ({{numeral}}), EPSG:{{epsgCode}}',
    frame: 'Frame',
    hints: {
      jgd: 'A current-epoch source such as CLAS needs a parameter file or a shift. Network RTK in the national datum needs neither.',
      local:
        'Current-epoch positions are stored uncorrected, up to 2.6 m from official coordinates, so do not stake out from those. Every export and sheet says so.',
    },
    confirmTitle: 'Change this site’s frame?',
    confirmMessage:
      '{{frame}}\n{{hint}}\n\nPoints that you measured are recomputed. Typed and imported coordinates stay as they are.',
    confirm: 'Change frame',
  },
  files: {
    title: 'GSI parameter files',
    description:
      'SemiDyna and POS2JGD files (.par) from GSI’s website correct crustal movement. They are shared with your organization and work offline.',
    empty: 'No file imported yet',
    import: 'Import parameter file',
    imported: 'Imported {{name}}',
    period: '{{from}} – {{until}}',
    valid: 'Valid today',
    notValid: 'Not valid today',
    notDownloaded: 'Not on device',
    delete: 'Delete {{name}}',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'Nobody in your organization can measure with it afterwards. Stored points keep their coordinates.',
  },
  shift: {
    title: 'Shift from a known point',
    description:
      'Without a file, measure one point whose official coordinates you know. For one year, its shift is used on this site in place of any file.',
    noKnownPoints: 'First add the known point to this section, by typing or importing its coordinates.',
    knownPoint: 'Known point',
    value: 'Shift (m)',
    validUntil: 'Valid until',
    measure: 'Measure shift',
    confirmTitle: 'Use this shift?',
    confirmMessage: '{{shift}} m\nIt is added to every current-epoch position on this site from now on.',
    confirm: 'Use shift',
    outdated:
      'The known point’s coordinates have changed. Recompute the shift and the points that you measured with it. Colleagues can recompute theirs from each point’s details.',
    recompute: 'Recompute shift',
    remove: 'Remove shift',
    removeTitle: 'Remove the shift?',
    removeMessage: 'Stored points keep their coordinates.',
  },
  heights: {
    title: 'Heights',
    geoid: 'Geoid',
    credit: 'JPGEO2024 © Geospatial Information Authority of Japan (GSI), CC BY 4.0, format converted.',
    offset: 'Island datum offset',
    notSet: 'Not set',
    offsetHint:
      'Okinawa, Amami, Tokara, Hachijōjima and the islands south of it have their own height datum. Heights are unavailable there until you enter GSI’s 基準面補正量. It is ignored elsewhere.',
    editOffset: 'Set island offset',
    recomputeHint:
      'The heights of your own measured points are recomputed. Colleagues recompute theirs from each point’s details.',
  },
  missingHeight: {
    not_reported: 'Height unavailable: the source reports no usable height.',
    outside_geoid: 'Height unavailable: this position is outside the JPGEO2024 grid.',
    island_datum: 'Height unavailable until this island’s datum offset is entered in Coordinate settings.',
  },
  readOnly: 'Only editors and managers can change these settings.',
  errors: {
    epochCorrectionMissing:
      'This correction source gives current-epoch coordinates, up to 2.6 m from official ones. Import GSI’s parameter file for {{date}}, measure a shift from a known point, or declare the site local.',
    outsideParameterFile:
      '{{name}} has no values for this position. Measure a shift from a known point, or declare the site local.',
    referenceSourceInLocalSite:
      'This site uses local, current-epoch coordinates, but the correction source gives the national datum. Change the site’s frame or the source, so that the two do not mix.',
    frameMismatch:
      '{{name}} was measured in another frame than the site now uses. Give the site a shift from a known point, or restore its frame, then retry.',
    frameInUse:
      'The frame cannot change, because the site has points measured by a colleague or with a national-datum source. A manager can transfer colleagues’ points to you.',
    frameHasResults:
      'The frame cannot change, because restorations, computed points and stakes would not move with the measured points ({{total}} in all, such as {{name}}). Keep the frame, or delete them and compute them again afterwards.',
    shiftTooLarge:
      'The pole is {{distance}} m from {{name}}, more than crustal movement explains. Check the point, its coordinates and the antenna height.',
    shiftOutdated:
      'The coordinates of {{name}} changed after the shift was measured on it. Choose Recompute shift in Coordinate settings; any editor or manager can.',
    shiftNotNeeded: 'This correction source already gives the national datum, so it needs no shift.',
    unknownParameterFile:
      'This is not a SemiDyna or POS2JGD parameter file. Unzip GSI’s download and choose the .par file.',
    missingValidityPeriod:
      'The file’s header does not state its period of validity. Download it again from GSI.',
    invalidParameterRecord: 'Line {{line}} of the parameter file is damaged. Download it again from GSI.',
    geoidUnavailable: 'The geoid model could not be loaded. Check the connection, then measure again.',
  },
};
