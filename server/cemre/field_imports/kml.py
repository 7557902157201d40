"""KML of any version: `{*}` matches every namespace."""

from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from cemre.field_imports.errors import MalformedFileError, UnsupportedFileError, XmlEntityError
from cemre.field_imports.features import Feature, Outline, enforce_shape_limit, read_line

ROOT_TAGS = {"kml", "Document", "Folder"}


def get_local_tag(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def read_positions(element: Element, path: str) -> list[list[str]]:
    # Like Google Earth, this accepts whitespace around the commas inside a position.
    text = ",".join(part.strip() for part in element.findtext(path, "").split(","))
    return [position.split(",") for position in text.split()]


def read_geometry(element: Element) -> list[Outline]:
    match get_local_tag(element):
        case "Polygon":
            positions = read_positions(element, "{*}outerBoundaryIs/{*}LinearRing/{*}coordinates")
            holes = element.findall("{*}innerBoundaryIs/{*}LinearRing")
            return [Outline(positions, hole_count=len(holes))]
        case "LinearRing":
            return [Outline(read_positions(element, "{*}coordinates"))]
        case "LineString":
            return read_line(read_positions(element, "{*}coordinates"))
        case "MultiGeometry":
            return read_child_geometries(element)
        case _:
            return []


def read_child_geometries(parent: Element) -> list[Outline]:
    return [outline for child in parent for outline in read_geometry(child)]


def read_properties(placemark: Element) -> dict[str, str | None]:
    properties = {
        data.get("name", ""): data.findtext("{*}value")
        for data in placemark.iterfind("{*}ExtendedData/{*}Data")
    }
    for data in placemark.iterfind("{*}ExtendedData/{*}SchemaData/{*}SimpleData"):
        properties[data.get("name", "")] = data.text
    if name := placemark.findtext("{*}name"):
        properties["name"] = name
    return properties


def read_kml(content: bytes) -> list[Feature]:
    try:
        # Besides entities, a DTD's attribute defaults can expand a small file to gigabytes.
        root = fromstring(content.lstrip(), forbid_dtd=True)
    except DefusedXmlException as error:
        raise XmlEntityError("content has a DTD") from error
    # An unknown declared encoding raises LookupError, and a multi-byte one ValueError.
    except (ParseError, LookupError, ValueError) as error:
        raise MalformedFileError("content is not well-formed XML") from error
    if get_local_tag(root) not in ROOT_TAGS:
        raise UnsupportedFileError("content is XML but not KML")
    placemarks = root.findall(".//{*}Placemark")
    enforce_shape_limit(len(placemarks))
    return [
        Feature(read_properties(placemark), read_child_geometries(placemark))
        for placemark in placemarks
    ]
