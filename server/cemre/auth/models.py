from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, OwnerId, PrimaryKey, Timestamp


class ChallengePurpose(StrEnum):
    SIGN_IN = auto()
    DRAWDOWN = auto()


class Challenge(Base):
    """An outstanding SMS code. Consuming or replacing the code deletes its row."""

    __tablename__ = "challenges"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    purpose: Mapped[ChallengePurpose]
    code_digest: Mapped[str]
    created_at: Mapped[Timestamp] = mapped_column(index=True)


class FailureCounter(Base):
    """Consecutive wrong passwords and codes under one lockout key."""

    __tablename__ = "failure_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    last_active_at: Mapped[Timestamp]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    # The session that issued the token. Its sign-out revokes the token; its expiry does not.
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    token_digest: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
