from collections.abc import Mapping

from cemre.core.models import Base


def update_row(row: Base, values: Mapping[str, object]) -> bool:
    """Assign `values` to the attributes of `row` and return whether any of them changed."""
    changes = {name: value for name, value in values.items() if getattr(row, name) != value}
    for name, value in changes.items():
        setattr(row, name, value)
    return bool(changes)
