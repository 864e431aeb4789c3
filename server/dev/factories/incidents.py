from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.incidents.models import (
    GuardianSummary,
    Incident,
    IncidentNote,
    IncidentPerson,
    IncidentType,
)


async def create_incident(session: AsyncSession, reporter: User, **overrides: Any) -> Incident:
    defaults = {
        "branch_id": reporter.staff_branch_id,
        "reporter_id": reporter.id,
        "type": IncidentType.INJURY,
        "occurred_at": get_current_time(),
        "location": "Teaching Pool",
        "people_involved": "Ben Castillo",
        "description": "Ben slipped on the deck and scraped his left knee.",
    }
    return await insert_record(session, Incident, defaults | overrides)


async def create_incident_note(
    session: AsyncSession, incident: Incident, author: User, **overrides: Any
) -> IncidentNote:
    defaults = {
        "incident_id": incident.id,
        "author_id": author.id,
        "author_name": author.person.full_name,
        "text": "Called his father.",
    }
    return await insert_record(session, IncidentNote, defaults | overrides)


async def create_guardian_summary(
    session: AsyncSession, incident: Incident, child: Person, **overrides: Any
) -> GuardianSummary:
    """Link `child` to `incident` and store a summary, without a notification."""
    await session.merge(IncidentPerson(incident_id=incident.id, person_id=child.id))
    defaults = {
        "incident_id": incident.id,
        "person_id": child.id,
        "text": f"{child.first_name} scraped a knee. We cleaned it and put on a bandage.",
    }
    return await insert_record(session, GuardianSummary, defaults | overrides)
