"""The route class of every router: `APIRouter(route_class=ApiRoute)`."""

import asyncio
from collections.abc import Callable
from functools import cached_property, wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi import Response
from fastapi.routing import APIRoute
from pydantic import TypeAdapter


class ApiRoute(APIRoute):
    """Runs a synchronous endpoint and validates its result in one thread switch instead of two.

    `asyncio.to_thread` takes fewer iterations of the event loop than FastAPI's thread pool.
    """

    def __init__(self, path: str, endpoint: Callable[..., object], **options: Any) -> None:
        @wraps(endpoint)
        async def run_endpoint(**arguments: object) -> object:
            return await asyncio.to_thread(lambda: self.validate_result(endpoint(**arguments)))

        is_async = iscoroutinefunction(endpoint)
        super().__init__(path, endpoint if is_async else run_endpoint, **options)

    @cached_property
    def response_adapter(self) -> TypeAdapter[object]:
        return TypeAdapter(self.response_model)

    def validate_result(self, result: object) -> object:
        """Reading an ORM object can load a relationship, which must not block the event loop."""
        if self.response_field is None or isinstance(result, Response):
            return result
        # Results have snake_case names, and a failed lookup of each camelCase alias is slow.
        return self.response_adapter.validate_python(
            result, from_attributes=True, by_alias=False, by_name=True
        )
