from datetime import timedelta

import pytest

REFUSAL = {"verdict": "refused", "state": "refused", "check_out_at": None}


def get_nonzero_hours(report, field):
    return {index: hour[field] for index, hour in enumerate(report["hours"]) if hour[field]}


async def test_admissions_are_counted_in_the_hour_of_the_lounge(create_stay, fetch_report):
    await create_stay("2027-05-11T08:00+01:00")
    await create_stay("2027-05-11T08:59+01:00", verdict="overridden", override_reason="VIP")
    await create_stay("2027-05-11T23:30+01:00")
    await create_stay("2027-05-12T00:00+01:00")

    report = await fetch_report("2027-05-11")

    assert get_nonzero_hours(report, "admissionCount") == {8: 2, 23: 1}


async def test_guests_and_refusals_are_not_admissions(create_stay, fetch_report):
    await create_stay("2027-05-11T08:00Z", guests_free=2)
    await create_stay("2027-05-11T08:00Z", guests_free=1, **REFUSAL)

    report = await fetch_report("2027-05-11")

    counts = ("admissionCount", "guestCount", "refusalCount", "peakOccupancy")
    assert [report[field] for field in counts] == [1, 2, 1, 3]


async def test_a_void_visit_counts_for_nothing(create_stay, fetch_report, clock):
    await create_stay("2027-05-11T08:00Z", voided_at=clock(), void_reason="Entered twice")

    report = await fetch_report("2027-05-11")

    assert (report["admissionCount"], report["peakOccupancy"], report["agents"]) == (0, 0, [])


async def test_another_lounge_is_not_counted(create_stay, fetch_report, factory):
    await create_stay("2027-05-11T08:00Z", lounge=await factory.create_lounge())

    report = await fetch_report("2027-05-11")

    assert (report["admissionCount"], report["peakOccupancy"]) == (0, 0)


async def test_the_day_when_daylight_saving_starts_has_23_hours(create_stay, fetch_report):
    await create_stay("2027-03-28T02:30+01:00")
    await create_stay("2027-03-28T23:30+01:00")

    report = await fetch_report("2027-03-28")

    assert len(report["hours"]) == 23
    assert get_nonzero_hours(report, "admissionCount") == {1: 1, 22: 1}


async def test_the_day_when_daylight_saving_ends_has_25_hours(create_stay, fetch_report):
    await create_stay("2026-10-25T01:30+01:00")
    await create_stay("2026-10-25T01:30+00:00")
    await create_stay("2026-10-25T23:30+00:00")

    report = await fetch_report("2026-10-25")

    assert len(report["hours"]) == 25
    assert get_nonzero_hours(report, "admissionCount") == {1: 1, 2: 1, 24: 1}


async def test_hours_follow_a_lounge_at_utc_plus_5_30(create_stay, fetch_report, factory):
    lounge = await factory.create_lounge(airport_iata="DEL", timezone="Asia/Kolkata")
    for local_time in ("00:10", "08:59", "09:00"):
        await create_stay(f"2027-05-11T{local_time}+05:30", lounge=lounge)

    report = await fetch_report("2027-05-11", lounge)

    assert report["hours"][0]["startsAt"] == "2027-05-10T18:30:00Z"
    assert get_nonzero_hours(report, "admissionCount") == {0: 1, 8: 1, 9: 1}


async def test_a_stay_across_midnight_occupies_both_days(create_stay, fetch_report):
    await create_stay("2027-05-10T23:30+01:00", minutes=100, guests_free=1)

    assert get_nonzero_hours(await fetch_report("2027-05-10"), "peakOccupancy") == {23: 2}
    assert get_nonzero_hours(await fetch_report("2027-05-11"), "peakOccupancy") == {0: 2, 1: 2}


async def test_a_stay_across_midnight_is_admitted_once(create_stay, fetch_report):
    await create_stay("2027-05-10T23:30+01:00", minutes=100)

    assert (await fetch_report("2027-05-10"))["admissionCount"] == 1
    assert (await fetch_report("2027-05-11"))["admissionCount"] == 0


async def test_an_open_visit_ends_with_its_maximum_stay(create_stay, fetch_report):
    await create_stay("2027-05-11T08:00+01:00", state="open", check_out_at=None)

    report = await fetch_report("2027-05-11")

    assert get_nonzero_hours(report, "peakOccupancy") == {8: 1, 9: 1, 10: 1}


async def test_an_open_visit_ends_after_its_flight_departs(create_stay, fetch_report, factory):
    visit = await create_stay("2027-05-11T08:00+01:00", state="open", check_out_at=None)
    departure = visit.check_in_at + timedelta(minutes=50)
    await factory.create_flight(date=visit.flight_date, sched=departure, status="departed")

    report = await fetch_report("2027-05-11")

    assert get_nonzero_hours(report, "peakOccupancy") == {8: 1, 9: 1}


async def test_hours_that_have_not_begun_have_no_peak(factory, lounge, agent, fetch_report):
    await factory.create_visit(lounge, agent)

    report = await fetch_report("2027-05-12")

    assert [hour["peakOccupancy"] for hour in report["hours"][9:12]] == [0, 1, None]


@pytest.mark.parametrize(
    ("day", "previous_day", "expected_count"),
    [
        pytest.param("2027-05-11", "2027-05-04", 2, id="a past day with the whole day"),
        pytest.param("2027-05-12", "2027-05-05", 1, id="today up to the same time"),
    ],
)
async def test_the_comparison_is_with_the_same_weekday(
    create_stay, fetch_report, day, previous_day, expected_count
):
    await create_stay(f"{previous_day}T08:00Z")
    await create_stay(f"{previous_day}T15:00Z")
    await create_stay(f"{previous_day}T08:00Z", **REFUSAL)

    assert (await fetch_report(day))["previousWeekAdmissionCount"] == expected_count
