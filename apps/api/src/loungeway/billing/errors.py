from loungeway.core.errors import ApiError, ConflictError


class PeriodClosedError(ApiError):
    status_code = 423
    code = "periodClosed"


class MonthAlreadyClosedError(ConflictError):
    code = "monthAlreadyClosed"


class MonthNotEndedError(ConflictError):
    code = "monthNotEnded"


class VisitsFlaggedError(ConflictError):
    code = "visitsFlagged"


class NothingToBillError(ConflictError):
    code = "nothingToBill"


class TotalsChangedError(ConflictError):
    code = "totalsChanged"


class VisitNotOnClosedStatementError(ConflictError):
    code = "visitNotOnClosedStatement"


class AdjustmentIdReusedError(ConflictError):
    code = "adjustmentIdReused"
