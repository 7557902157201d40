"""Value types shared by the request and response bodies of the operator API."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from cemre.core.schemas import Amount, RequestModel, ResponseModel, TrimmedText
from cemre.core.text_folding import fold_text
from cemre.users.provinces import PROVINCE_CENTERS

PROVINCES_BY_FOLDED_NAME = {fold_text(name): name for name in PROVINCE_CENTERS}


def parse_province(text: str) -> str:
    province = PROVINCES_BY_FOLDED_NAME.get(fold_text(text))
    if province is None:
        raise ValueError("expected the name of one of the 81 provinces")
    return province


def reject_duplicates(name: str, values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{name}={value!r} occurs {count} times")


# Accepts any case, with or without Turkish letters, and yields the official spelling.
Province = Annotated[str, Field(max_length=40, examples=["Konya"]), AfterValidator(parse_province)]
# An identifier assigned by the bank's own systems.
BankNumber = Annotated[TrimmedText, Field(max_length=40)]
DisplayName = Annotated[TrimmedText, Field(max_length=160)]
CustomerNo = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{1,32}$")]
NonNegativeAmount = Annotated[Amount, Field(ge=0)]
ContractDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2200, 1, 1))]


class OperatorRequest(RequestModel):
    """Refuses unknown members, so that a misspelt optional member is not silently ignored."""

    model_config = ConfigDict(extra="forbid")


class UpsertCounts(ResponseModel):
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
