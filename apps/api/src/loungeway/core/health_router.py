from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from loungeway.core.context import Session
from loungeway.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> Health:
    """Succeeds when the server can query its database."""
    await session.execute(select(1))
    return Health(status="ok")
