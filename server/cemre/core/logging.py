"""Structured logging without personal data."""

import logging
import traceback

import structlog


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )
    # httpx logs each URL at INFO. Kannel URLs hold SMS codes; weather URLs hold coordinates.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def log_exception(event: str, error: BaseException, **fields: object) -> None:
    """Log the type and stack of `error`. Its message is omitted: it can quote personal data."""
    frames = traceback.extract_tb(error.__traceback__)
    stack = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    structlog.get_logger().error(event, error_type=type(error).__name__, stack=stack, **fields)
