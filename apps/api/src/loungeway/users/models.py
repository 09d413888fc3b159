from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class Role(StrEnum):
    """In ascending order of authority."""

    AGENT = "agent"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"

    def includes_role(self, other: "Role") -> bool:
        roles = list(Role)
        return roles.index(self) >= roles.index(other)


class LoungeAssignment(Base):
    __tablename__ = "lounge_assignments"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    lounge_id: Mapped[UUID] = mapped_column(ForeignKey("lounges.id"), primary_key=True)


class Invitation(Base):
    """A user's one outstanding code, for the first sign-in or a password reset."""

    __tablename__ = "invitations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    # NULL until the SMTP server has accepted the message.
    sent_at: Mapped[datetime | None]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="lowercase_email"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role] = mapped_column(create_enum_type(Role))
    active: Mapped[bool] = mapped_column(default=True)
    # NULL until the invitation is accepted.
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]

    assignments: Mapped[list[LoungeAssignment]] = relationship(
        cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def lounge_ids(self) -> list[UUID]:
        return sorted(assignment.lounge_id for assignment in self.assignments)
