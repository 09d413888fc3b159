from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.models import ChangeCounter

INCREMENT_COUNTER = (
    insert(ChangeCounter)
    .values(id=1, version=1)
    .on_conflict_do_update(index_elements=["id"], set_={"version": ChangeCounter.version + 1})
    .returning(ChangeCounter.version)
)


async def allocate_sync_version(session: AsyncSession) -> int:
    """Return the `version` for rows that `GET /sync` delivers.

    The counter row stays locked until commit, so versions follow commit order, which a sequence
    or a timestamp does not. Every other policy write waits meanwhile: take this lock last.
    """
    return (await session.execute(INCREMENT_COUNTER)).scalar_one()
