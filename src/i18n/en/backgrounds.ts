import type { backgrounds as japanese } from '../ja/backgrounds';

export const backgrounds: typeof japanese = {
  title: 'Backgrounds',
  description: 'Orthomosaics, site plans and parcel maps',
  types: { ortho: 'Orthomosaic', basemap: 'Site plan', parcel: 'Parcel map' },
  preview: 'Preview of the image',
  showOnMap: 'Show on map',
  availableOffline: 'On this device',
  downloading: 'Downloading',
  layerPanelHint: 'Hide a background or change its opacity under Layers on the map.',
  empty: {
    title: 'No backgrounds',
    editor: 'Add an orthomosaic or a site plan to show it under the survey points of every section.',
    viewer: 'A background appears here once an editor adds it.',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message: 'It disappears from everyone’s map. Survey points do not change.',
  },
  add: {
    title: 'Add',
    ortho: { title: 'Add an orthomosaic', description: 'A GeoTIFF, or an image with a world file' },
    basemap: { title: 'Add a site plan', description: 'An image of a plan, placed by two known points' },
    parcel: { title: 'Import a parcel map', description: 'Registry map XML (JPGIS) or JSIMA' },
  },
  choose: {
    ortho: {
      title: 'GeoTIFF, JPEG or PNG',
      message: 'If the image has a world file (.tfw, .jgw, .pgw) or a .prj file, select them together.',
    },
    basemap: {
      title: 'JPEG, PNG or TIFF',
      message:
        'Choose a plan that shows two points whose coordinates you know. Save a PDF as an image first.',
    },
    action: 'Choose files',
    reading: 'Reading the image',
    readOnly: 'Adding a background needs the editor role',
    limits:
      'Up to {{megabytes}} MB. An image is reduced to {{pixels, number}} pixels on its longer side. To keep the detail of a large site, add it in parts.',
  },
  systems: {
    plane: 'Zone {{zone}} ({{datum}})',
    utm: 'UTM {{zone}}N ({{datum}})',
    geographic: 'Latitude and longitude ({{datum}})',
    webMercator: 'Web Mercator ({{datum}})',
    tokyo: 'Tokyo Datum (old coordinates)',
    siteZone: 'This site’s zone',
  },
  place: {
    system: 'Coordinate system',
    systemHint: 'The file does not name its coordinate system. Choose the one that it was made in.',
    converted: 'Converted to this site’s zone {{zone}}.',
    otherDatum:
      '{{datum}} can be metres from this site’s JGD2011/2024 coordinates. Place the image by two known points.',
    localFrame:
      'This site’s local coordinates can be metres from those of the image. Place the image by two known points.',
    confirmDatum: 'The image is already in this site’s coordinates',
    confirmDatumHint:
      'Only if it was made with this site’s control points or corrections. It is placed without a shift.',
    addAnyway: 'Add anyway',
    noPointInside: 'No survey point lies on the image',
    nearestPoint:
      'The nearest is {{meters, number}} m from its centre. Check the coordinate system and the order of X and Y. Tokyo Datum coordinates are about 450 m off.',
    checkPoints: 'The site’s survey points are drawn on the image. Check that they match it.',
    useKnownPoints: 'Place by two known points',
    chooseAgain: 'Choose other files',
    extent: 'Width × height',
    resolution: 'Ground pixel size',
    name: 'Name',
    save: 'Add to map',
  },
  known: {
    title: 'Known points',
    point: 'Point {{number}}',
    completePoint: 'Point {{number}} (set)',
    pressHint: 'Zoom in and press the known point on the image. Use two points that are far apart.',
    coordinateHint: 'Pick a survey point or type the coordinates. Press the image again to move the mark.',
    surveyPoint: 'Survey point',
    x: 'X (north)',
    y: 'Y (east)',
    next: 'Next: point 2',
  },
  errors: {
    noImage: 'Choose a TIFF, JPEG or PNG image. Select a world file together with its image.',
    severalImages: 'Add one image at a time.',
    sidecarName:
      '“{{name}}” is not named after the image “{{imageName}}”. Choose the file with the same name.',
    sidecarTooLarge: '“{{name}}” is too large for a world file or a .prj file. Check the file.',
    worldFileValue:
      'Line {{line}} of the world file, “{{text}}”, is not a number. Write one number on each line, with “.” as the decimal point.',
    worldFileLength: 'A world file has 6 numbers, and this one has {{total}}.',
    worldFileMirrored:
      'This world file would mirror or flatten the image. Normally line 1 is positive and line 4 is negative.',
    noGeoreference:
      'This image has no position. Select it together with its world file, or place it by two known points.',
    tokyoDatum:
      'An image on Tokyo Datum would be about 450 m off. Convert it to JGD2011, or place it by two known points.',
    unsupportedSystem:
      'The coordinate system EPSG:{{epsgCode}} is not supported. Export the image in a plane zone, or place it by two known points.',
    outsideZone:
      'The image would lie outside this site’s zone {{zone}}. Check the coordinates and the coordinate system.',
    extentTooLarge:
      'The image covers too large an area to convert accurately. Export it in zone {{zone}}, or split it.',
    marksTooClose: 'The two marks are too close together. Use known points that are further apart.',
    sameCoordinates: 'The two points have almost the same coordinates. Use two different known points.',
    unsupportedCompression:
      'This TIFF’s compression, such as a fax format, cannot be read. Save it as an LZW TIFF or a PNG.',
    notPicture: 'This TIFF holds numbers, such as heights. Choose the orthomosaic (RGB) file.',
    tooManyPixels: 'The image has more than {{limit}} megapixels. Lower its resolution, or split it.',
    outOfMemory: 'This device has too little memory to read the image. Add it from a PC, or make it smaller.',
  },
};
