"""Writes hatches of every boundary type to the DXF file that the first argument names.

Prints, as JSON, the outline of each boundary path in world coordinates, as ezdxf evaluates it.
"""

import json
import sys

import ezdxf
from ezdxf import path

document = ezdxf.new("R2018")
model_space = document.modelspace()

for extrusion in [(0, 0, 1), (0, 0, -1), (0.6, 0, 0.8)]:
    hatch = model_space.add_hatch(dxfattribs={"extrusion": extrusion, "elevation": (0, 0, 7)})
    hatch.set_pattern_fill("ANSI31")
    hatch.set_seed_points([(500, 500)])
    hatch.paths.add_polyline_path([(0, 0, 0.4), (30, 0, 0), (30, 20, -0.2), (0, 25, 0)])
    for is_counterclockwise in [True, False]:
        edges = hatch.paths.add_edge_path()
        arc = edges.add_arc((50, 10), 8, 300, 100, ccw=is_counterclockwise)
        ends = [arc.start_point, arc.end_point]
        edges.add_line(*(reversed(ends) if is_counterclockwise else ends))
        edges = hatch.paths.add_edge_path()
        ellipse = edges.add_ellipse((80, 10), (9, 4), 0.4, 20, 250, ccw=is_counterclockwise)
        ends = [ellipse.start_point, ellipse.end_point]
        edges.add_line(*(reversed(ends) if is_counterclockwise else ends))
    hatch.paths.add_edge_path().add_arc((10, 10), 3, 0, 360)
    edges = hatch.paths.add_edge_path()
    edges.add_line((120, 0), (100, 0))
    edges.add_spline(
        control_points=[(100, 0), (103, 9), (115, 12), (120, 0)],
        knot_values=[0, 0, 0, 0, 1, 1, 1, 1],
    )

polygon = model_space.add_mpolygon(dxfattribs={"offset_vector": (-6000, -35000)})
polygon.paths.add_polyline_path([(0, 0), (30, 0), (30, 20)])

document.saveas(sys.argv[1])
outlines = [outline for entity in model_space for outline in path.make_path(entity).sub_paths()]
json.dump([[list(vertex) for vertex in outline.flattening(0.0005)] for outline in outlines], sys.stdout)
