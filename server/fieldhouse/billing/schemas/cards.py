from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldhouse.billing.gateway import CardBrand
from fieldhouse.core.schemas import MAX_YEAR, MIN_YEAR, RequestModel, ResponseModel, Text


class CardCreate(RequestModel):
    number: Annotated[str, Field(pattern=r"^[0-9]{12,19}$", repr=False)]
    exp_month: Annotated[int, Field(ge=1, le=12)]
    exp_year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
    security_code: Annotated[str, Field(pattern=r"^[0-9]{3,4}$", repr=False)]
    postal_code: Annotated[Text, Field(max_length=12)] | None = None
    should_save: bool
    should_save_after_payment: bool = False


class CardSummary(ResponseModel):
    id: UUID
    brand: CardBrand
    last4: str
    exp_month: int
    exp_year: int
    is_expired: bool


class CardResponse(CardSummary):
    provider_token: str
    is_default: bool
