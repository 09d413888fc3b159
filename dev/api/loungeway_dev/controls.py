"""The routes behind the developer panel. They need no database."""

from random import Random
from typing import Annotated

from fastapi import APIRouter, Body, Query

from loungeway.core.clock import Clock
from loungeway.core.schemas import ApiModel
from loungeway.users.models import Role
from loungeway_dev.demo.catalog import OPERATING_LOUNGES, PASSWORD, SKYLINE, TEST_LOGINS
from loungeway_dev.demo.sample_documents import SampleDocument, build_sample_documents
from loungeway_dev.faults import Faults, FaultSwitch
from loungeway_dev.mail_catcher import Mail, MailCatcher


class Login(ApiModel):
    role: Role
    email: str
    password: str


def create_controls_router(clock: Clock, switch: FaultSwitch, catcher: MailCatcher) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/logins")
    async def list_logins() -> list[Login]:
        return [Login(role=user.role, email=user.email, password=PASSWORD) for user in TEST_LOGINS]

    @router.get("/sample-documents")
    async def list_sample_documents(airport: Annotated[str, Query()] = "") -> list[SampleDocument]:
        lounges = {lounge.airport_iata: lounge for lounge in OPERATING_LOUNGES}
        return build_sample_documents(lounges.get(airport, SKYLINE), clock(), Random())

    @router.get("/faults")
    async def get_faults() -> Faults:
        return switch.faults

    @router.put("/faults")
    async def set_faults(faults: Faults) -> Faults:
        await switch.set_faults(faults)
        return faults

    @router.get("/mail")
    async def list_mail() -> list[Mail]:
        return catcher.messages[::-1]

    @router.put("/mail/rejection")
    async def set_mail_rejection(
        is_rejecting: Annotated[bool, Body(alias="isRejecting", embed=True)],
    ) -> None:
        catcher.is_rejecting = is_rejecting

    return router
