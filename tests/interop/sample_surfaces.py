"""Prints, as JSON, the height of each surface of a LandXML file on a grid: [northing, easting, height or null] in metres."""

import json
import sys
from xml.etree import ElementTree

GRID_SIZE = 15
METERS_PER_UNIT = {"meter": 1, "foot": 0.3048}


def contains_position(triangle: list[list[float]], north: float, east: float) -> bool:
    """The even-odd rule."""
    crossing_count = 0
    for start, end in zip(triangle, triangle[1:] + triangle[:1]):
        if (start[0] > north) != (end[0] > north):
            crossing_count += east < start[1] + (north - start[0]) / (end[0] - start[0]) * (end[1] - start[1])
    return crossing_count % 2 == 1


def compute_plane_height(triangle: list[list[float]], north: float, east: float) -> float:
    origin = triangle[0]
    first, second = ([corner[axis] - origin[axis] for axis in range(3)] for corner in triangle[1:])
    normal = [first[axis - 2] * second[axis - 1] - first[axis - 1] * second[axis - 2] for axis in range(3)]
    return origin[2] - (normal[0] * (north - origin[0]) + normal[1] * (east - origin[1])) / normal[2]


def list_grid_values(values: list[float]) -> list[float]:
    return [min(values) + (max(values) - min(values)) * (index + 0.37) / GRID_SIZE for index in range(GRID_SIZE)]


root = ElementTree.parse(sys.argv[1]).getroot()
scale = METERS_PER_UNIT[root.find("{*}Units/*").get("linearUnit")]
samples_by_name = {}
for surface in root.iterfind(".//{*}Surface"):
    points = {point.get("id"): [float(text) * scale for text in point.text.split()] for point in surface.iterfind(".//{*}P")}
    triangles = [[points[key] for key in face.text.split()] for face in surface.iterfind(".//{*}F") if face.get("i") != "1"]
    samples = samples_by_name[surface.get("name")] = []
    for north in list_grid_values([point[0] for point in points.values()]):
        for east in list_grid_values([point[1] for point in points.values()]):
            triangle = next((candidate for candidate in triangles if contains_position(candidate, north, east)), None)
            samples.append([north, east, triangle and compute_plane_height(triangle, north, east)])
json.dump(samples_by_name, sys.stdout)
