"""Where overlays are kept in the file storage."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from cemre.core.database import run_after_commit
from cemre.core.storage import FileStorage
from cemre.imagery.models import OverlayLayer


def build_boundary_directory(boundary_id: UUID) -> str:
    return f"overlays/{boundary_id}"


def build_overlay_path(boundary_id: UUID, overlay_id: UUID, layer: OverlayLayer) -> str:
    return f"{build_boundary_directory(boundary_id)}/{overlay_id}-{layer}.png"


def list_overlay_paths(boundary_id: UUID, overlay_id: UUID) -> list[str]:
    return [build_overlay_path(boundary_id, overlay_id, layer) for layer in OverlayLayer]


def delete_paths_after_commit(
    database: Session, storage: FileStorage, paths: Iterable[str]
) -> None:
    for path in paths:
        run_after_commit(database, partial(storage.delete_path, path))
