from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from cemre.core.clock import get_current_date
from cemre.core.schemas import Money, ResponseModel
from cemre.insurance.models import PolicyStatus, PolicyType
from cemre.operator.value_types import (
    ContractDate,
    CustomerNo,
    DisplayName,
    NonNegativeAmount,
    OperatorRequest,
    UpsertCounts,
    reject_duplicates,
)

MAX_BATCH_SIZE = 1000

PolicyNo = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[\w ./-]{1,40}$")]


class PolicyRead(ResponseModel):
    id: UUID
    policy_no: str
    type: PolicyType
    product: str
    insurer: str | None
    start_date: date
    end_date: date
    status: PolicyStatus
    premium: Money
    insured_amount: Money | None

    @model_validator(mode="after")
    def expire_after_end_date(self) -> Self:
        """A lapsed policy must not read as active while the bank's next batch is outstanding."""
        if self.status is PolicyStatus.ACTIVE and self.end_date < get_current_date():
            self.status = PolicyStatus.EXPIRED
        return self


class PolicyUpsert(OperatorRequest):
    customer_no: CustomerNo
    policy_no: PolicyNo
    type: PolicyType
    product: DisplayName
    insurer: DisplayName | None = None
    start_date: ContractDate
    end_date: ContractDate
    status: PolicyStatus
    premium: NonNegativeAmount
    insured_amount: NonNegativeAmount | None = None

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"endDate={self.end_date} is before startDate={self.start_date}")
        return self


class PolicyBatch(OperatorRequest):
    policies: list[PolicyUpsert] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def validate_unique_numbers(self) -> Self:
        keys = (f"{policy.customer_no}/{policy.policy_no}" for policy in self.policies)
        reject_duplicates("customerNo/policyNo", keys)
        return self


class PolicyBatchResult(UpsertCounts):
    # The policies of these customers were not stored.
    unknown_customer_numbers: list[str]
