"""Builders of rings, as (longitude, latitude) vertices, and of the files that hold them."""

import json
import math
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

# 352.3 m by 333.0 m.
RECTANGLE = [(32.7, 37.8), (32.704, 37.8), (32.704, 37.803), (32.7, 37.803)]
RECTANGLE_AREA_HA = 11.73
SELF_INTERSECTING_RING = [(32.7, 37.8), (32.704, 37.803), (32.704, 37.8), (32.7, 37.803)]


def build_square(side_degrees, *, west=32.7, south=37.8):
    east, north = west + side_degrees, south + side_degrees
    return [(west, south), (east, south), (east, north), (west, north)]


def build_radial_ring(radii):
    """Return a simple ring with one vertex for each radius, in degrees, at equal angles."""
    step = math.tau / len(radii)
    return [
        (32.7 + radius * math.cos(index * step), 37.8 + radius * math.sin(index * step))
        for index, radius in enumerate(radii)
    ]


def build_circle(vertex_count):
    return build_radial_ring([0.002] * vertex_count)


def build_points(ring=RECTANGLE):
    return [{"lat": lat, "lng": lng} for lng, lat in ring]


def build_feature(ring=RECTANGLE, *holes, **properties):
    geometry = {"type": "Polygon", "coordinates": [ring, *holes]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_geojson(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features, **members}).encode()


def build_kml_polygon(coordinates=None):
    coordinates = coordinates or " ".join(f"{lng},{lat},0" for lng, lat in RECTANGLE)
    ring = f"<LinearRing><coordinates>{coordinates}</coordinates></LinearRing>"
    return f"<Polygon><outerBoundaryIs>{ring}</outerBoundaryIs></Polygon>"


def build_kml(placemark_content=None, namespace="http://www.opengis.net/kml/2.2"):
    placemark = f"<Placemark>{placemark_content or build_kml_polygon()}</Placemark>"
    return f'<kml xmlns="{namespace}">{placemark}</kml>'.encode()


def build_archive(members, compression=ZIP_DEFLATED):
    buffer = BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()
