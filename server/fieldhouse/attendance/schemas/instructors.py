from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fieldhouse.announcements.models import MAX_BODY_LENGTH
from fieldhouse.core.schemas import RequestModel, ResponseModel, SearchText, Text


class CandidateQuery(RequestModel):
    search: Annotated[SearchText, StringConstraints(min_length=3)]


class CandidateResponse(ResponseModel):
    id: UUID
    first_name: str
    last_name: str
    # The last digits, which distinguish two members with one name.
    member_number_suffix: str
    # Null when the member can join.
    ineligible_reason: str | None


class AdmissionInput(RequestModel):
    person_id: UUID
    # The booked person whose spot is given away. Without it, a free spot is taken.
    no_show_person_id: UUID | None = None


class SessionMessageInput(RequestModel):
    text: Annotated[Text, StringConstraints(min_length=1, max_length=MAX_BODY_LENGTH)]


class UnreachedPerson(ResponseModel):
    id: UUID
    full_name: str
    phone: str | None


class SessionMessageResponse(ResponseModel):
    reached_count: int
    # The adults who have neither a login nor an email address.
    unreached: list[UnreachedPerson]
