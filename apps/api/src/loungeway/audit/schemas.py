from datetime import datetime
from uuid import UUID

from pydantic import Field

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.core.paging import PageQuery
from loungeway.core.schemas import ApiModel, Instant, ReasonText

AuditValue = bool | int | float | str | list[str] | None


class AuditQuery(PageQuery):
    entity: AuditEntity | None = None
    action: AuditAction | None = None
    user_id: UUID | None = None
    since: Instant | None = Field(default=None, description="Included.")
    until: Instant | None = Field(default=None, description="Excluded.")


class AuditVoidInput(ApiModel):
    reason: ReasonText


class AuditChange(ApiModel):
    """One changed field. A value that refers to another record holds that record's name."""

    field: str
    before: AuditValue
    after: AuditValue


class AuditVoid(ApiModel):
    at: datetime
    user_name: str | None
    reason: str | None


class AuditEntry(ApiModel):
    id: int
    entity: AuditEntity
    entity_id: str
    action: AuditAction
    at: datetime
    user_name: str | None = Field(description="Null for a job, the flight feed or the CLI.")
    subject_name: str | None = Field(description="The name of the record that was written.")
    currency: str | None = Field(description="The currency of the amounts in `changes`.")
    changes: list[AuditChange]
    reason: str | None
    void: AuditVoid | None


class AuditPage(ApiModel):
    items: list[AuditEntry]
    next_cursor: str | None
