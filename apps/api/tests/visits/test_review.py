from datetime import date
from uuid import uuid4

import pytest

from loungeway.visits.models import Visit
from tests.support.desk import build_pass


@pytest.fixture
def create_flagged_visit(desk, clock):
    def create(**document_overrides):
        document = build_pass(cabin="Y", docNumber=uuid4().hex, **document_overrides)
        return desk.create_visit(document, offline_at=clock())

    return create


@pytest.fixture
def accept_visit(supervisor_client):
    def accept(visit, contract):
        body = {"reason": "Airline confirmed", "contractId": contract and str(contract.id)}
        return supervisor_client.post(f"/visits/{visit['id']}/accept", json=body)

    return accept


@pytest.fixture
def accept_visits(supervisor_client, lounge):
    def accept(visits, is_complimentary=False):
        body = {
            "visitIds": [visit["id"] for visit in visits],
            "reason": "Network outage",
            "isComplimentary": is_complimentary,
        }
        return supervisor_client.post(f"/lounges/{lounge.id}/review/accept", json=body)

    return accept


@pytest.fixture
def fetch_billed_amount(admin_client, partner):
    async def fetch():
        response = await admin_client.get(f"/billing/{partner.id}/2027-05")
        return sum(float(statement["amount"]) for statement in response.json()["statements"])

    return fetch


async def test_list_has_only_flagged_visits_with_their_names(
    desk, supervisor_client, lounge, agent, create_flagged_visit
):
    await desk.create_visit()
    visit = await create_flagged_visit()

    response = await supervisor_client.get(f"/lounges/{lounge.id}/review")

    item = {"visit": visit, "agentName": agent.name, "partnerName": "Aurora Air"}
    assert response.json() == {"items": [item | {"duplicateOf": None}], "totalCount": 1}


async def test_listed_duplicate_names_the_other_visit(desk, supervisor_client, lounge, clock):
    first_visit = await desk.create_visit()
    await desk.create_visit(offline_at=clock())

    [item] = (await supervisor_client.get(f"/lounges/{lounge.id}/review")).json()["items"]

    assert item["duplicateOf"]["visitId"] == first_visit["id"]


async def test_count_covers_one_lounge(
    supervisor_client, lounge, create_desk, create_flagged_visit, clock
):
    await create_flagged_visit()
    await (await create_desk()).create_visit(build_pass(cabin="Y"), offline_at=clock())

    response = await supervisor_client.get(f"/lounges/{lounge.id}/review/count")

    assert response.json() == {"count": 1}


async def test_flagged_visit_is_not_billed(create_flagged_visit, fetch_billed_amount):
    await create_flagged_visit()

    assert await fetch_billed_amount() == 0


async def test_accepted_visit_becomes_the_supervisors_override(
    create_flagged_visit, accept_visit, contract, supervisor
):
    visit = (await accept_visit(await create_flagged_visit(), contract)).json()

    assert (visit["flagged"], visit["verdict"]) == (False, "overridden")
    assert (visit["approverId"], visit["overrideReason"]) == (
        str(supervisor.id),
        "Airline confirmed",
    )


async def test_visit_without_a_partner_is_billed_to_the_chosen_contract(
    create_flagged_visit, accept_visit, contract, fetch_billed_amount
):
    await accept_visit(await create_flagged_visit(carrier="ZZ"), contract)

    assert await fetch_billed_amount() == 40


async def test_complimentary_visit_is_not_billed(
    create_flagged_visit, accept_visit, fetch_billed_amount
):
    response = await accept_visit(await create_flagged_visit(), None)

    assert (response.json()["flagged"], await fetch_billed_amount()) == (False, 0)


async def test_visit_dated_in_the_future_is_billed_in_the_month_it_arrived(
    desk, accept_visit, contract, clock, fetch_billed_amount
):
    visit = await desk.create_visit(offline_at=clock().replace(year=2028))

    await accept_visit(visit, contract)

    assert await fetch_billed_amount() == 40


async def test_contract_that_did_not_cover_the_day_is_rejected(
    create_flagged_visit, accept_visit, factory, partner, lounge
):
    ended_contract = await factory.create_contract(partner, [lounge], valid_to=date(2027, 5, 11))

    response = await accept_visit(await create_flagged_visit(), ended_contract)

    assert response.json()["fieldErrors"][0]["code"] == "contractNotApplicable"


async def test_contract_options_omit_drafts_and_other_lounges(
    supervisor_client, create_flagged_visit, create_desk, factory, partner, lounge, contract
):
    await create_desk()
    await factory.create_contract(partner, [lounge], status="draft")
    visit = await create_flagged_visit(carrier="ZZ")

    response = await supervisor_client.get(f"/visits/{visit['id']}/contract-options")

    [option] = response.json()["contracts"]
    assert (option["id"], option["visitRate"]) == (str(contract.id), "40.00")


async def test_unflagged_visit_cannot_be_accepted(desk, accept_visit):
    response = await accept_visit(await desk.create_visit(), None)

    assert response.json()["code"] == "visitNotFlagged"


async def test_bulk_acceptance_bills_each_visit_to_its_contract(
    create_flagged_visit, accept_visits, fetch_billed_amount
):
    await accept_visits([await create_flagged_visit(), await create_flagged_visit()])

    assert await fetch_billed_amount() == 80


async def test_bulk_acceptance_with_a_duplicate_accepts_nothing(
    desk, create_flagged_visit, accept_visits, clock, fetch_rows
):
    visit = await create_flagged_visit()
    await desk.create_visit()
    clock.advance_time(minutes=1)
    duplicate = await desk.create_visit(offline_at=clock())

    response = await accept_visits([visit, duplicate])

    assert response.json()["code"] == "duplicateInBulk"
    assert len(await fetch_rows(Visit, Visit.flagged)) == 2


async def test_bulk_acceptance_does_not_bill_a_guest_who_paid_at_the_desk(
    desk, accept_visits, clock
):
    visit = await desk.create_visit(guestsPaid=1, guestFeeType="billedToPartner")
    await desk.post_change(
        visit, "guests", guestsPaid=1, guestFeeType="paidAtDesk", offline_at=clock()
    )

    response = await accept_visits([visit])

    assert (response.status_code, response.json()["code"]) == (409, "guestFeeTypeMismatch")


@pytest.mark.parametrize(("is_complimentary", "expected_status"), [(False, 409), (True, 200)])
async def test_bulk_acceptance_without_a_contract_must_be_complimentary(
    create_flagged_visit, accept_visits, is_complimentary, expected_status
):
    response = await accept_visits([await create_flagged_visit(carrier="ZZ")], is_complimentary)

    assert response.status_code == expected_status


async def test_bulk_acceptance_cannot_reach_another_lounges_visit(
    create_desk, accept_visits, clock
):
    visit = await (await create_desk()).create_visit(build_pass(cabin="Y"), offline_at=clock())

    assert (await accept_visits([visit])).status_code == 404
