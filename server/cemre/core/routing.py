"""The route class of every router: `APIRouter(route_class=ApiRoute)`."""

from collections.abc import Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute


def wrap_in_threadpool(endpoint: Callable[..., object]) -> Callable[..., object]:
    @wraps(endpoint)
    async def run_endpoint(**arguments: object) -> object:
        return await run_in_threadpool(endpoint, **arguments)

    return run_endpoint


class ApiRoute(APIRoute):
    """Saves the second thread switch, in which FastAPI validates a synchronous endpoint's result.

    Validation then runs on the event loop, so an endpoint loads the relationships that it returns.
    """

    def __init__(self, path: str, endpoint: Callable[..., object], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = wrap_in_threadpool(endpoint)
        super().__init__(path, endpoint, **options)
