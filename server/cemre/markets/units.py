"""The spellings and English names of common units. Any other unit is kept as it is written."""

from cemre.core.language import Language
from cemre.core.text_keys import build_text_key

# The Turkish name, then the English name followed by other spellings.
UNIT_SPELLINGS = {
    "kg": ("kg", "kilo", "kilogram"),
    "ton": ("tonne", "t"),
    "litre": ("litre", "liter", "lt", "l"),
    "adet": ("piece", "ad", "tane", "pcs"),
    "bağ": ("bunch",),
    "paket": ("pack", "pk"),
    "çuval": ("sack",),
    "balya": ("bale",),
    "kasa": ("crate",),
    "koli": ("carton",),
    "doz": ("dose",),
}
UNITS_BY_KEY = {
    build_text_key(spelling): unit
    for unit, spellings in UNIT_SPELLINGS.items()
    for spelling in (unit, *spellings)
}


def normalize_unit(unit: str) -> str:
    if not any(character.isalpha() for character in unit):
        raise ValueError("expected the name of a unit, such as kg")
    key = build_text_key(unit).removeprefix("tl/").removeprefix("₺/").removesuffix(".")
    return UNITS_BY_KEY.get(key, unit)


def translate_unit(unit: str, language: Language) -> str:
    return UNIT_SPELLINGS[unit][0] if language is Language.EN and unit in UNIT_SPELLINGS else unit
