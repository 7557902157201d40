"""Called by the field service, in its transaction."""

from sqlalchemy.orm import Session

from cemre.fields.models import Field
from cemre.runtime import Runtime


def schedule_field_imagery(database: Session, runtime: Runtime, field: Field) -> None:
    """Handle a new or redrawn `field`, which is already flushed."""


def delete_field_imagery(database: Session, runtime: Runtime, field: Field) -> None:
    """Delete the overlay files of `field` after commit. Its rows are deleted by cascade."""
