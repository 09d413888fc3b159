"""Signed tokens. The audience claim keeps one kind from being used as another."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from hashlib import sha256
from typing import Any

import jwt

from loungeway.core.errors import UnauthenticatedError
from loungeway.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(
    settings: Settings, audience: str, claims: Mapping[str, object], expires_at: datetime
) -> str:
    payload = {**claims, "aud": audience, "exp": int(expires_at.timestamp())}
    return jwt.encode(payload, load_key(settings), ALGORITHM)


def decode_token(settings: Settings, audience: str, token: str, now: datetime) -> dict[str, Any]:
    """Return the claims of `token`, or raise `UnauthenticatedError`."""
    try:
        claims = jwt.decode(
            token,
            load_key(settings),
            algorithms=[ALGORITHM],
            audience=audience,
            # PyJWT would compare `exp` with the system time instead of `now`.
            options={"verify_exp": False, "require": ["exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The {audience} token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthenticatedError(f"The {audience} token has expired")
    return claims


def hash_secret(secret: str) -> str:
    """Hash a high-entropy secret for storage. Passwords use `auth.passwords`."""
    return sha256(secret.encode()).hexdigest()
