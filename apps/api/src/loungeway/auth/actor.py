"""The authenticated caller and what they may reach."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.errors import (
    AccountDisabledError,
    LoungeNotAssignedError,
    LoungeNotConfiguredError,
)
from loungeway.auth.models import AuthSession
from loungeway.auth.tokens import ACCESS_AUDIENCE, decode_token
from loungeway.core.errors import ForbiddenError, UnauthenticatedError
from loungeway.core.settings import Settings
from loungeway.lounges.models import Lounge
from loungeway.users.models import LoungeAssignment, Role, User


@dataclass(frozen=True)
class AssignedLounge:
    id: UUID
    airport_iata: str
    timezone: str
    capacity: int
    has_location: bool


@dataclass(frozen=True)
class Actor:
    user_id: UUID
    session_id: UUID
    role: Role
    lounges: dict[UUID, AssignedLounge]

    @property
    def desk_lounges(self) -> list[AssignedLounge]:
        """The lounges whose desk data this user may reach."""
        return [lounge for lounge in self.lounges.values() if lounge.has_location]

    def require_role(self, role: Role) -> None:
        if not self.role.includes_role(role):
            raise ForbiddenError(f"The operation requires role {role}; the caller is {self.role}")

    def require_desk_access(self, lounge_id: UUID) -> AssignedLounge:
        lounge = self.lounges.get(lounge_id)
        if lounge is None:
            raise LoungeNotAssignedError(f"The caller is not assigned to lounge {lounge_id}")
        if not lounge.has_location:
            raise LoungeNotConfiguredError(f"Lounge {lounge_id} has no location")
        return lounge


SELECT_ACTOR = (
    select(
        AuthSession.user_id,
        User.role,
        User.active,
        Lounge.id,
        Lounge.airport_iata,
        Lounge.timezone,
        Lounge.capacity,
        Lounge.lat,
    )
    .join_from(AuthSession, User)
    .outerjoin(LoungeAssignment)
    .outerjoin(Lounge)
    .where(AuthSession.id == bindparam("session_id"))
)


async def load_actor(session: AsyncSession, session_id: UUID) -> Actor:
    """Read the current role and assignments, so that a change applies to the next request."""
    connection = await session.connection()
    rows = (await connection.execute(SELECT_ACTOR, {"session_id": session_id})).all()
    if not rows:
        raise UnauthenticatedError(f"Session {session_id} has ended")
    user = rows[0]
    if not user.active:
        raise AccountDisabledError(f"User {user.user_id} is disabled")
    lounges = {
        lounge_id: AssignedLounge(lounge_id, airport_iata, timezone, capacity, lat is not None)
        for _, _, _, lounge_id, airport_iata, timezone, capacity, lat in rows
        if lounge_id is not None
    }
    return Actor(user.user_id, session_id, user.role, lounges)


async def authenticate_token(
    session: AsyncSession, settings: Settings, access_token: str, now: datetime
) -> Actor:
    claims = decode_token(settings, ACCESS_AUDIENCE, access_token, now)
    return await load_actor(session, UUID(claims["sid"]))
