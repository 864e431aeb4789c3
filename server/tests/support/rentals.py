"""Requests and reads that the rental tests share."""

from datetime import date, datetime, time
from uuid import uuid4
from zoneinfo import ZoneInfo

BRANCH_TIMEZONE = ZoneInfo("America/Chicago")
# The Saturday after the frozen clock's Tuesday.
RENTAL_DATE = date(2027, 1, 16)


def get_local_time(hour, minute=0, *, day=RENTAL_DATE):
    return datetime.combine(day, time(hour, minute), BRANCH_TIMEZONE)


async def post_rental(client, space, card=None, *, starts_at=None, idempotency_key=None, **body):
    """Request two hours, by default from 2 PM on RENTAL_DATE."""
    defaults = {
        "spaceId": str(space.id),
        "startsAt": (starts_at or get_local_time(14)).isoformat(),
        "hourCount": 2,
        "purpose": "Pickup basketball",
        "headcount": 10,
        "paymentOption": "deposit",
        "expectedTotalCents": 7000,
        "expectedDueOnApprovalCents": 1750,
        "cardId": card and str(card.id),
    }
    return await client.post(
        "/rentals",
        json=defaults | body,
        headers={"Idempotency-Key": idempotency_key or str(uuid4())},
    )


async def get_day(client, space, day=RENTAL_DATE):
    response = await client.get(f"/spaces/{space.id}/availability", params={"dateFrom": str(day)})
    return response.json()[0]


async def list_slot_hours(client, space, day=RENTAL_DATE, *, is_free):
    """Return the local hours at which the day's free, or unavailable, slots start."""
    return [
        datetime.fromisoformat(slot["startsAt"]).astimezone(BRANCH_TIMEZONE).hour
        for slot in (await get_day(client, space, day))["slots"]
        if slot["isFree"] == is_free
    ]
