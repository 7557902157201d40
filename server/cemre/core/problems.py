"""Translation of exceptions to RFC 9457 problem responses."""

import math
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from cemre.core.clock import get_current_time
from cemre.core.errors import ApiError, BodyTooLargeError, InvalidRequestError, NotFoundError
from cemre.core.request_language import get_request_language
from cemre.core.schemas import ResponseModel

PROBLEM_MEDIA_TYPE = "application/problem+json"
ERROR_TYPES_BY_STATUS: dict[int, type[ApiError]] = {404: NotFoundError, 413: BodyTooLargeError}


class InvalidParameter(ResponseModel):
    location: str
    reason: str


class Problem(ResponseModel):
    title: str
    status: int
    code: str
    detail: str
    server_time: str
    invalid_parameters: list[InvalidParameter]


async def build_problem_response(
    request: Request,
    error_type: type[ApiError],
    *,
    status: int | None = None,
    invalid_parameters: list[InvalidParameter] | None = None,
) -> Response:
    status = status or error_type.status
    problem = Problem(
        title=HTTPStatus(status).phrase,
        status=status,
        code=error_type.code,
        detail=error_type.detail.get_text(await get_request_language(request)),
        server_time=get_current_time().isoformat(timespec="milliseconds"),
        invalid_parameters=invalid_parameters or [],
    )
    return Response(problem.model_dump_json(), status, media_type=PROBLEM_MEDIA_TYPE)


def register_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        response = await build_problem_response(request, type(error))
        if error.retry_at is not None:
            delay_seconds = (error.retry_at - get_current_time()).total_seconds()
            response.headers["Retry-After"] = str(max(1, math.ceil(delay_seconds)))
        if error.status == HTTPStatus.UNAUTHORIZED:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # Pydantic's `input` is omitted: it can hold a password.
        parameters = [
            InvalidParameter(location=".".join(map(str, entry["loc"])), reason=entry["msg"])
            for entry in error.errors()
        ]
        return await build_problem_response(
            request, InvalidRequestError, invalid_parameters=parameters
        )

    @api.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        error_type = ERROR_TYPES_BY_STATUS.get(error.status_code, InvalidRequestError)
        response = await build_problem_response(request, error_type, status=error.status_code)
        response.headers.update(error.headers or {})
        return response
