from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement
from fieldhouse.attendance.absences import load_absence_reports
from fieldhouse.attendance.aftercare import find_aftercare_end
from fieldhouse.attendance.class_spots import load_class_spots
from fieldhouse.attendance.days import get_day_status, load_timeline
from fieldhouse.attendance.enrollments import Enrollment
from fieldhouse.attendance.history import load_histories
from fieldhouse.attendance.models import AbsenceReport, AttendanceRecord
from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.attendance.pickup_adults import get_pickup_adults
from fieldhouse.attendance.rosters import RosterEntry, list_attendance_records, list_roster_entries
from fieldhouse.attendance.schemas.days import DayResponse, RemainingSession
from fieldhouse.attendance.schemas.instructors import SessionMessageResponse
from fieldhouse.attendance.schemas.sessions import (
    AttendanceEventResponse,
    AttendanceResponse,
    PickupResponse,
    RosterPerson,
    RosterResponse,
)
from fieldhouse.attendance.session_responses import load_session_response
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import find_front_desk_window_violation
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.motifs import get_motif
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Person
from fieldhouse.households.names import format_full_name


async def load_roster_response(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> RosterResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, occurrence_id)
    offering = staff_occurrence.occurrence.offering
    entries = await list_roster_entries(session, [occurrence_id])
    person_ids = [entry.person.id for entry in entries]
    records = await list_attendance_records(
        session, occurrence_ids=[occurrence_id], person_ids=person_ids
    )
    reports = await load_absence_reports(
        session, occurrence_ids=[occurrence_id], person_ids=person_ids
    )
    can_admit = staff_occurrence.can_admit and not find_front_desk_window_violation(offering)
    return RosterResponse(
        session=await load_session_response(session, principal, occurrence_id),
        persons=[
            _build_roster_person(
                staff_occurrence.occurrence, entry, reports.get((occurrence_id, entry.person.id))
            )
            for entry in entries
        ],
        attendance=await build_attendance_responses(session, records),
        class_spots=await load_class_spots(session, offering) if can_admit else None,
    )


async def load_day_response(
    session: AsyncSession, enrollment: Enrollment, occurrence: Occurrence
) -> DayResponse:
    person, offering = enrollment.person, enrollment.offering
    key = (occurrence.id, person.id)
    occurrence_ids = [item.id for item in enrollment.occurrences]
    index = occurrence_ids.index(occurrence.id)
    histories = await load_histories(
        session, occurrence_ids=[occurrence.id], person_ids=[person.id]
    )
    reports = await load_absence_reports(
        session, occurrence_ids=occurrence_ids, person_ids=[person.id]
    )
    pickup_adults = await get_pickup_adults(session, [person.id])
    [entry] = await list_roster_entries(session, [occurrence.id], person_ids=[person.id])
    aftercare_ends_at = find_aftercare_end(offering, occurrence, entry.participant)
    return DayResponse(
        title=offering.title,
        category=offering.category,
        motif=get_motif(offering),
        timezone=offering.branch.timezone,
        branch_phone=offering.branch.phone,
        person=person,
        is_minor=is_minor(person.date_of_birth, get_current_date(offering.branch.timezone)),
        session=occurrence,
        aftercare_ends_at=aftercare_ends_at,
        status=get_day_status(
            occurrence,
            histories[key],
            has_absence_report=key in reports,
            aftercare_ends_at=aftercare_ends_at,
        ),
        timeline=await load_timeline(
            session, histories[key], occurrence_id=occurrence.id, person_id=person.id
        ),
        pickup_adult_names=[adult.name for adult in pickup_adults[person.id]],
        previous_session_id=occurrence_ids[index - 1] if index > 0 else None,
        next_session_id=next(iter(occurrence_ids[index + 1 :]), None),
        remaining_sessions=[
            RemainingSession(
                id=item.id,
                starts_at=item.starts_at,
                ends_at=item.ends_at,
                is_absence_reported=(item.id, person.id) in reports,
            )
            for item in enrollment.remaining_occurrences
        ],
    )


async def load_message_response(
    session: AsyncSession, principal: Principal, announcement_id: UUID
) -> SessionMessageResponse:
    announcement = await session.scalar(
        select(Announcement).filter_by(id=announcement_id, author_id=principal.user_id)
    )
    if announcement is None:
        raise NotFoundError
    unreached = await session.scalars(
        select(Person)
        .where(Person.id.in_(announcement.unreached_person_ids))
        .order_by(Person.first_name, Person.id)
    )
    return SessionMessageResponse(
        reached_count=announcement.reached_count, unreached=unreached.all()
    )


def build_event_response(event: Row[*tuple[Any, ...]]) -> AttendanceEventResponse:
    """`event` is a row of `list_event_log`."""
    return AttendanceEventResponse(
        id=event.id,
        type=event.type,
        mark=event.mark,
        occurred_at=event.occurred_at,
        user_name=format_full_name(event.first_name, event.last_name),
        adult_name=event.adult_name,
        is_flagged=event.is_flagged,
        reason=event.reason,
    )


async def build_attendance_responses(
    session: AsyncSession, records: Sequence[AttendanceRecord]
) -> list[AttendanceResponse]:
    user_names = await _load_user_names(
        session, {record.released_by_user_id for record in records if record.released_by_user_id}
    )
    return [
        AttendanceResponse(
            session_id=record.occurrence_id,
            person_id=record.person_id,
            revision=record.revision,
            mark=record.mark,
            taken_by=record.taken_by_user_id,
            taken_at=record.taken_at,
            pickup=_build_pickup_response(record, user_names),
        )
        for record in records
    ]


async def _load_user_names(session: AsyncSession, user_ids: set[UUID]) -> dict[UUID, str]:
    if not user_ids:
        return {}
    rows = await session.execute(
        select(User.id, Person).join(User.person).where(User.id.in_(user_ids))
    )
    return {user_id: person.full_name for user_id, person in rows}


def _build_roster_person(
    occurrence: Occurrence, entry: RosterEntry, report: AbsenceReport | None
) -> RosterPerson:
    person, offering = entry.person, occurrence.offering
    return RosterPerson(
        id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        household_id=person.household_id,
        is_minor=is_minor(person.date_of_birth, get_current_date(offering.branch.timezone)),
        is_enrolled=entry.is_enrolled,
        extras=entry.extra_names,
        aftercare_ends_at=find_aftercare_end(offering, occurrence, entry.participant),
        absence_note=report.note if report else None,
    )


def _build_pickup_response(
    record: AttendanceRecord, user_names: dict[UUID, str]
) -> PickupResponse | None:
    if record.released_by_user_id is None:
        return None
    return PickupResponse(
        id=record.pickup_id,
        is_flagged=record.is_pickup_flagged,
        adult_name=record.pickup_adult_name,
        picked_up_at=record.picked_up_at,
        released_by_name=user_names[record.released_by_user_id],
    )
