"""The 81 provinces with their capitals' coordinates, from ubeydeozdmr/turkiye-api (MIT)."""

import csv
from importlib.resources import files

from cemre.core.schemas import Coordinate


def load_province_centers() -> dict[str, Coordinate]:
    lines = files("cemre.users").joinpath("provinces.csv").read_text("utf-8").splitlines()
    return {row["name"]: Coordinate.model_validate(row) for row in csv.DictReader(lines)}


PROVINCE_CENTERS = load_province_centers()
