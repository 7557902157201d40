"""Reads an uploaded file by its content, since extensions are often wrong."""

import codecs
import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from cemre.field_imports.errors import (
    FileTooLargeError,
    MalformedFileError,
    NoShapesError,
    TooManyShapesError,
    UnsupportedFileError,
)
from cemre.field_imports.features import Feature, enforce_shape_limit
from cemre.field_imports.geojson import read_geojson
from cemre.field_imports.kml import read_kml

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_POSITION_COUNT = 50_000
ZIP_SIGNATURE = b"PK"
# Byte order marks, whitespace and the zero bytes of UTF-16.
LEADING_BYTES = codecs.BOM_UTF8 + codecs.BOM_UTF16 + b" \t\r\n\0"


def extract_kml_documents(archive: ZipFile) -> list[bytes]:
    members = [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith(".kml") and not member.filename.startswith("__MACOSX/")
    ]
    if not members:
        raise UnsupportedFileError("archive has no .kml member")
    enforce_shape_limit(len(members))
    # zipfile bounds the output of these two methods only.
    if any(member.compress_type not in {ZIP_STORED, ZIP_DEFLATED} for member in members):
        raise UnsupportedFileError("compress_type is neither stored nor deflated")
    total_bytes = sum(member.file_size for member in members)
    if total_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(f"total_bytes={total_bytes}, maximum {MAX_FILE_BYTES}")
    # The explicit size stops decompression even when the header understates it.
    return [archive.open(member).read(member.file_size) for member in members]


def read_kmz(content: bytes) -> list[Feature]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            documents = extract_kml_documents(archive)
    # An encrypted member raises RuntimeError, and a corrupt offset ValueError or OverflowError.
    except (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError, OverflowError) as error:
        raise MalformedFileError("content is not a readable ZIP archive") from error
    return [feature for document in documents for feature in read_kml(document)]


def parse_content(content: bytes) -> list[Feature]:
    if content.startswith(ZIP_SIGNATURE):
        return read_kmz(content)
    match content.lstrip(LEADING_BYTES)[:1]:
        case b"<":
            return read_kml(content)
        case b"{":
            return read_geojson(content)
        case b"":
            return []
        case _:
            raise UnsupportedFileError("content is not a JSON object, XML or a ZIP archive")


def read_features(content: bytes) -> list[Feature]:
    """Return the features of a GeoJSON, KML or KMZ file that is within the limits."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"content exceeds {MAX_FILE_BYTES} bytes")
    try:
        features = parse_content(content)
    except RecursionError as error:
        raise MalformedFileError("content is nested beyond the recursion limit") from error
    if not features:
        raise NoShapesError("content has no features")
    enforce_shape_limit(sum(max(1, len(feature.outlines)) for feature in features))
    position_count = sum(
        len(outline.positions) for feature in features for outline in feature.outlines
    )
    if position_count > MAX_POSITION_COUNT:
        raise TooManyShapesError(f"position_count={position_count}, maximum {MAX_POSITION_COUNT}")
    return features
