"""Each test keeps one transaction open until the other is waiting for its lock."""

import asyncio
from dataclasses import asdict
from decimal import Decimal

import pytest
from sqlalchemy import text, update

from loungeway.billing.amounts import ContractPrice
from loungeway.billing.assignment import assign_billing, lock_visit_billing
from loungeway.billing.closing import close_month
from loungeway.billing.periods import upsert_period
from loungeway.billing.repricing import apply_repricing
from loungeway.billing.schemas import Operator
from loungeway.contracts.models import Contract
from loungeway.visits.models import Visit
from tests.support.billing import (
    APRIL,
    APRIL_VISIT_TIME,
    END_OF_APRIL_TIME,
    MAY,
    START_OF_MAY_TIME,
    BillingClient,
    build_correction,
)

IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def begin_closing(session, partner, admin, clock):
    async def begin():
        await close_month(
            session,
            partner.id,
            APRIL,
            confirmed_totals=None,
            operator=Operator(name="Loungeway", address=""),
            user_id=admin.id,
            now=clock.now,
        )

    return begin


async def commit_while_blocking(session, request):
    """Start `request`, commit `session` once it blocks the request, and return the result."""
    task = asyncio.create_task(request)
    while not await session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION):
        assert not task.done(), "The request did not wait for the open transaction"
        await asyncio.sleep(0.01)
    await session.commit()
    return await task


async def test_edit_during_closing_is_rejected(
    session, begin_closing, create_visit, supervisor_client, contract
):
    visit = await create_visit()
    correction = build_correction(contract, guestsPaid=1, guestFeeType="billedToPartner")
    await begin_closing()

    response = await commit_while_blocking(
        session, supervisor_client.post(f"/visits/{visit.id}/correct", json=correction)
    )

    assert response.status_code == 423


async def test_closing_during_an_edit_is_rejected_for_its_stale_amount(
    session, billing, create_visit
):
    visit = await session.get(Visit, (await create_visit()).id)
    await lock_visit_billing(session, visit)
    visit.guests_paid, visit.guest_fee_type = 1, "billedToPartner"

    response = await commit_while_blocking(session, billing.request_close(APRIL, {"GBP": "40.00"}))

    assert response.json()["code"] == "totalsChanged"


async def test_upload_during_closing_goes_to_the_next_month(
    session, begin_closing, billing, create_visit, upload_visit, clock
):
    await create_visit()
    clock.now = START_OF_MAY_TIME
    await begin_closing()

    await commit_while_blocking(session, upload_visit(END_OF_APRIL_TIME))

    assert len(await billing.list_lines(APRIL)) == 1
    assert [line["isLate"] for line in await billing.list_lines(MAY)] == [True]


async def test_closing_during_an_upload_includes_the_visit(
    session, billing, create_visit, factory, lounge, agent, contract
):
    await create_visit()
    visit = await factory.create_visit(lounge, agent, contract, check_in_at=APRIL_VISIT_TIME)
    assignment = await assign_billing(
        session,
        partner_id=contract.partner_id,
        contract_id=contract.id,
        check_in_at=visit.check_in_at,
        timezone=lounge.timezone,
    )
    await session.execute(update(Visit).where(Visit.id == visit.id).values(asdict(assignment)))

    response = await commit_while_blocking(session, billing.request_close(APRIL, {"GBP": "80.00"}))

    assert response.json()["statements"][0]["visitCount"] == 2


async def test_second_concurrent_closing_is_rejected(session, begin_closing, billing, create_visit):
    await create_visit()
    await begin_closing()

    response = await commit_while_blocking(session, billing.request_close(APRIL, {"GBP": "40.00"}))

    assert response.json()["code"] == "monthAlreadyClosed"


async def test_concurrent_closings_of_two_partners_get_different_numbers(
    session, begin_closing, create_visit, factory, lounge, admin_client
):
    solaris = await factory.create_partner(name="Solaris", code="S9")
    await create_visit()
    await create_visit(await factory.create_contract(solaris, [lounge]))
    await begin_closing()

    month = await commit_while_blocking(
        session, BillingClient(admin_client, solaris).close_month(APRIL)
    )

    assert month["statements"][0]["statementNumber"] == "ST-202704-0002"


async def test_admission_during_repricing_gets_the_new_rate(
    session, billing, upload_visit, contract, admin, clock
):
    price = ContractPrice(Decimal(45), contract.guest_fee, contract.currency)
    await apply_repricing(session, contract, price, user_id=admin.id, now=clock.now)
    await session.execute(update(Contract).values(visit_rate=price.visit_rate))

    await commit_while_blocking(session, upload_visit(clock.now))

    assert await billing.get_amounts(MAY) == {"GBP": "45.00"}


async def test_concurrent_credits_cannot_exceed_what_was_billed(billing, closed_visit):
    await asyncio.gather(
        *(billing.request_adjustment(closed_visit.id, "credit", "30") for _ in range(4))
    )

    assert await billing.get_amounts(MAY) == {"GBP": "-30.00"}


async def test_period_upsert_does_not_block_visits_of_that_period(
    session, session_factory, upload_visit, partner, clock
):
    """An admission that waited here while holding a voucher could deadlock with the upsert."""
    await upload_visit(clock.now)

    await upsert_period(session, partner.id, MAY, "GBP")

    async with session_factory() as other_session:
        # The lock that the foreign key of a new visit takes.
        rows = await other_session.execute(
            text("SELECT id FROM billing_periods FOR KEY SHARE SKIP LOCKED")
        )
    assert len(rows.all()) == 1
