from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from cemre.core.language import Language


async def get_request_language(connection: HTTPConnection) -> Language:
    """Return English when it is the first tag of `Accept-Language`, otherwise Turkish."""
    header = connection.headers.get("accept-language", "")
    return Language.EN if header.lower().startswith("en") else Language.TR


RequestLanguage = Annotated[Language, Depends(get_request_language)]
