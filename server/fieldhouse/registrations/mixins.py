from collections.abc import Sequence
from typing import Protocol
from uuid import UUID


class _ParticipantFields(Protocol):
    @property
    def person_id(self) -> UUID: ...

    @property
    def quantity(self) -> int: ...

    @property
    def is_additional(self) -> bool: ...


class _RegistrationFields(Protocol):
    @property
    def participants(self) -> Sequence[_ParticipantFields]: ...


class RegistrationMixin:
    """The derived values of both Registration and RegistrationView."""

    @property
    def is_additional(self: _RegistrationFields) -> bool:
        return any(participant.is_additional for participant in self.participants)

    @property
    def person_ids(self: _RegistrationFields) -> set[UUID]:
        return {participant.person_id for participant in self.participants}

    @property
    def quantities(self: _RegistrationFields) -> dict[UUID, int]:
        return {participant.person_id: participant.quantity for participant in self.participants}
