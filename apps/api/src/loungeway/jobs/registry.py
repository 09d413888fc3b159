from datetime import timedelta
from functools import partial

from loungeway.auth.sessions import delete_expired_sessions
from loungeway.auth.throttle import delete_expired_attempts
from loungeway.flights.feed import FlightFeed, poll_flight_feed
from loungeway.jobs.runner import Job
from loungeway.visits.automatic_check_out import check_out_due_visits
from loungeway.vouchers.publication import publish_imported_vouchers


def list_jobs(flight_feed: FlightFeed | None) -> list[Job]:
    jobs = [
        Job("checkOutDueVisits", timedelta(seconds=30), check_out_due_visits),
        Job("deleteExpiredAttempts", timedelta(hours=1), delete_expired_attempts),
        Job("deleteExpiredSessions", timedelta(hours=1), delete_expired_sessions),
        Job(
            "publishVouchers",
            timedelta(minutes=1),
            lambda session, _: publish_imported_vouchers(session),
        ),
    ]
    if flight_feed:
        poll = partial(poll_flight_feed, flight_feed)
        jobs.append(Job("pollFlightFeed", timedelta(minutes=5), poll))
    return jobs
