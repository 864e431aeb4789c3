"""Requests that the attendance tests share."""

from datetime import timedelta
from uuid import uuid4

from fieldhouse.core.clock import get_current_time


def build_mark(occurrence, person, mark="present", *, minutes_ago=0, pickup_adult=None):
    return {
        "clientId": str(uuid4()),
        "sessionId": str(occurrence.id),
        "personId": str(person.id),
        "mark": mark,
        "takenAt": (get_current_time() - timedelta(minutes=minutes_ago)).isoformat(),
        "pickupAdultId": pickup_adult and str(pickup_adult.id),
    }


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
