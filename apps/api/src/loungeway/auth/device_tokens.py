"""Proof that a device has signed in to an account before (OWASP's "device cookie").

A device token grants no access. It only selects the source under which `auth.throttle` counts.
"""

from datetime import datetime, timedelta
from uuid import UUID

from loungeway.auth.throttle import AttemptSource
from loungeway.auth.tokens import decode_token, encode_token, hash_secret
from loungeway.core.errors import UnauthenticatedError
from loungeway.core.settings import Settings
from loungeway.users.models import User

DEVICE_AUDIENCE = "device"
DEVICE_TOKEN_LIFETIME = timedelta(days=365)


def issue_device_token(settings: Settings, user: User, session_id: UUID, now: datetime) -> str:
    """The tokens of one session are one source, so refreshing keeps the failure count."""
    claims = {"sid": str(session_id), "account": _hash_account(user)}
    return encode_token(settings, DEVICE_AUDIENCE, claims, now + DEVICE_TOKEN_LIFETIME)


def identify_device(
    settings: Settings, user: User | None, device_token: str | None, now: datetime
) -> AttemptSource | None:
    """Return the device, or None unless `device_token` is valid and was issued to `user`."""
    if user is None or device_token is None:
        return None
    try:
        claims = decode_token(settings, DEVICE_AUDIENCE, device_token, now)
    except UnauthenticatedError:
        return None
    if claims["account"] != _hash_account(user):
        return None
    return AttemptSource("device", claims["sid"])


def _hash_account(user: User) -> str:
    """Changes with the password, so tokens collected with a leaked one can't guess the next."""
    return hash_secret(f"{user.id}:{user.password_hash}")
