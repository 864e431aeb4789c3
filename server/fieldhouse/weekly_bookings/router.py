from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.weekly_bookings import changes
from fieldhouse.weekly_bookings.responses import load_selected_weekly_bookings, load_weekly_bookings
from fieldhouse.weekly_bookings.schemas import WeeklyBookingCreate, WeeklyBookingResponse

router = APIRouter(prefix="/weekly-bookings", tags=["catalog"])


@router.get("", tags=["registrations"])
async def list_weekly_bookings(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[WeeklyBookingResponse]:
    return await load_weekly_bookings(session, principal)


@router.post("", status_code=201, tags=["registrations", "notifications"])
@register_result_loader(load_selected_weekly_bookings)
async def create_weekly_bookings(
    body: WeeklyBookingCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> list[WeeklyBookingResponse]:
    """Book the class's weekday every week. The class itself is booked at once if it is open."""
    person_ids = list(dict.fromkeys(body.person_ids))
    ensure_persons_are_managed(principal, person_ids)
    await session.commit()
    async with wait_in_offering_queue(body.class_id):
        if await write.claim_key(session):
            weekly_booking_ids = await changes.start_weekly_bookings(
                session, principal, class_id=body.class_id, person_ids=person_ids
            )
            write.record_result(*weekly_booking_ids)
        await session.commit()
    return await load_selected_weekly_bookings(session, principal, *write.result_ids)


@router.delete("/{id}", status_code=204)
@register_result_loader(load_empty_result)
async def stop_weekly_booking(
    id: UUID, write: CurrentWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    """Book no further dates. Those already booked stay booked."""
    if await write.claim_key(session):
        weekly_booking = await changes.get_managed_weekly_booking(session, principal, id)
        await changes.stop_weekly_booking(session, weekly_booking)


@router.delete("/{id}/pause", status_code=204)
@register_result_loader(load_empty_result)
async def resume_weekly_booking(
    id: UUID, write: CurrentWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if await write.claim_key(session):
        weekly_booking = await changes.get_managed_weekly_booking(session, principal, id)
        await changes.resume_weekly_booking(session, weekly_booking)


@router.put("/{id}/skips/{class_id}", status_code=204, tags=["registrations", "notifications"])
@register_result_loader(load_empty_result)
async def skip_weekly_date(
    id: UUID,
    class_id: UUID,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    """Skip one date, which cancels it if it is already booked."""
    weekly_booking = await changes.get_managed_weekly_booking(session, principal, id)
    await session.commit()
    async with wait_in_offering_queue(class_id):
        if await write.claim_key(session):
            await changes.skip_date(session, weekly_booking, class_id, actor=principal.actor)
        await session.commit()


@router.delete("/{id}/skips/{class_id}", status_code=204)
@register_result_loader(load_empty_result)
async def restore_weekly_date(
    id: UUID,
    class_id: UUID,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    weekly_booking = await changes.get_managed_weekly_booking(session, principal, id)
    await session.commit()
    async with wait_in_offering_queue(class_id):
        if await write.claim_key(session):
            await changes.restore_date(session, weekly_booking, class_id)
        await session.commit()
