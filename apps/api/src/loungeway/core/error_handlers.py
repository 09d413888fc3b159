"""Turn every failure into the one error body."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from loungeway.core.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorBody,
    FieldError,
    InvalidInputError,
)

MAX_FIELD_ERRORS = 50

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body().model_dump(mode="json"), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(
                field=".".join(str(part) for part in detail["loc"][1:]),
                code=to_camel(detail["type"]),
                message=detail["msg"],
            )
            for detail in error.errors()[:MAX_FIELD_ERRORS]
        ]
        return build_error_response(InvalidInputError("Request validation failed", field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = to_camel(HTTPStatus(error.status_code).name.lower())
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            code = "bodyTooLarge"
        body = ErrorBody(code=code, message=error.detail, field_errors=[])
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(DatabaseUnavailableError("The database is unavailable; retry"))
