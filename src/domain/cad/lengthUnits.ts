/** Keyed by the unit names of LandXML. */
export const METERS_PER_UNIT = {
  millimeter: 0.001,
  centimeter: 0.01,
  meter: 1,
  kilometer: 1000,
  inch: 0.0254,
  foot: 0.3048,
  USSurveyFoot: 1200 / 3937,
  mile: 1609.344,
};
