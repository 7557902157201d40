from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey


class RadarFrame(Base):
    __tablename__ = "radar_frames"

    # Random, and told only to signed-in farmers: it is the credential in a tile's URL.
    id: Mapped[PrimaryKey]
    at: Mapped[datetime] = mapped_column(unique=True)
    provider_path: Mapped[str]
