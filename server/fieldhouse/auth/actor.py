"""Who performs a write. A service whose rules or notifications depend on that takes an `actor`."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Self
from uuid import UUID

from fieldhouse.auth.models import User


class ActorKind(StrEnum):
    # A signed-in user of the app.
    USER = "user"
    # An admin in the back office.
    FRONT_DESK = "front_desk"
    # A periodic job, or an automatic consequence such as a waitlist promotion.
    SYSTEM = "system"


@dataclass(frozen=True)
class Actor:
    kind: ActorKind
    # Both are set when `kind` is USER.
    user_id: UUID | None = None
    person_id: UUID | None = None

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(ActorKind.USER, user_id=user.id, person_id=user.person_id)


FRONT_DESK_ACTOR = Actor(ActorKind.FRONT_DESK)
SYSTEM_ACTOR = Actor(ActorKind.SYSTEM)
