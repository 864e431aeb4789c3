from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.incidents import create_guardian_summary, create_incident, create_incident_note
from dev.sample_data.center import SampleCenter
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.catalog.models import Occurrence, StaffAssignment
from fieldhouse.incidents.models import IncidentStatus, IncidentType


async def load_incidents(session: AsyncSession, center: SampleCenter) -> None:
    await _create_open_incident(session, center)
    await _create_incident_in_review(session, center)
    await _create_closed_incident(session, center)


async def _create_open_incident(session: AsyncSession, center: SampleCenter) -> None:
    await create_incident(
        session,
        center.staff,
        type=IncidentType.HAZARD,
        occurred_at=center.get_local_time(-1, 19, 10),
        reported_at=center.get_local_time(-1, 19, 25),
        location="Main Gym",
        people_involved="",
        description=(
            "The roof is dripping near the east basket and the floor is slick. "
            "I put out cones and a bucket and closed that half of the court."
        ),
    )


async def _create_incident_in_review(session: AsyncSession, center: SampleCenter) -> None:
    lessons = await session.scalars(
        select(Occurrence)
        .join(StaffAssignment)
        .where(StaffAssignment.user_id == center.volunteer.id)
        .order_by(Occurrence.starts_at)
        .limit(1)
    )
    first_lesson = lessons.one()
    entries = await list_roster_entries(session, [first_lesson.id], include_unlisted=True)
    child = next(entry.person for entry in entries if entry.person not in (center.ava, center.theo))
    incident = await create_incident(
        session,
        center.volunteer,
        occurrence_id=first_lesson.id,
        occurred_at=first_lesson.starts_at,
        reported_at=first_lesson.ends_at,
        location="Teaching Pool",
        people_involved="Lifeguard Priya Nair gave first aid",
        description=(
            f"{child.first_name} slipped on the deck by the steps and scraped a knee. We cleaned "
            "and bandaged it. There was no bump to the head."
        ),
        status=IncidentStatus.IN_REVIEW,
    )
    await create_guardian_summary(
        session, incident, child, text=incident.description, sent_at=first_lesson.ends_at
    )
    await create_incident_note(
        session,
        incident,
        center.staff,
        text="Called the family. The knee is healing well.",
        new_status=IncidentStatus.IN_REVIEW,
        created_at=first_lesson.ends_at + timedelta(days=1),
    )
    await create_incident_note(
        session,
        incident,
        center.staff,
        text="The mat by the steps is worn smooth. Facilities has ordered a new one.",
        created_at=center.get_local_time(-1, 18, 5),
    )


async def _create_closed_incident(session: AsyncSession, center: SampleCenter) -> None:
    incident = await create_incident(
        session,
        center.staff,
        type=IncidentType.ILLNESS,
        occurred_at=center.get_local_time(-9, 9, 40),
        reported_at=center.get_local_time(-9, 10, 15),
        location="Studio A",
        people_involved="Helen Brandt",
        description="Helen felt dizzy during class. She rested, had water and got a ride home.",
        status=IncidentStatus.CLOSED,
    )
    await create_incident_note(
        session,
        incident,
        center.staff,
        text="Helen saw her doctor and is cleared to come back.",
        new_status=IncidentStatus.CLOSED,
        created_at=center.get_local_time(-7, 11),
    )
