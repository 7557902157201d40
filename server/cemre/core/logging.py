"""Structured logging without personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error`. Its message is omitted: it can quote personal data."""
    frames = traceback.extract_tb(error.__traceback__)
    stack = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return {"error_type": type(error).__name__, "stack": stack}


def replace_exception_info(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    _, error, _ = event.pop("exc_info", (None, None, None))
    return {**event, **describe_exception(error)} if error else event


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        # One write a line. `print` makes two, which processes interleave on an unbuffered stream.
        logger_factory=structlog.WriteLoggerFactory(),
    )
    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[structlog.stdlib.add_logger_name, replace_exception_info],
        processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING)
    logging.captureWarnings(True)
    # httpx logs each URL at INFO. Kannel URLs hold SMS codes; weather URLs hold coordinates.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def log_exception(event: str, error: BaseException, **fields: object) -> None:
    structlog.get_logger().error(event, **describe_exception(error), **fields)
