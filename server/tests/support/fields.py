from cemre.agronomy.crops import Crop
from cemre.fields.models import Field, Irrigation


def build_field(user, **attributes):
    """Return an unsaved wheat field of about 11.7 ha near Konya."""
    defaults = {
        "name": "Kuyubaşı",
        "crop": Crop.WHEAT,
        "irrigation": Irrigation.SPRINKLER,
        "polygon": [
            {"lat": 37.800, "lng": 32.700},
            {"lat": 37.800, "lng": 32.704},
            {"lat": 37.803, "lng": 32.704},
            {"lat": 37.803, "lng": 32.700},
        ],
        "area_ha": 11.73,
        "centroid_lat": 37.8015,
        "centroid_lng": 32.702,
    }
    return Field(user_id=user.id, **{**defaults, **attributes})
