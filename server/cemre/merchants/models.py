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
