"""JSON logs that hold no customer data."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack, and drop its message, which may quote input values."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error_type"] = type(error).__name__
        event["cause_type"] = type(error.__cause__).__name__ if error.__cause__ else None
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    """Send this server's logs, and its libraries' warnings, to the console as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer], logger_factory=structlog.WriteLoggerFactory()
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # Uvicorn's access log prints query strings, which hold search text.
    logging.getLogger("uvicorn.access").disabled = True
