import datetime
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.health.models import Immunization
from fieldhouse.households.queries import lock_current_persons
from fieldhouse.uploads.attachments import get_own_uploads

MAX_IMMUNIZATIONS_PER_PERSON = 100

_SELECT_IMMUNIZATIONS = select(Immunization).options(joinedload(Immunization.upload))


@dataclass(frozen=True, kw_only=True)
class ImmunizationDetails:
    vaccine: str
    date: datetime.date
    upload_id: UUID | None


def _get_details(immunization: Immunization) -> ImmunizationDetails:
    return ImmunizationDetails(
        vaccine=immunization.vaccine, date=immunization.date, upload_id=immunization.upload_id
    )


async def list_immunizations(
    session: AsyncSession, person_ids: Collection[UUID]
) -> list[Immunization]:
    """Return the persons' immunizations, newest first, with their uploads loaded."""
    immunizations = await session.scalars(
        _SELECT_IMMUNIZATIONS.where(Immunization.person_id.in_(person_ids)).order_by(
            Immunization.date.desc(), Immunization.vaccine
        )
    )
    return list(immunizations)


async def get_immunization(
    session: AsyncSession, principal: Principal, immunization_id: UUID
) -> Immunization:
    immunization = await session.scalar(
        _SELECT_IMMUNIZATIONS.where(
            Immunization.id == immunization_id,
            Immunization.person_id.in_(principal.managed_person_ids),
        )
    )
    if immunization is None:
        raise NotFoundError
    return immunization


async def update_immunization(
    session: AsyncSession,
    *,
    immunization: Immunization,
    details: ImmunizationDetails,
    author_id: UUID,
    timezone: str,
) -> None:
    """Apply `details`. A new file must be an upload of `author_id`; the current one can stay."""
    if details.date > get_current_date(timezone):
        raise InvalidInputError({"date": _("The date can't be in the future.")})
    if details.upload_id is None:
        immunization.upload = None
    elif details.upload_id != immunization.upload_id:
        [immunization.upload] = await get_own_uploads(
            session, upload_ids=[details.upload_id], uploader_id=author_id
        )
    immunization.vaccine = details.vaccine
    immunization.date = details.date


async def add_immunization(
    session: AsyncSession,
    *,
    person_id: UUID,
    details: ImmunizationDetails,
    author_id: UUID,
    timezone: str,
) -> Immunization:
    """Add a record. An identical one is returned instead, so that a retry creates no duplicate."""
    await lock_current_persons(session, [person_id])
    immunizations = await list_immunizations(session, [person_id])
    for immunization in immunizations:
        if _get_details(immunization) == details:
            return immunization
    if len(immunizations) >= MAX_IMMUNIZATIONS_PER_PERSON:
        raise ConflictError(
            "too_many_immunizations",
            _(
                "Each person can have up to {limit} immunization records. Remove one first.",
                limit=MAX_IMMUNIZATIONS_PER_PERSON,
            ),
        )
    immunization = Immunization(person_id=person_id)
    await update_immunization(
        session, immunization=immunization, details=details, author_id=author_id, timezone=timezone
    )
    session.add(immunization)
    await session.flush()
    return immunization
