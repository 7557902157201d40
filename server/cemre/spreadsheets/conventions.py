"""Values such as `1.250` and `03/04/2026`, whose meaning depends on the writer's convention."""

from collections.abc import Iterable, Mapping
from typing import TypeVar

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")


def infer_convention(
    column_interpretations: Iterable[Mapping[ConventionT, object]],
) -> ConventionT | None:
    """Return the convention of the cells that fit only one, or None unless they all agree."""
    conventions = {
        convention
        for interpretations in column_interpretations
        if len(interpretations) == 1
        for convention in interpretations
    }
    return conventions.pop() if len(conventions) == 1 else None


def select_interpretation(
    interpretations: Mapping[ConventionT, ValueT], convention: ConventionT | None
) -> ValueT | None:
    """Return the only possible value or the one under `convention`; None when it is ambiguous."""
    values = set(interpretations.values())
    if len(values) == 1:
        return values.pop()
    return None if convention is None else interpretations[convention]
