from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.providers.radar import ProviderFrame
from cemre.radar.models import RadarFrame

# Sources keep about two hours of frames.
FRAME_RETENTION = timedelta(hours=2)


def list_frames(database: Session) -> Sequence[RadarFrame]:
    oldest_time = get_current_time() - FRAME_RETENTION
    return database.scalars(
        select(RadarFrame).where(RadarFrame.at >= oldest_time).order_by(RadarFrame.at)
    ).all()


def store_frames(database: Session, frames: Sequence[ProviderFrame]) -> None:
    """Add `frames` and delete expired ones. A known frame keeps its id, and so its cached tiles."""
    for frame in frames:
        database.execute(
            insert(RadarFrame)
            .values(at=frame.time, provider_path=frame.path)
            .on_conflict_do_update(
                index_elements=[RadarFrame.at], set_={"provider_path": frame.path}
            )
        )
    database.execute(delete(RadarFrame).where(RadarFrame.at < get_current_time() - FRAME_RETENTION))
