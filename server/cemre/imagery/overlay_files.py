"""Where overlays are kept in the file storage."""

from uuid import UUID

from cemre.imagery.models import OverlayLayer


def build_boundary_directory(boundary_id: UUID) -> str:
    return f"overlays/{boundary_id}"


def build_overlay_path(boundary_id: UUID, overlay_id: UUID, layer: OverlayLayer) -> str:
    return f"{build_boundary_directory(boundary_id)}/{overlay_id}-{layer}.png"
