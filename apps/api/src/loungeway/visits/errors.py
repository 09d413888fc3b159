from collections.abc import Sequence

from loungeway.admission.types import Reason
from loungeway.core.errors import ConflictError, ForbiddenError, NotFoundError
from loungeway.visits.schemas import EarlierVisit, Visit, VisitConflict


class VisitNotFoundError(NotFoundError):
    code = "visitNotFound"


class WriteNotFoundError(NotFoundError):
    code = "writeNotFound"


class ApprovalDeniedError(ForbiddenError):
    code = "approvalDenied"


class OverrideNotAuthorizedError(ForbiddenError):
    code = "overrideNotAuthorized"


class DeskConflictError(ConflictError):
    """A conflict of a desk write. Its body is a `VisitConflict`."""

    reasons: Sequence[Reason] = ()
    duplicate_of: EarlierVisit | None = None
    visit: Visit | None = None

    def build_body(self) -> VisitConflict:
        return VisitConflict(
            code=self.code,
            message=self.message,
            field_errors=[],
            reasons=list(self.reasons),
            duplicate_of=self.duplicate_of,
            visit=self.visit,
        )


class AdmissionRejectedError(DeskConflictError):
    code = "admissionRejected"

    def __init__(self, reasons: Sequence[Reason], duplicate_of: EarlierVisit | None = None) -> None:
        super().__init__(f"The admission rules failed with {', '.join(reasons)}")
        self.reasons = reasons
        self.duplicate_of = duplicate_of


class VoucherConflictError(DeskConflictError):
    code = "voucherConflict"

    def __init__(self, visit: Visit) -> None:
        super().__init__(f"The voucher had no use left; visit {visit.id} is stored and flagged")
        self.reasons = ["voucherUsedUp"]
        self.visit = visit


class WriteIdReusedError(DeskConflictError):
    code = "writeIdReused"


class VisitNotOpenError(DeskConflictError):
    code = "visitNotOpen"


class VisitVoidError(DeskConflictError):
    code = "visitVoid"


class StayEndedError(DeskConflictError):
    code = "stayEnded"


class GuestFeeTypeMismatchError(DeskConflictError):
    code = "guestFeeTypeMismatch"


class VisitNotFlaggedError(ConflictError):
    code = "visitNotFlagged"


class DuplicateInBulkError(ConflictError):
    code = "duplicateInBulk"


class ContractMissingError(ConflictError):
    code = "contractMissing"


class VisitChangedError(ConflictError):
    code = "visitChanged"
