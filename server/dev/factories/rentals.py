from collections.abc import Sequence
from datetime import UTC, datetime, time
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Card
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.models import Closure
from fieldhouse.registrations.models import Registration
from fieldhouse.rentals.models import Extra, OpeningHours, PaymentOption, RentalTerms
from fieldhouse.rentals.queries import get_terms
from fieldhouse.rentals.quotes import calculate_quote
from fieldhouse.rentals.requesting import RentalRequest, request_rental

ALL_WEEKDAYS = (1, 2, 3, 4, 5, 6, 7)


async def create_rental_terms(
    session: AsyncSession,
    space: Space,
    *,
    weekdays: Sequence[int] = ALL_WEEKDAYS,
    opens_at: time = time(8),
    closes_at: time = time(20),
    **overrides: Any,
) -> RentalTerms:
    """Offer `space` for rent, with the same opening hours on each of `weekdays`."""
    for weekday in weekdays:
        await create_opening_hours(session, space, weekday, opens_at, closes_at)
    defaults = {"space": space, "hourly_cents": 3500, "max_headcount": 20}
    return await insert_record(session, RentalTerms, defaults | overrides)


async def create_opening_hours(
    session: AsyncSession, space: Space, weekday: int, opens_at: time, closes_at: time
) -> OpeningHours:
    values = {"space": space, "weekday": weekday, "opens_at": opens_at, "closes_at": closes_at}
    return await insert_record(session, OpeningHours, values)


async def create_closure(
    session: AsyncSession, space: Space, starts_at: datetime, ends_at: datetime, reason: str = ""
) -> Closure:
    values = {"space": space, "starts_at": starts_at, "ends_at": ends_at, "reason": reason}
    return await insert_record(session, Closure, values | {"branch_id": space.branch_id})


async def create_extra(session: AsyncSession, space: Space, **overrides: Any) -> Extra:
    defaults = {"space": space, "name": "Scoreboard", "price_cents": 1500}
    return await insert_record(session, Extra, defaults | overrides)


async def create_rental_request(
    session: AsyncSession,
    space: Space,
    user: User,
    starts_at: datetime,
    *,
    card: Card | None = None,
    hour_count: int = 2,
    purpose: str = "Pickup basketball",
    headcount: int = 10,
    extras: Sequence[Extra] = (),
    payment_option: PaymentOption = PaymentOption.DEPOSIT,
) -> Registration:
    """Request a rental as `user`, through the product's rules."""
    starts_at = starts_at.astimezone(UTC)
    extra_ids = [extra.id for extra in extras]
    quote = calculate_quote(
        await get_terms(session, space.id),
        starts_at=starts_at,
        hour_count=hour_count,
        extra_ids=extra_ids,
    )
    request = RentalRequest(
        user_id=user.id,
        person_id=user.person_id,
        space_id=space.id,
        starts_at=starts_at,
        hour_count=hour_count,
        purpose=purpose,
        headcount=headcount,
        extra_ids=extra_ids,
        payment_option=payment_option,
        expected_total_cents=quote.total_cents,
        expected_due_on_approval_cents=quote.due_on_approval_cents[payment_option],
        card_id=card.id if card else None,
    )
    rental = await request_rental(session, request, has_gateway=card is not None)
    return rental.registration
