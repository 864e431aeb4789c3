"""A household's agenda: each meeting of everything that it is signed up or waiting for."""

from datetime import datetime

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.registrations.models import Participant, Registration, RegistrationStatus
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_OPEN_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
)
from fieldhouse.registrations.queries import build_visibility_condition

_SCHEDULED_STATUSES = (
    RegistrationStatus.CONFIRMED,
    RegistrationStatus.REQUESTED,
    RegistrationStatus.APPROVED,
)

_SELECT_AGENDA = (
    select(Registration, Occurrence, WAITLIST_POSITION)
    .join(Registration.offering)
    .join(Offering.branch)
    .join(Offering.occurrences)
    .options(
        contains_eager(Registration.offering).contains_eager(Offering.branch),
        selectinload(Registration.participants).joinedload(Participant.person, innerjoin=True),
        joinedload(Occurrence.space),
    )
    .where(
        Occurrence.cancelled_at.is_(None),
        or_(
            Registration.status.in_(_SCHEDULED_STATUSES),
            HAS_OPEN_OFFER,
            # Nobody is promoted after the start.
            and_(IS_WAITING, Offering.starts_at > CURRENT_TIME),
        ),
    )
)


def select_agenda(
    principal: Principal, *, ends_after: datetime
) -> Select[Registration, Occurrence, int | None]:
    return _SELECT_AGENDA.where(
        build_visibility_condition(principal), Occurrence.ends_at > ends_after
    )
