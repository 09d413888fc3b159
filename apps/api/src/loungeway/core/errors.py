"""Named errors. Each has an HTTP status and a stable `code` that the app translates."""

from collections.abc import Sequence
from typing import ClassVar

from loungeway.core.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, field_errors: Sequence[FieldError] = ()) -> None:
        super().__init__(message)
        self.message = message
        self.field_errors = list(field_errors)

    def build_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message, field_errors=self.field_errors)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "notFound"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalidInput"


class InvalidFieldError(InvalidInputError):
    """`field` is the camelCase name in the request."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(message, [FieldError(field=field, code=code, message=message)])


class InternalError(ApiError):
    status_code = 500
    code = "internalError"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "databaseUnavailable"
