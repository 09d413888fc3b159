from enum import StrEnum

from loungeway.core.schemas import ApiModel

MAX_REPORTED_ISSUE_COUNT = 200
MAX_REPORTED_VALUE_LENGTH = 60


class ImportIssueCode(StrEnum):
    MISSING_COLUMN = "missingColumn"
    DUPLICATE_COLUMN = "duplicateColumn"
    NO_ROWS = "noRows"
    TOO_MANY_ROWS = "tooManyRows"
    MALFORMED_ROW = "malformedRow"
    EXTRA_CELLS = "extraCells"
    MISSING_VALUE = "missingValue"
    DUPLICATE_ROW = "duplicateRow"
    INVALID_DATE = "invalidDate"
    AMBIGUOUS_DATE = "ambiguousDate"
    SERIAL_DATE = "serialDate"
    INVALID_TIME = "invalidTime"
    AMBIGUOUS_TIME = "ambiguousTime"
    INVALID_CODE = "invalidCode"
    ROUNDED_CODE = "roundedCode"
    EXISTING_CODE = "existingCode"
    INVALID_USE_COUNT = "invalidUseCount"
    ENDS_BEFORE_START = "endsBeforeStart"
    INVALID_FLIGHT_NO = "invalidFlightNo"
    INVALID_AIRPORT = "invalidAirport"
    OTHER_AIRPORT = "otherAirport"
    INVALID_GATE = "invalidGate"
    INVALID_STATUS = "invalidStatus"


class InvalidCellError(ValueError):
    """Raised by a cell parser; the row reader adds the row number, column and value."""

    def __init__(self, code: ImportIssueCode) -> None:
        super().__init__(code)
        self.code = code


class ImportIssue(ApiModel):
    """One reason to reject a file. Row numbers are those that a spreadsheet shows."""

    code: ImportIssueCode
    row_number: int | None
    column: str | None
    value: str | None
    other_row_number: int | None


class IssueLog:
    """Counts every issue and keeps the first `MAX_REPORTED_ISSUE_COUNT`."""

    def __init__(self) -> None:
        self.issues: list[ImportIssue] = []
        self.issue_count = 0

    def add_issue(
        self,
        code: ImportIssueCode,
        *,
        row_number: int | None = None,
        column: str | None = None,
        value: str | None = None,
        other_row_number: int | None = None,
    ) -> None:
        self.issue_count += 1
        if len(self.issues) < MAX_REPORTED_ISSUE_COUNT:
            issue = ImportIssue(
                code=code,
                row_number=row_number,
                column=column,
                value=value[:MAX_REPORTED_VALUE_LENGTH] if value else None,
                other_row_number=other_row_number,
            )
            self.issues.append(issue)
