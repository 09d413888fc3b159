"""Guest allowance and capacity. They also apply to an added guest and to re-entry."""

from loungeway.admission.types import Reason


def check_guest_allowance(guests_free: int, guest_allowance: int) -> Reason | None:
    return "guestAllowanceExceeded" if guests_free > guest_allowance else None


def check_capacity(occupancy: int, arriving_count: int, capacity: int) -> Reason | None:
    return "loungeFull" if occupancy + arriving_count > capacity else None
