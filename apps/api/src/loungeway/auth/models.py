from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey


class AuthSession(Base):
    """One sign-in on one device. Deleting the row ends its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token_hash: Mapped[str]
    # Stays valid until its successor is used, so a lost refresh response signs no one out.
    previous_refresh_token_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime | None]


class FailedAttempt(Base):
    """A wrong password or invitation code; see `auth.throttle`."""

    __tablename__ = "failed_attempts"
    __table_args__ = (Index(None, "account_hash", "at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    account_hash: Mapped[str]
    source: Mapped[str]
    at: Mapped[datetime] = mapped_column(index=True)
