from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from cemre.core.models import Base


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Insert:
    """Build one INSERT for one or more `rows` with the same keys, the primary key included.

    One array parameter a column is several times faster than one parameter a value.
    """
    names = list(rows[0])
    columns = [
        func.unnest(literal([row[name] for row in rows], ARRAY(model.__table__.c[name].type)))
        for name in names
    ]
    return insert(model).from_select(names, select(*columns))
