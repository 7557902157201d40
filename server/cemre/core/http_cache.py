"""Conditional requests for public content. All other responses are `no-store`."""

from collections.abc import Callable, Coroutine
from hashlib import sha256

from fastapi import Request, Response

from cemre.core.routing import ApiRoute


class PublicRoute(ApiRoute):
    """Adds an ETag and answers `If-None-Match`. Use as `APIRouter(route_class=PublicRoute)`."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_conditional_request(request: Request) -> Response:
            response = await handle_request(request)
            headers = {
                "ETag": f'W/"{sha256(response.body).hexdigest()[:32]}"',
                "Cache-Control": response.headers.get("Cache-Control", "public, no-cache"),
                "Vary": "Accept-Language",
            }
            if request.headers.get("If-None-Match") == headers["ETag"]:
                return Response(status_code=304, headers=headers)
            response.headers.update(headers)
            return response

        return handle_conditional_request
