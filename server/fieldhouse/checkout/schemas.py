from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from fieldhouse.i18n import _
from fieldhouse.schemas import InvalidValueError, RequestModel

MAX_TICKETS_PER_PERSON = 10


class ParticipantRequest(RequestModel):
    person_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_TICKETS_PER_PERSON)] = 1


class RegistrationCreate(RequestModel):
    # The id of the class, program or event.
    ref_id: UUID
    participants: Annotated[list[ParticipantRequest], Field(min_length=1, max_length=20)]
    join_waitlist: bool = False

    @field_validator("participants")
    @classmethod
    def reject_duplicates(cls, participants: list[ParticipantRequest]) -> list[ParticipantRequest]:
        if len({participant.person_id for participant in participants}) < len(participants):
            raise InvalidValueError(_("Choose each person only once."))
        return participants
