from datetime import datetime

from pydantic import Field

from cemre.core.schemas import ResponseModel


class RadarSourceRead(ResponseModel):
    name: str
    is_estimate: bool
    max_zoom: int
    legend_colors: list[str]


class RadarFrameRead(ResponseModel):
    at: datetime
    tile_url: str = Field(description="A path with {z}, {x} and {y}. It needs no session.")


class RadarRead(ResponseModel):
    source: RadarSourceRead
    frames: list[RadarFrameRead] = Field(description="Oldest first.")
