"""The wording of weather alerts. Days are named, because "today" can be read after midnight."""

from collections.abc import Sequence
from datetime import datetime

from cemre.agronomy.hazards import Frost, Storm
from cemre.agronomy.spraying import SprayingWindow
from cemre.alerts.models import AlertKind
from cemre.core.clock import ISTANBUL
from cemre.core.language import LocalizedText
from cemre.fields.models import Field

TURKISH_WEEKDAYS = ["Pazartesi", "Salı", "Çarşamba", "Perşembe", "Cuma", "Cumartesi", "Pazar"]
ENGLISH_WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]

TITLES = {
    AlertKind.STORM: LocalizedText(tr="Fırtına uyarısı", en="Storm warning"),
    AlertKind.FROST: LocalizedText(tr="Zirai don uyarısı", en="Frost warning"),
    AlertKind.DISEASE: LocalizedText(tr="Hastalık riski yüksek", en="High disease risk"),
    AlertKind.SPRAY_WINDOW: LocalizedText(tr="İlaçlama için uygun saatler", en="Spraying window"),
}
DISEASE_DESCRIPTION = LocalizedText(
    tr="Hava hastalık için elverişli. Yaprakları kontrol edin.",
    en="The weather favours infection. Check the leaves.",
)


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(ISTANBUL):%H:%M}"


def format_weekday_time(instant: datetime) -> LocalizedText:
    weekday, time = instant.astimezone(ISTANBUL).weekday(), format_time(instant)
    return LocalizedText(
        tr=f"{TURKISH_WEEKDAYS[weekday]} {time} sularında",
        en=f"around {time} on {ENGLISH_WEEKDAYS[weekday]}",
    )


def describe_storm(storm: Storm) -> LocalizedText:
    time = format_weekday_time(storm.starts_at)
    if storm.has_thunder:
        return LocalizedText(
            tr=f"{time.tr} gök gürültülü fırtına bekleniyor.",
            en=f"A thunderstorm is expected {time.en}.",
        )
    return LocalizedText(
        tr=f"{time.tr} çok kuvvetli rüzgâr bekleniyor.",
        en=f"Very strong wind is expected {time.en}.",
    )


def describe_frost(frost: Frost) -> LocalizedText:
    time = format_weekday_time(frost.coldest_at)
    temperature = f"{round(frost.min_temp_c)} °C".replace("-", "−")
    return LocalizedText(
        tr=f"{time.tr} en düşük {temperature} bekleniyor.",
        en=f"A low of {temperature} is expected {time.en}.",
    )


def describe_spraying_window(window: SprayingWindow) -> LocalizedText:
    start, end = format_time(window.starts_at), format_time(window.ends_at)
    return LocalizedText(
        tr=f"Hava {start}–{end} arası ilaçlamaya uygun.",
        en=f"The weather suits spraying from {start} to {end}.",
    )


def build_body(fields: Sequence[Field], description: LocalizedText) -> LocalizedText:
    name, other_count = fields[0].name, len(fields) - 1
    if other_count == 0:
        return LocalizedText(tr=f"{name}: {description.tr}", en=f"{name}: {description.en}")
    return LocalizedText(
        tr=f"{name} ve {other_count} tarla daha: {description.tr}",
        en=f"{name} and {other_count} more: {description.en}",
    )
