from cemre.core.errors import ApiError, NotFoundError
from cemre.core.language import LocalizedText


class FieldNotFoundError(NotFoundError):
    code = "field_not_found"
    detail = LocalizedText(
        tr="Tarla bulunamadı. Silinmiş ya da henüz eşitlenmemiş olabilir.",
        en="We could not find the field. It may be deleted or not synced yet.",
    )


class FieldLimitError(ApiError):
    code = "field_limit_reached"
    detail = LocalizedText(
        tr="En çok 50 tarla ekleyebilirsiniz. Yer açmak için bir tarlayı silin.",
        en="You can have at most 50 fields. Delete one to make room.",
    )


class BoundaryError(ApiError):
    """The polygon cannot be the boundary of a field."""


class TooFewPointsError(BoundaryError):
    code = "too_few_points"
    detail = LocalizedText(
        tr="Sınır için en az 3 farklı köşe gerekir.",
        en="A boundary needs at least 3 different corners.",
    )


class SelfIntersectionError(BoundaryError):
    code = "self_intersecting"
    detail = LocalizedText(
        tr="Sınır çizgileri birbirini kesiyor.", en="The boundary lines cross each other."
    )


class AreaTooSmallError(BoundaryError):
    code = "area_too_small"
    detail = LocalizedText(
        tr="Tarla en az 0,05 ha (0,5 dekar) olmalı.",
        en="A field must be at least 0.05 ha (0.5 decares).",
    )


class AreaTooLargeError(BoundaryError):
    code = "area_too_large"
    detail = LocalizedText(
        tr="Tarla en çok 2.000 ha (20.000 dekar) olabilir.",
        en="A field can be at most 2,000 ha (20,000 decares).",
    )
