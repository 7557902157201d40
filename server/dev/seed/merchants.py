"""Fictional merchants: named ones around Konya, and one of each category in the other provinces."""

from collections.abc import Iterator
from random import Random

from sqlalchemy.orm import Session

from cemre.merchants.models import MerchantCategory
from cemre.merchants.schemas import MerchantUpsert
from cemre.merchants.service import upsert_merchants
from cemre.users.provinces import PROVINCE_CENTERS

KONYA_MERCHANTS = {
    MerchantCategory.FERTILIZER: [
        ("Bereket Tarım", 37.8790, 32.5040),
        ("Selçuklu Gübre Pazarı", 37.9335, 32.4890),
        ("Toprakana Gübre", 37.9290, 32.5570),
        ("Meram Organik Gübre", 37.8610, 32.4270),
        ("Karaaslan Kardeşler Gübre ve Tarım Ürünleri Sanayi Ticaret Ltd. Şti.", 37.9260, 32.4935),
        ("Çumra Gübre Deposu", 37.5745, 32.7760),
        ("Kulu Bozkır Gübre", 39.0890, 33.0790),
    ],
    MerchantCategory.SEED: [
        ("Ova Tohumculuk", 37.8420, 32.4780),
        ("Altın Başak Tohum", 37.9380, 32.4960),
        ("Filiz Fide ve Tohum", 37.9310, 32.4810),
        ("Karatay Tohum Merkezi", 37.9240, 32.5630),
        ("Yeşilbağ Fidancılık", 37.8660, 32.4220),
        ("Altınekin Tohumculuk", 38.3070, 32.8690),
        ("Akşehir Fidan ve Tohum", 38.3590, 31.4200),
    ],
    MerchantCategory.PESTICIDE: [
        ("Şifa Zirai İlaç", 37.9285, 32.4860),
        ("Uğur Bitki Koruma", 37.9360, 32.4845),
        ("Doğan Zirai İlaç", 37.9330, 32.5610),
        ("Işık Ziraat", 37.8570, 32.4215),
        ("Ereğli Bitki Sağlığı", 37.5140, 34.0490),
        ("Ilgın Zirai İlaç", 38.2800, 31.9150),
    ],
    MerchantCategory.FEED: [
        ("Yayla Yem", 37.8130, 32.5330),
        ("Besici Yem Pazarı", 37.9400, 32.4900),
        ("Obruk Yem", 37.9270, 32.5520),
        ("Çayırbağı Yem", 37.8635, 32.4320),
        ("Karapınar Besi Yemleri", 37.7160, 33.5490),
        ("Beyşehir Göl Yem", 37.6790, 31.7290),
    ],
    MerchantCategory.MACHINERY: [
        ("Usta Tarım Makineleri", 37.8740, 32.5620),
        ("Demirpulluk Makine", 37.9345, 32.5540),
        ("Öncü Mibzer", 37.9305, 32.5655),
        ("Damla Sulama Sistemleri", 37.9320, 32.4975),
        ("Harman Traktör Yedek Parça", 37.9250, 32.4830),
        ("Cihanbeyli Tarım Aletleri", 38.6570, 32.9250),
    ],
}
BRAND_NAMES = ["Bolluk", "Harman", "Yeşilova", "Güneş", "Çınar", "Pınar", "Umut", "Filiz", "Hasat"]
TRADE_NAMES = {
    MerchantCategory.FERTILIZER: "Gübre",
    MerchantCategory.SEED: "Tohumculuk",
    MerchantCategory.PESTICIDE: "Zirai İlaç",
    MerchantCategory.FEED: "Yem",
    MerchantCategory.MACHINERY: "Tarım Makineleri",
}
MAX_OFFSET_DEGREES = 0.015


def build_konya_merchants() -> Iterator[MerchantUpsert]:
    for category, merchants in KONYA_MERCHANTS.items():
        for name, lat, lng in merchants:
            yield MerchantUpsert(name=name, category=category, lat=lat, lng=lng, province="Konya")


def generate_province_merchants(province: str) -> Iterator[MerchantUpsert]:
    random = Random(province)
    center = PROVINCE_CENTERS[province]
    brand_names = random.sample(BRAND_NAMES, len(TRADE_NAMES))
    for brand_name, (category, trade_name) in zip(brand_names, TRADE_NAMES.items(), strict=True):
        yield MerchantUpsert(
            name=f"{province} {brand_name} {trade_name}",
            category=category,
            lat=round(center.lat + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 4),
            lng=round(center.lng + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 4),
            province=province,
        )


def seed_merchants(database: Session) -> None:
    merchants = list(build_konya_merchants())
    for province in PROVINCE_CENTERS.keys() - {"Konya"}:
        merchants.extend(generate_province_merchants(province))
    upsert_merchants(database, merchants)
