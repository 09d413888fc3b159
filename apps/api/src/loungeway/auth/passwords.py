"""Argon2 hashing, in a thread: each call takes tens of milliseconds."""

import asyncio

from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, passlib takes the same time and returns False."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
