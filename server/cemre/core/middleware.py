"""ASGI middleware that applies to every HTTP request."""

import random
import time

import structlog
from sqlalchemy.exc import OperationalError
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cemre.core.errors import InternalServerError, ServiceUnavailableError
from cemre.core.logging import log_exception
from cemre.core.problems import build_problem_response

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_MULTIPART_BODY_BYTES = 8 * 1024 * 1024

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Assigns a request id, defaults to `no-store`, hides unexpected errors and logs access."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        # Unlike `uuid4`, this makes no system call, on which the event loop would lose the GIL.
        request_id = random.randbytes(16).hex()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers["X-Content-Type-Options"] = "nosniff"
                headers["X-Request-Id"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            log_exception("request_failed", error)
            if status is None:
                is_outage = isinstance(error, OperationalError)
                error_type = ServiceUnavailableError if is_outage else InternalServerError
                response = await build_problem_response(Request(scope), error_type)
                await response(scope, receive, send_with_headers)
        # The route template is logged instead of the URL, which holds ids and coordinates.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class BodyLimitMiddleware:
    """Refuses an oversized body with 413 before it is buffered."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            headers = Headers(scope=scope)
            is_multipart = headers.get("content-type", "").startswith("multipart/")
            max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
            if int(headers.get("content-length", 0)) > max_bytes:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
