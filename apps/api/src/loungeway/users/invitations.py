"""E-mailed single-use codes, with which a user sets a first or a new password."""

import re
import secrets
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.auth.credentials import set_password
from loungeway.auth.errors import AccountDisabledError
from loungeway.auth.throttle import AttemptSource, begin_attempt, clear_attempts
from loungeway.auth.tokens import hash_secret
from loungeway.core.context import AppContext
from loungeway.core.errors import ConflictError, InvalidFieldError
from loungeway.core.mailer import MailDeliveryError
from loungeway.core.queries import get_or_raise
from loungeway.core.settings import Settings
from loungeway.users import schemas
from loungeway.users.models import Invitation, User
from loungeway.users.service import describe_user

# Without 0, 1, I and O, which people confuse. Twelve characters hold 60 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LIFETIME = timedelta(days=3)

logger = structlog.get_logger()


class UserDisabledError(ConflictError):
    code = "userDisabled"


def generate_code() -> str:
    return "-".join("".join(secrets.choice(CODE_ALPHABET) for _ in range(4)) for _ in range(3))


def hash_code(code: str) -> str:
    return hash_secret(re.sub(r"[\W_]", "", code).upper())


def build_message(settings: Settings, user: User, code: str, now: datetime) -> EmailMessage:
    is_reset = user.password_hash is not None
    introduction = (
        "An administrator has sent you a code to choose a new Loungeway password."
        if is_reset
        else f"{settings.operator_name} has created a Loungeway account for you."
    )
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = user.email
    message["Subject"] = (
        "Reset your Loungeway password" if is_reset else "Your Loungeway invitation"
    )
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Hello {user.name},\n\n{introduction}\n\n"
        'Open the Loungeway app, choose "I have an invitation code" and enter\n'
        f"your e-mail address and this code:\n\n    {code}\n\n"
        f"The code works once and expires in {CODE_LIFETIME.days} days.\n"
    )
    return message


async def send_invitation(
    session: AsyncSession, context: AppContext, actor: Actor, user_id: UUID
) -> schemas.User:
    """Replace the user's code and e-mail it. A failed send leaves `invitation.sent_at` None."""
    now = context.clock()
    user = await get_or_raise(session, User, user_id, for_update=True)
    if not user.active:
        raise UserDisabledError(f"User {user_id} is disabled")
    code = generate_code()
    invitation = await session.merge(
        Invitation(
            user_id=user.id, code_hash=hash_code(code), expires_at=now + CODE_LIFETIME, sent_at=None
        )
    )
    await record_audit_entry(
        session,
        AuditEntity.INVITATION,
        user.id,
        AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        after={"name": user.name, "email": user.email, "expiresAt": invitation.expires_at},
    )
    # The code must be stored before it is sent, and no lock may wait for the SMTP server.
    await session.commit()

    try:
        await context.mailer(build_message(context.settings, user, code, now))
    except MailDeliveryError as error:
        logger.warning("invitation_not_sent", exc_info=error)
    else:
        await session.execute(
            update(Invitation).where(Invitation.code_hash == hash_code(code)).values(sent_at=now)
        )
    return describe_user(user, invitation)


async def accept_invitation(
    session: AsyncSession, acceptance: schemas.InvitationAcceptance, address: str, now: datetime
) -> User:
    source = AttemptSource("address", address)
    await begin_attempt(session, acceptance.email, source, now)
    # The user's row lock makes a concurrent second use wait until the code is deleted.
    user = await session.scalar(
        select(User).where(User.email == acceptance.email).with_for_update(key_share=True)
    )
    invitation = await session.get(Invitation, user.id) if user else None
    if user is None or invitation is None or invitation.code_hash != hash_code(acceptance.code):
        raise InvalidFieldError("code", "invalidCode", "code does not match email, or was used")
    if invitation.expires_at <= now:
        raise InvalidFieldError("code", "expiredCode", f"code expired at {invitation.expires_at}")
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    await clear_attempts(session, acceptance.email, source)
    await set_password(session, user, acceptance.password, now)
    return user
