"""Pure rules for what rejects an online admission, and what flags a stored one."""

from datetime import datetime, timedelta

from loungeway.admission.types import Evaluation, Reason
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import FlagReason, VisitCreate

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_UPLOAD_DELAY = timedelta(days=3)

# Waiving one of these bills a partner twice or for nothing, so the supervisor must have seen it.
EXPLICITLY_WAIVED_REASONS: tuple[Reason, ...] = ("duplicate", "voucherUsedUp", "voucherVoid")


def list_unwaived_reasons(write: VisitCreate, evaluation: Evaluation) -> list[Reason]:
    """Return the failed rules that the verdict of `write` does not account for."""
    if write.verdict == Verdict.REFUSED:
        return []
    if write.verdict == Verdict.ADMITTED:
        return list(evaluation.reasons)
    return [
        reason
        for reason in evaluation.reasons
        if reason == "guestAllowanceExceeded"
        or (reason in EXPLICITLY_WAIVED_REASONS and reason not in write.reasons)
    ]


def list_flag_reasons(
    write: VisitCreate, evaluation: Evaluation, *, can_override: bool, now: datetime
) -> list[FlagReason]:
    if write.verdict == Verdict.REFUSED:
        return []
    reasons: list[FlagReason] = [*list_unwaived_reasons(write, evaluation)]
    if write.verdict == Verdict.OVERRIDDEN:
        if not can_override:
            reasons = ["overrideNotAuthorized", *evaluation.reasons]
        elif evaluation.contract is None:
            reasons.append("overrideWithoutContract")
    if write.captured_offline and write.occurred_at > now + MAX_CLOCK_SKEW:
        reasons.append("datedInFuture")
    if write.captured_offline and write.occurred_at < now - MAX_UPLOAD_DELAY:
        reasons.append("datedTooFarBack")
    return reasons
