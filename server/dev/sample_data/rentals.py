"""Spaces for rent at every branch, and Riverside's rentals in each status."""

from calendar import SATURDAY
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.billing import create_card
from dev.factories.rentals import (
    create_closure,
    create_extra,
    create_rental_request,
    create_rental_terms,
)
from dev.fake_payment_gateway import create_development_gateway
from dev.sample_data.center import SampleCenter
from dev.sample_data.rental_specs import RENTAL_SPACE_SPECS, RentalSpaceSpec
from dev.sample_data.spaces import get_space
from fieldhouse.billing.cards import list_saved_cards
from fieldhouse.catalog.space_models import Space
from fieldhouse.checkout.rental_decisions import approve_rental, decline_rental
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.rentals.models import Extra


async def load_rentals(session: AsyncSession, center: SampleCenter) -> None:
    for branch in center.branches:
        for spec in RENTAL_SPACE_SPECS:
            await _offer_space(session, await get_space(session, branch, spec.name), spec)
    saturday_offset = (SATURDAY - center.today.weekday() - 1) % 7 + 1
    await _load_court_rentals(session, center, saturday_offset)
    await _load_whitfield_rentals(session, center, saturday_offset + 7)
    # Drop the queued mail, because the sample rental decisions are backdated.
    await session.execute(delete(OutboxMessage))


async def _offer_space(session: AsyncSession, space: Space, spec: RentalSpaceSpec) -> None:
    await create_rental_terms(
        session,
        space,
        description=spec.description,
        hourly_cents=spec.hourly_cents,
        section_hourly_cents=spec.section_hourly_cents,
        max_headcount=spec.max_headcount,
        deposit_percent=spec.deposit_percent,
        cancel_cutoff_hours=spec.cancel_cutoff_hours,
        weekdays=spec.weekdays,
        opens_at=spec.opens_at,
        closes_at=spec.closes_at,
    )
    for name, price_cents in spec.extras.items():
        await create_extra(session, space, name=name, price_cents=price_cents)


async def _load_court_rentals(session: AsyncSession, center: SampleCenter, day_offset: int) -> None:
    court = await get_space(session, center.riverside, "Court 2")
    coach, organizer = (household.head for household in center.households[-2:])
    practice = await create_rental_request(
        session,
        court,
        coach,
        center.get_local_time(day_offset, 9),
        card=await create_card(session, coach),
        hour_count=3,
        purpose="Youth team practice",
        headcount=14,
    )
    await approve_rental(session, create_development_gateway(), registration_id=practice.id)
    await create_rental_request(
        session,
        court,
        organizer,
        center.get_local_time(day_offset, 17),
        card=await create_card(session, organizer),
        hour_count=1,
        purpose="Volleyball with coworkers",
        headcount=12,
    )
    await create_closure(
        session,
        court,
        center.get_local_time(day_offset + 3, 0),
        center.get_local_time(day_offset + 6, 0),
        "Floor refinishing",
    )


async def _load_whitfield_rentals(
    session: AsyncSession, center: SampleCenter, day_offset: int
) -> None:
    card = (await list_saved_cards(session, user_id=center.dana.id))[-1]
    room = await get_space(session, center.riverside, "Party Room")
    extras = await session.scalars(select(Extra).filter_by(space_id=room.id, name="Decorations"))
    request_party = partial(
        create_rental_request,
        session,
        room,
        center.dana,
        card=card,
        purpose="End-of-season party for Ava's swim group",
        headcount=16,
        extras=extras.all(),
    )
    first_request = await request_party(center.get_local_time(day_offset - 1, 16))
    await decline_rental(
        session,
        registration_id=first_request.id,
        reason="We need the room for staff training that afternoon. Saturday is still open.",
    )
    await request_party(center.get_local_time(day_offset, 14))
