from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.attendance.days import DayStatus, TimelineEntryType
from fieldhouse.catalog.models import Category, Motif
from fieldhouse.core.schemas import RequestModel, ResponseModel, Text
from fieldhouse.households.schemas import PersonSummary

MAX_SESSIONS_PER_REPORT = 400


class DayQuery(RequestModel):
    # Defaults to today's session, or else the next one, or else the last one.
    session_id: UUID | None = None


class AbsenceInput(RequestModel):
    """Sessions in neither list keep their state, so two adults do not undo each other's reports."""

    absent_session_ids: list[UUID] = Field([], max_length=MAX_SESSIONS_PER_REPORT)
    attending_session_ids: list[UUID] = Field([], max_length=MAX_SESSIONS_PER_REPORT)
    # Shown on the rosters of `absent_session_ids`.
    note: Annotated[Text, StringConstraints(max_length=200)] = ""


class DaySession(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    room: str | None
    cancelled_at: datetime | None


class RemainingSession(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    is_absence_reported: bool


class TimelineEntryResponse(ResponseModel):
    type: TimelineEntryType
    occurred_at: datetime
    staff_name: str
    # The adult's name, the message, or the medication with its dose.
    text: str


class DayResponse(ResponseModel):
    title: str
    category: Category
    motif: Motif
    timezone: str
    branch_phone: str
    person: PersonSummary
    is_minor: bool
    session: DaySession
    # The later pickup time that an extra gives the person.
    aftercare_ends_at: datetime | None
    status: DayStatus
    timeline: list[TimelineEntryResponse]
    pickup_adult_names: list[str]
    previous_session_id: UUID | None
    next_session_id: UUID | None
    # The sessions for which an absence can be reported.
    remaining_sessions: list[RemainingSession]
