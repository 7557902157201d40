import re
import unicodedata
from collections.abc import Mapping

from cemre.fields.schemas import MAX_NAME_LENGTH

# Control characters and unpaired surrogates, which a field's name cannot hold.
UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x1f\x7f\ud800-\udfff]")
BLOCK_KEYS = ("ada", "adano")
PARCEL_KEYS = ("parselno", "parsel")
NEIGHBORHOOD_KEYS = ("mahalle", "mahallead", "mahalleadi")
NAME_KEYS = ("name", "fieldname", "tarlaadi", "tarla", "ad", "adi", "isim", "title")


def normalize_key(key: str) -> str:
    """Fold case, Turkish letters and separators, so that `Tarla Adı` equals `TARLA_ADI`."""
    return re.sub("[^a-z0-9]", "", unicodedata.normalize("NFD", key.lower().replace("ı", "i")))


def normalize_value(value: object) -> str:
    # GIS tools export whole numbers as 121.0.
    if isinstance(value, int | float):
        return str(value).removesuffix(".0")
    if not isinstance(value, str):
        return ""
    text = " ".join(UNPRINTABLE_CHARACTERS.sub(" ", value).split())
    return unicodedata.normalize("NFC", text[: 2 * MAX_NAME_LENGTH])


def find_feature_name(properties: Mapping[str, object]) -> str:
    """Return `Mahalle ada/parsel` for a cadastral parcel, else the feature's name or ""."""
    values = {
        normalize_key(key[:MAX_NAME_LENGTH]): normalize_value(value)
        for key, value in properties.items()
    }

    def find_value(keys: tuple[str, ...]) -> str:
        return next((values[key] for key in keys if values.get(key)), "")

    block, parcel = find_value(BLOCK_KEYS), find_value(PARCEL_KEYS)
    neighborhood = find_value(NEIGHBORHOOD_KEYS)
    if parcel and (block or neighborhood):
        # The land registry writes 0 as the block of a village parcel that has none.
        return join_name(neighborhood, f"{block or 0}/{parcel}")
    return find_value(NAME_KEYS)[:MAX_NAME_LENGTH].strip()


def join_name(prefix: str, suffix: str) -> str:
    """Join both within `MAX_NAME_LENGTH`, shortening `prefix` first."""
    prefix_length = max(0, MAX_NAME_LENGTH - len(suffix) - 1)
    return f"{prefix[:prefix_length].strip()} {suffix[:MAX_NAME_LENGTH]}".strip()
