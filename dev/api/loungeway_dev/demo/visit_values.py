from datetime import datetime, timedelta
from typing import Any

from loungeway.visits.models import VisitState
from loungeway_dev.demo.visits import DemoVisit

OFFLINE_UPLOAD_DELAY = timedelta(minutes=12)


def build_visit_values(visit: DemoVisit, now: datetime) -> dict[str, Any]:
    """Return the visit's state at `now`, keyed by the `Visit` model's columns. No billing."""
    if visit.check_out_at is None:
        state = VisitState.REFUSED
    else:
        state = VisitState.CLOSED if visit.check_out_at <= now else VisitState.OPEN
    is_flagged = bool(visit.flag_reasons)

    return vars(visit.document) | {
        "id": visit.id,
        "revision": 2 if state == VisitState.CLOSED else 1,
        "lounge_id": visit.contract.lounge.id,
        "partner_id": visit.contract.partner.id,
        "contract_id": visit.contract.id,
        "source": visit.source,
        "guests_free": visit.guests_free,
        "guests_paid": visit.guests_paid,
        "guest_fee_type": visit.guest_fee_type,
        "guest_allowance": visit.contract.guest_allowance,
        "verdict": visit.verdict,
        "reasons": list(visit.reasons),
        "override_reason": visit.override_reason,
        "agent_id": visit.agent_id,
        "approver_id": visit.approver_id,
        "state": state,
        "check_in_at": visit.check_in_at,
        "received_at": visit.check_in_at + (OFFLINE_UPLOAD_DELAY if is_flagged else timedelta(0)),
        "stay_until": visit.stay_until,
        "last_entry_at": visit.check_in_at,
        "check_out_at": visit.check_out_at if state == VisitState.CLOSED else None,
        "captured_offline": is_flagged,
        "flagged": is_flagged,
        "flag_reasons": list(visit.flag_reasons),
        "duplicate_of_id": visit.duplicate_of_id,
        "voided_at": None,
        "void_reason": None,
    }
