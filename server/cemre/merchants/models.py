from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey


class MerchantCategory(StrEnum):
    FERTILIZER = auto()
    SEED = auto()
    PESTICIDE = auto()
    FEED = auto()
    MACHINERY = auto()


class Merchant(Base):
    __tablename__ = "merchants"
    __table_args__ = (Index(None, "province", "id"),)

    id: Mapped[PrimaryKey]
    merchant_no: Mapped[str | None] = mapped_column(unique=True)
    # Derived from name, province and position; identifies records that carry no merchant_no.
    natural_key: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    category: Mapped[MerchantCategory]
    lat: Mapped[float]
    lng: Mapped[float]
    province: Mapped[str]
    active: Mapped[bool]


class MerchantSummary(Base):
    """The count, centre and bounds of the active merchants. `upsert_merchants` maintains it."""

    __tablename__ = "merchant_summaries"

    province: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[MerchantCategory] = mapped_column(primary_key=True)
    merchant_count: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    south: Mapped[float]
    west: Mapped[float]
    north: Mapped[float]
    east: Mapped[float]
