"""Assembly of the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from cemre.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from cemre.core.problems import PROBLEM_MEDIA_TYPE, Problem, register_error_handlers
from cemre.live.hub import run_event_hub
from cemre.routers import ROUTERS
from cemre.runtime import Runtime

# Executor threads for work outside a transaction.
SPARE_THREAD_COUNT = 10
PROBLEM_RESPONSE = {
    "model": Problem,
    "description": "An RFC 9457 problem",
    "content": {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
}


@asynccontextmanager
async def run_lifespan(api: FastAPI) -> AsyncIterator[None]:
    # Every open transaction needs a thread of its own: one that waits for a row lock must not
    # keep the lock's holder from committing.
    thread_count = api.state.runtime.settings.database_pool_size + SPARE_THREAD_COUNT
    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(thread_count))
    async with run_event_hub(api):
        yield


def define_api() -> FastAPI:
    """Build the routes without a runtime, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Cemre API",
        version=version("cemre"),
        openapi_url=None,
        lifespan=run_lifespan,
        # OpenTelemetry would record URLs and exception messages, which hold personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"default": PROBLEM_RESPONSE},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        api.include_router(router)
    register_error_handlers(api)
    return api


def bind_runtime(api: FastAPI, runtime: Runtime) -> None:
    api.state.runtime = runtime
    api.state.autocommit_engine = runtime.engine.execution_options(isolation_level="AUTOCOMMIT")
    api.state.transaction_semaphore = asyncio.Semaphore(runtime.settings.database_pool_size)


def create_api(runtime: Runtime) -> FastAPI:
    api = define_api()
    bind_runtime(api, runtime)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    api.add_middleware(RequestContextMiddleware)
    if runtime.settings.allowed_origins:
        api.add_middleware(
            CORSMiddleware,
            allow_origins=runtime.settings.allowed_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            allow_credentials=True,
            expose_headers=["Date", "Retry-After"],
        )
    return api
