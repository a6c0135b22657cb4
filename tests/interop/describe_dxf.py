"""Prints, as JSON, what ezdxf finds in the DXF file that the first argument names."""

import json
import sys

import ezdxf


def describe_entity(entity):
    description = {"type": entity.dxftype(), **entity.dxfattribs()}
    if entity.dxftype() == "POLYLINE":
        description["vertices"] = [[*vertex.dxf.location, vertex.dxf.bulge] for vertex in entity.vertices]
    return description


document = ezdxf.readfile(sys.argv[1])
auditor = document.audit()
report = {
    "version": document.dxfversion,
    "encoding": document.encoding,
    "findings": [finding.message for finding in auditor.errors + auditor.fixes],
    "entities": [describe_entity(entity) for entity in document.modelspace()],
}
json.dump(report, sys.stdout, default=list)
