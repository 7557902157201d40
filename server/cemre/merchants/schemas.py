from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from cemre.core.schemas import RequestModel, ResponseModel
from cemre.core.text_folding import fold_text
from cemre.merchants.models import MerchantCategory
from cemre.operator.value_types import BankNumber, DisplayName, Province, reject_duplicates

MAX_BATCH_SIZE = 1000


class MerchantUpsert(RequestModel):
    merchant_no: BankNumber | None = None
    name: DisplayName
    category: MerchantCategory
    # The bounding box of Türkiye, which refuses 0,0 and most swapped coordinates.
    lat: float = Field(ge=35.5, le=42.5)
    lng: float = Field(ge=25.5, le=45)
    province: Province
    active: bool = True

    @property
    def natural_key(self) -> str:
        """Name, province and the position rounded to about 10 m."""
        return f"{fold_text(self.name)}|{self.province}|{self.lat:.4f}|{self.lng:.4f}"

    @property
    def key(self) -> str:
        """Two records with the same key describe the same merchant."""
        return self.merchant_no or self.natural_key


class MerchantBatch(RequestModel):
    merchants: list[MerchantUpsert] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def validate_unique_keys(self) -> Self:
        reject_duplicates("merchant", (merchant.key for merchant in self.merchants))
        return self


class MerchantRead(ResponseModel):
    id: UUID
    name: str
    category: MerchantCategory
    lat: float
    lng: float
    province: str


class MerchantCoverage(ResponseModel):
    """The count, mean position and bounding box of one province's merchants of one category."""

    province: str
    category: MerchantCategory
    merchant_count: int
    lat: float
    lng: float
    south: float
    west: float
    north: float
    east: float
