// Bits of group 70, by record type.

export const PolylineFlag = { Closed: 1, Spatial: 8, PolygonMesh: 16, ClosedInColumns: 32, PolyfaceMesh: 64 };

export const VertexFlag = {
  /** A control point of a spline-fit polyline, which is not on the curve. */
  SplineFrame: 16,
  Spatial: 32,
  Mesh: 64,
};

export const SplineFlag = { Closed: 1 };

export const AttributeFlag = { Invisible: 1, Constant: 2 };

/** Of group 92 in a hatch. */
export const BoundaryPathFlag = { Polyline: 2, TextBox: 8 };

export const BlockFlag = { ExternalReference: 4 };
