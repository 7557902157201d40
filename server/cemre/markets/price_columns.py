"""The headers of a price list, as patterns for `normalize_header`."""

from cemre.spreadsheets.headers import Column

PRICE_WORD = "(?:fiyati?|ucreti?|price)"
# `Fiyat (TL/kg)` also states the unit. A header in another currency matches nothing.
PRICE_SUFFIX = "(?:tl|try)?(?P<unit>kg|ton|lt|litre|adet)?"


def build_price_pattern(qualifiers: str) -> str:
    return f"{PRICE_WORD}?(?:ortalama)?(?:{qualifiers}){PRICE_WORD}?{PRICE_SUFFIX}"


NAME = Column(
    "name",
    (
        "(urun|mal)(un|in)?(adi?|ismi)|(product|item)name",
        "urun(ler)?|mal|adi?|isim|name|product|item|commodity",
        "(urun|malin)?cinsi?|urungrubu",
    ),
)
UNIT = Column("unit", ("(olcu|satis)?birimi?|units?",))
DATE = Column("date", ("(fiyat|islem|bulten)?tarihi?|(price|quote)?date", "gun|day"))
CURRENCY = Column("currency", ("parabirimi|doviz(cinsi)?|currency",))
PRICE = Column(
    "price",
    (
        f"(?:birim|satis|guncel|unit)?{PRICE_WORD}{PRICE_SUFFIX}",
        build_price_pattern("ort|ortalama|avg|average|mean"),
        build_price_pattern("kapanis|close|closing"),
    ),
)
MIN_PRICE = Column("minimum", (build_price_pattern("endusuk|enaz|asgari|min|minimum|low|lowest"),))
MAX_PRICE = Column(
    "maximum",
    (build_price_pattern("enyuksek|enfazla|encok|azami|ma(?:x|ks)(?:imum)?|high|highest"),),
)
PRICE_COLUMNS = (PRICE, MIN_PRICE, MAX_PRICE)
COLUMNS = (NAME, UNIT, DATE, CURRENCY, *PRICE_COLUMNS)
