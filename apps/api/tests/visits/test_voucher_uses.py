from datetime import timedelta
from uuid import uuid4

import pytest

from loungeway.visits.models import Visit
from loungeway.vouchers.models import Voucher
from tests.support.desk import build_voucher_document

FIRST_HOLDER = build_voucher_document("HALO1234")
SECOND_HOLDER = build_voucher_document("HALO1234", customerName="Rui Costa")


@pytest.fixture
def fetch_balance(voucher, fetch_rows):
    async def fetch():
        [row] = await fetch_rows(Voucher)
        return row.uses_left, row.status

    return fetch


async def void_visit(client, visit):
    return await client.post(f"/visits/{visit['id']}/void", json={"reason": "Entered in error"})


async def test_admission_spends_one_use(desk, fetch_balance):
    await desk.create_visit(build_voucher_document("halo-1234"), guestsFree=1)

    assert await fetch_balance() == (0, "used")


async def test_refusal_spends_no_use(desk, fetch_balance):
    await desk.create_visit(FIRST_HOLDER, verdict="refused")

    assert await fetch_balance() == (1, "issued")


async def test_used_up_voucher_is_rejected_online(desk, voucher):
    await desk.create_visit(FIRST_HOLDER)

    assert (await desk.post_visit(SECOND_HOLDER)).json()["reasons"] == ["voucherUsedUp"]


async def test_second_offline_spend_of_the_last_use_is_stored_flagged_with_409(
    desk, supervisor_desk, clock, fetch_rows, fetch_balance
):
    await supervisor_desk.create_visit(FIRST_HOLDER, offline_at=clock())

    response = await desk.post_visit(SECOND_HOLDER, offline_at=clock())

    [loser] = await fetch_rows(Visit, Visit.flagged)
    assert (response.status_code, response.json()["code"]) == (409, "voucherConflict")
    assert response.json()["visit"]["id"] == str(loser.id)
    assert await fetch_balance() == (0, "used")


async def test_replay_of_a_voucher_conflict_gets_the_same_answer(desk, voucher, clock):
    await desk.create_visit(FIRST_HOLDER)
    write = {"id": str(uuid4()), "offline_at": clock()}
    first_response = await desk.post_visit(SECOND_HOLDER, **write)

    response = await desk.post_visit(SECOND_HOLDER, **write)

    assert (response.status_code, response.json()) == (409, first_response.json())


async def test_override_never_takes_a_voucher_below_zero(desk, supervisor_desk, fetch_balance):
    await desk.create_visit(FIRST_HOLDER)

    response = await supervisor_desk.post_override(SECOND_HOLDER, reasons=["voucherUsedUp"])

    assert response.status_code == 201
    assert await fetch_balance() == (0, "used")


async def test_void_returns_the_consumed_use(desk, admin_client, fetch_balance):
    visit = await desk.create_visit(FIRST_HOLDER)

    await void_visit(admin_client, visit)

    assert await fetch_balance() == (1, "issued")


async def test_second_void_returns_no_second_use(desk, admin_client, fetch_balance):
    visit = await desk.create_visit(FIRST_HOLDER)
    await void_visit(admin_client, visit)

    response = await void_visit(admin_client, visit)

    assert response.json()["code"] == "visitVoid"
    assert await fetch_balance() == (1, "issued")


async def test_void_of_a_conflicts_loser_returns_no_use(desk, admin_client, clock, fetch_balance):
    await desk.create_visit(FIRST_HOLDER)
    loser = (await desk.post_visit(SECOND_HOLDER, offline_at=clock())).json()["visit"]

    await void_visit(admin_client, loser)

    assert await fetch_balance() == (0, "used")


async def test_void_does_not_reactivate_a_void_voucher(
    desk, admin_client, factory, partner, voucher
):
    shared_voucher = await factory.create_voucher(partner, uses_left=2)
    visit = await desk.create_visit(build_voucher_document(shared_voucher.code))
    await admin_client.post(f"/vouchers/{shared_voucher.id}/void", json={"reason": "Lost"})

    await void_visit(admin_client, visit)

    response = await desk.post_visit(build_voucher_document(shared_voucher.code))
    assert response.json()["reasons"] == ["voucherVoid"]


async def test_spent_use_reaches_the_next_sync(desk, lounge, voucher):
    cursor = (await desk.client.get("/sync", params={"loungeId": lounge.id})).json()["cursor"]
    await desk.create_visit(FIRST_HOLDER)

    response = await desk.client.get("/sync", params={"loungeId": lounge.id, "since": cursor})

    assert [item["usesLeft"] for item in response.json()["vouchers"]] == [0]


async def test_override_of_a_voucher_that_is_not_yet_valid_spends_its_use(
    supervisor_desk, factory, partner, voucher, clock
):
    tomorrow = clock().date() + timedelta(days=1)
    early_voucher = await factory.create_voucher(partner, valid_from=tomorrow)
    document = build_voucher_document(early_voucher.code)
    await supervisor_desk.post_override(document, reasons=["voucherNotYetValid"])
    clock.advance_time(days=1)

    response = await supervisor_desk.post_visit(document)

    assert response.json()["reasons"] == ["voucherUsedUp"]


class TestAcceptedConflictLosers:
    @pytest.fixture
    async def winner(self, desk, voucher):
        return await desk.create_visit(FIRST_HOLDER)

    @pytest.fixture
    async def accept_losers(self, desk, winner, admin_client, lounge, clock):
        """Two losers, accepted together."""
        documents = (SECOND_HOLDER, SECOND_HOLDER | {"customerName": "Ana Ruiz"})
        responses = [await desk.post_visit(document, offline_at=clock()) for document in documents]
        body = {
            "visitIds": [response.json()["visit"]["id"] for response in responses],
            "reason": "Partner confirmed",
            "isComplimentary": False,
        }
        return lambda: admin_client.post(f"/lounges/{lounge.id}/review/accept", json=body)

    async def test_spend_no_use_while_the_winner_holds_it(self, accept_losers, fetch_balance):
        response = await accept_losers()

        assert (response.status_code, await fetch_balance()) == (200, (0, "used"))

    async def test_spend_the_use_that_the_void_winner_returned(
        self, accept_losers, winner, admin_client, fetch_balance
    ):
        await void_visit(admin_client, winner)

        response = await accept_losers()

        assert (response.status_code, await fetch_balance()) == (200, (0, "used"))
