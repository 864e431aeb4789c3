"""Normalization and editing of promo codes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import build_text_key
from fieldhouse.core.uniqueness import ensure_unique
from fieldhouse.pricing.models import PromoCode


@dataclass(frozen=True, kw_only=True)
class PromoCodeDetails:
    branch_id: UUID
    code: str
    percent: int | None
    amount_cents: int | None
    starts_on: date
    ends_on: date
    use_limit: int | None
    offering_ids: Sequence[UUID]


def normalize_promo_code(text: str) -> str:
    """Return `text` in upper case without accents, spaces and punctuation."""
    return build_text_key(text).upper()


async def set_promo_code_details(
    session: AsyncSession, promo_code: PromoCode, details: PromoCodeDetails
) -> None:
    code = normalize_promo_code(details.code)
    if not code:
        raise InvalidInputError({"code": _("Use letters or digits.")})
    await ensure_unique(session, PromoCode.code, code, excluded_id=promo_code.id)
    if bool(details.percent) == bool(details.amount_cents):
        raise InvalidInputError({"percent": _("Enter either a percentage or an amount.")})
    if details.ends_on < details.starts_on:
        raise InvalidInputError({"endsOn": _("The last day can't be before the first day.")})
    is_at_other_branch = exists().where(
        Offering.id.in_(details.offering_ids), Offering.branch_id != details.branch_id
    )
    if await session.scalar(select(is_at_other_branch)):
        raise InvalidInputError({"offeringIds": _("Choose only programs of the code's branch.")})
    promo_code.branch_id = details.branch_id
    promo_code.code = code
    promo_code.percent = details.percent or 0
    promo_code.amount_cents = details.amount_cents or 0
    promo_code.starts_on = details.starts_on
    promo_code.ends_on = details.ends_on
    promo_code.use_limit = details.use_limit
    promo_code.offering_ids = list(details.offering_ids)
