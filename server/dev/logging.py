from http import HTTPStatus

import structlog
from structlog.typing import EventDict


def drop_successful_request(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    if event["event"] == "request" and (event["status"] or 0) < HTTPStatus.BAD_REQUEST:
        raise structlog.DropEvent
    return event


def hide_successful_requests() -> None:
    """Keep the terminal readable: the preview polls for SMS messages every second."""
    processors = structlog.get_config()["processors"]
    structlog.configure(processors=[drop_successful_request, *processors])
