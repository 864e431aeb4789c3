"""Requests that the attendance tests share."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import Participant


def build_mark(occurrence, person, mark="present", *, minutes_ago=0, pickup_adult=None, **fields):
    return {
        "clientId": str(uuid4()),
        "sessionId": str(occurrence.id),
        "personId": str(person.id),
        "mark": mark,
        "takenAt": (get_current_time() - timedelta(minutes=minutes_ago)).isoformat(),
        "pickupAdultId": pickup_adult and str(pickup_adult.id),
    } | fields


async def sync_marks(client, *marks):
    response = await client.post("/attendance", json={"marks": marks})
    return response.raise_for_status().json()


async def get_roster(client, occurrence):
    response = await client.get(f"/sessions/{occurrence.id}/roster")
    return response.raise_for_status().json()


async def list_stored_marks(client, occurrence):
    return [record["mark"] for record in (await get_roster(client, occurrence))["attendance"]]


def list_rejection_codes(result):
    return [rejection["code"] for rejection in result["rejections"]]


async def list_roster_names(client, occurrence):
    return [person["firstName"] for person in (await get_roster(client, occurrence))["persons"]]


async def get_participant_path(session, occurrence, person):
    registration_id = await session.scalar(
        select(Participant.registration_id).filter_by(
            offering_id=occurrence.offering_id, person_id=person.id
        )
    )
    return f"/registrations/{registration_id}/participants/{person.id}"


async def report_absence(session, client, occurrence, person, **fields):
    path = await get_participant_path(session, occurrence, person)
    return await client.patch(
        f"{path}/absences", json={"absentSessionIds": [str(occurrence.id)]} | fields
    )


async def get_pickup(client, occurrence):
    [record] = (await get_roster(client, occurrence))["attendance"]
    return record["pickup"]
