from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CheckConstraint, Dialect, ForeignKey, TypeDecorator, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.models import Household
from fieldhouse.pricing.calculation import PriceTerms, PromoTerms

_PRICE_TERMS_ADAPTER = TypeAdapter(PriceTerms)


class PriceTermsType(TypeDecorator[PriceTerms]):
    """Stores PriceTerms as JSON. A new field needs a default, because stored values lack it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: PriceTerms | None, dialect: Dialect) -> Any:
        return None if value is None else _PRICE_TERMS_ADAPTER.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> PriceTerms | None:
        return None if value is None else _PRICE_TERMS_ADAPTER.validate_python(value)


class PromoStatus(StrEnum):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    USED_UP = "used_up"
    EXPIRED = "expired"


class PromoCode(Entity, Versioned):
    __tablename__ = "promo_codes"
    __table_args__ = (
        CheckConstraint(
            "(percent = 0) <> (amount_cents = 0)",
            name="one_discount",
        ),
        CheckConstraint("starts_on <= ends_on", name="ordered_dates"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    # As normalize_promo_code returns it.
    code: Mapped[str] = mapped_column(unique=True)
    percent: Mapped[int] = mapped_column(default=0)
    # Per spot.
    amount_cents: Mapped[int] = mapped_column(default=0)
    # Inclusive dates at the branch.
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    # An empty list covers every program of the branch.
    offering_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The number of checkouts that can use it. Null is unlimited.
    use_limit: Mapped[int | None]

    branch: Mapped[Branch] = relationship(lazy="raise")

    @property
    def terms(self) -> PromoTerms:
        return PromoTerms(self.code, self.percent, self.amount_cents)

    def get_status(self, use_count: int) -> PromoStatus:
        today = get_current_date(self.branch.timezone)
        if today < self.starts_on:
            return PromoStatus.SCHEDULED
        if today > self.ends_on:
            return PromoStatus.EXPIRED
        is_used_up = self.use_limit is not None and use_count >= self.use_limit
        return PromoStatus.USED_UP if is_used_up else PromoStatus.ACTIVE

    def covers_offering(self, offering: AnyOffering) -> bool:
        if offering.kind is not OfferingKind.PROGRAM or offering.branch_id != self.branch_id:
            return False
        return not self.offering_ids or offering.id in self.offering_ids

    def __str__(self) -> str:
        return self.code


class AidGrant(Entity, Versioned):
    """A household's financial aid."""

    __tablename__ = "aid_grants"
    __table_args__ = (CheckConstraint("percent BETWEEN 1 AND 100", name="valid_percent"),)

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), unique=True)
    percent: Mapped[int]
    # The last purchase date to which the grant applies.
    ends_on: Mapped[date]

    household: Mapped[Household] = relationship(lazy="raise")

    @property
    def has_ended(self) -> bool:
        return self.ends_on < get_current_date(self.household.branch.timezone)

    def __str__(self) -> str:
        # Omits `percent`: the audit log shows this label to admins who may not see aid.
        return "Financial aid"
