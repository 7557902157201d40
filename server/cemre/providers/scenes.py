"""Sentinel-2 L2A scenes, and how a STAC item describes one."""

import datetime as dt
from dataclasses import dataclass, replace
from urllib.parse import urljoin

from pydantic import AliasChoices, AwareDatetime, BaseModel, Field, JsonValue
from pydantic_core import to_json
from shapely import from_geojson
from shapely.geometry.base import BaseGeometry

from cemre.core.clock import ISTANBUL
from cemre.settings import validate_provider_url

ASSET_KEYS = ("red", "nir", "swir16", "scl")
GDAL_DRIVERS = {"image/tiff": "GTiff", "image/jp2": "JP2OpenJPEG"}
DIGITAL_NUMBER_SCALE = 0.0001
FIRST_BASELINE_WITH_OFFSET = 4.0
BASELINE_OFFSET = -0.1


@dataclass(frozen=True)
class Band:
    """A single-band raster. Its physical value is `stored value * scale + offset`."""

    url: str
    driver: str = "GTiff"
    scale: float = 1
    offset: float = 0
    nodata: float = 0


@dataclass(frozen=True)
class Scene:
    id: str
    date: dt.date
    processed_at: dt.datetime
    footprint: BaseGeometry
    red: Band
    near_infrared: Band
    shortwave_infrared: Band
    classification: Band


class StacBand(BaseModel):
    scale: float | None = Field(None, gt=0, validation_alias=AliasChoices("scale", "raster:scale"))
    offset: float | None = Field(None, validation_alias=AliasChoices("offset", "raster:offset"))
    nodata: float = 0


class StacAsset(StacBand):
    href: str
    type: str
    bands: list[StacBand] = Field([], validation_alias=AliasChoices("raster:bands", "bands"))

    def get_band(self) -> StacBand:
        """Return the first band. STAC 1.1 lets it inherit values from the asset."""
        overrides = self.bands[0].model_dump(exclude_unset=True) if self.bands else {}
        return self.model_copy(update=overrides)


class StacProperties(BaseModel):
    datetime: AwareDatetime
    processed_at: AwareDatetime | None = Field(
        None, validation_alias=AliasChoices("s2:generation_time", "created")
    )
    baseline: float | None = Field(
        None, validation_alias=AliasChoices("s2:processing_baseline", "processing:version")
    )
    is_offset_applied: bool = Field(False, validation_alias="earthsearch:boa_offset_applied")


class StacLink(BaseModel):
    rel: str
    href: str


class StacItem(BaseModel):
    id: str = Field(pattern=r"^[^\x00]{1,200}$")
    geometry: JsonValue
    properties: StacProperties
    # Only the assets in ASSET_KEYS are validated.
    assets: dict[str, JsonValue]
    links: list[StacLink] = []


def parse_band(asset: StacAsset, base_url: str) -> Band:
    media_type = asset.type.partition(";")[0]
    if media_type not in GDAL_DRIVERS:
        raise ValueError(f"asset type={media_type}, expected one of {list(GDAL_DRIVERS)}")
    url = validate_provider_url(urljoin(base_url, asset.href))
    return Band(url, GDAL_DRIVERS[media_type], nodata=asset.get_band().nodata)


def determine_offset(band: StacBand, properties: StacProperties) -> float:
    # Earth Search declares the offset even for files from which it has already removed it.
    if properties.is_offset_applied:
        return 0
    if band.offset is not None:
        return band.offset
    if properties.baseline is None:
        raise ValueError("item declares neither a reflectance offset nor a processing baseline")
    return BASELINE_OFFSET if properties.baseline >= FIRST_BASELINE_WITH_OFFSET else 0


def parse_reflectance_band(asset: StacAsset, properties: StacProperties, base_url: str) -> Band:
    band = asset.get_band()
    offset = determine_offset(band, properties)
    if not BASELINE_OFFSET <= offset <= 0:
        raise ValueError(f"offset={offset}, expected reflectance from {BASELINE_OFFSET} to 0")
    return replace(
        parse_band(asset, base_url), scale=band.scale or DIGITAL_NUMBER_SCALE, offset=offset
    )


def parse_scene(item_json: object, *, search_url: str) -> Scene:
    """Return the scene of a STAC item, or raise `ValueError` for an unsupported item."""
    item = StacItem.model_validate(item_json)
    if missing_keys := [key for key in ASSET_KEYS if key not in item.assets]:
        raise ValueError(f"item id={item.id} lacks the assets {missing_keys}")
    footprint = from_geojson(to_json(item.geometry), on_invalid="ignore")
    if footprint is None:
        raise ValueError(f"item id={item.id} has no valid geometry")
    red, nir, swir, scl = (StacAsset.model_validate(item.assets[key]) for key in ASSET_KEYS)
    base_url = next((link.href for link in item.links if link.rel == "self"), search_url)
    properties = item.properties
    return Scene(
        id=item.id,
        date=properties.datetime.astimezone(ISTANBUL).date(),
        processed_at=properties.processed_at or properties.datetime,
        footprint=footprint,
        red=parse_reflectance_band(red, properties, base_url),
        near_infrared=parse_reflectance_band(nir, properties, base_url),
        shortwave_infrared=parse_reflectance_band(swir, properties, base_url),
        classification=parse_band(scl, base_url),
    )
