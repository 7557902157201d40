from cemre.agronomy.crops import Crop
from cemre.fields.models import Field, Irrigation
from tests.support.boundaries import RECTANGLE_AREA_HA, build_points


def build_field(user, **attributes):
    """Return an unsaved wheat field of about 11.7 ha near Konya."""
    defaults = {
        "name": "Kuyubaşı",
        "crop": Crop.WHEAT,
        "irrigation": Irrigation.SPRINKLER,
        "polygon": build_points(),
        "area_ha": RECTANGLE_AREA_HA,
        "centroid_lat": 37.8015,
        "centroid_lng": 32.702,
    }
    return Field(user_id=user.id, **{**defaults, **attributes})
