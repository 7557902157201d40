from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.language import Language
from cemre.core.models import Base, PrimaryKey, Timestamp


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    national_id_hash: Mapped[str] = mapped_column(unique=True)
    customer_no: Mapped[str] = mapped_column(unique=True)
    first_name: Mapped[str]
    last_name: Mapped[str]
    phone: Mapped[str]
    province: Mapped[str]
    password_hash: Mapped[str]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    # Set only for a temporary password.
    password_expires_at: Mapped[datetime | None]
    is_blocked: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.TR)
    notify_storm: Mapped[bool] = mapped_column(default=True)
    notify_spray: Mapped[bool] = mapped_column(default=True)
    notify_disease: Mapped[bool] = mapped_column(default=True)
    notify_loan: Mapped[bool] = mapped_column(default=True)
    default_field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL", use_alter=True), index=True
    )
    created_at: Mapped[Timestamp]
