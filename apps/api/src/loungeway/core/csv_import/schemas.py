from typing import Annotated

from pydantic import StringConstraints

from loungeway.core.csv_import.dates import DateOrder
from loungeway.core.csv_import.issues import ImportIssue, IssueLog
from loungeway.core.errors import InvalidInputError
from loungeway.core.schemas import ApiModel, limit_text

MAX_CONTENT_LENGTH = 15_000_000
SAMPLE_ROW_COUNT = 5


class CsvUpload(ApiModel):
    file_name: Annotated[str, limit_text(255)]
    content: Annotated[str, StringConstraints(max_length=MAX_CONTENT_LENGTH)]
    date_order: DateOrder | None = None


class ImportPreview(ApiModel):
    """The file can be imported when `issue_count` is 0. `issues` lists only the first ones."""

    row_count: int
    issue_count: int
    issues: list[ImportIssue]
    ignored_columns: list[str]


class ImportResult(ApiModel):
    row_count: int


class ImportRejectedError(InvalidInputError):
    code = "importRejected"


def require_no_issues(issue_log: IssueLog) -> None:
    if issue_log.issue_count:
        issue = issue_log.issues[0]
        raise ImportRejectedError(
            f"Nothing was imported: {issue_log.issue_count} issue(s), the first is {issue.code} "
            f"(row {issue.row_number}, column {issue.column}). The preview lists them."
        )
