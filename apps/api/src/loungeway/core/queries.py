from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.errors import NotFoundError
from loungeway.core.models import Base

Model = TypeVar("Model", bound=Base)


async def get_or_raise(
    session: AsyncSession, model: type[Model], primary_key: object, *, for_update: bool = False
) -> Model:
    """Load a row or raise `NotFoundError`. `for_update` locks it and rereads its values."""
    row = await session.get(
        model,
        primary_key,
        # FOR NO KEY UPDATE does not block inserts that refer to this row.
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if row is None:
        raise NotFoundError(f"{model.__name__} {primary_key} does not exist")
    return row
