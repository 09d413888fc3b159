from asyncio import gather
from collections import Counter
from uuid import uuid4

from loungeway.visits.models import Visit
from tests.support.desk import build_pass, build_voucher_document

REQUEST_COUNT = 64


async def count_statuses(send_request):
    responses = await gather(*(send_request(index) for index in range(REQUEST_COUNT)))
    return Counter(response.status_code for response in responses)


async def test_last_seats_admit_exactly_the_capacity(create_desk):
    desk = await create_desk(capacity=5)

    statuses = await count_statuses(
        lambda index: desk.post_visit(build_pass(docNumber=f"P{index}"))
    )

    assert statuses == {201: 5, 409: 59}


async def test_one_pass_is_admitted_once_across_an_airports_lounges(create_desk):
    desks = [await create_desk() for _ in range(4)]

    statuses = await count_statuses(lambda index: desks[index % 4].post_visit())

    assert statuses == {201: 1, 409: 63}


async def test_one_voucher_use_is_spent_once_across_airports(create_desk, factory, partner):
    desks = [await create_desk(airport_iata=airport) for airport in ("LHR", "MAN", "EDI", "BRS")]
    voucher = await factory.create_voucher(partner, uses_left=1)

    statuses = await count_statuses(
        lambda index: desks[index % 4].post_visit(
            build_voucher_document(voucher.code, customerName=f"Customer {index}")
        )
    )

    assert statuses == {201: 1, 409: 63}


async def test_one_id_gives_one_visit_and_one_audit_entry(desk, fetch_rows, fetch_audit_entries):
    visit_id = str(uuid4())

    statuses = await count_statuses(lambda _: desk.post_visit(id=visit_id))

    assert statuses == {201: 1, 200: 63}
    assert len(await fetch_rows(Visit)) == len(await fetch_audit_entries("visit")) == 1


async def test_added_guests_take_exactly_the_last_seats(create_desk, fetch_rows):
    desk = await create_desk(capacity=4)
    visit = await desk.create_visit()

    statuses = await count_statuses(
        lambda _: desk.post_change(visit, "guests", guestsPaid=1, guestFeeType="paidAtDesk")
    )

    assert statuses == {200: 3, 409: 61}
    assert [row.guests_paid for row in await fetch_rows(Visit)] == [3]
