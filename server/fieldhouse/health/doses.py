"""Reads of the log of doses."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.models import User
from fieldhouse.health.models import Dose

LOAD_GIVER = joinedload(Dose.given_by_user).joinedload(User.person)

_SELECT_DOSES = select(Dose).options(LOAD_GIVER)


async def list_doses(session: AsyncSession, occurrence_id: UUID, person_id: UUID) -> list[Dose]:
    """Return the person's doses at an occurrence, oldest first, without retracted ones."""
    doses = await session.scalars(
        _SELECT_DOSES.where(
            Dose.occurrence_id == occurrence_id,
            Dose.person_id == person_id,
            Dose.retracted_at.is_(None),
        ).order_by(Dose.given_at, Dose.id)
    )
    return list(doses)


async def list_doses_since(
    session: AsyncSession, person_ids: Collection[UUID], start_time: datetime
) -> list[Dose]:
    """Return the doses of `person_ids` at any occurrence, newest first, with retracted ones."""
    doses = await session.scalars(
        _SELECT_DOSES.where(Dose.person_id.in_(person_ids), Dose.given_at >= start_time).order_by(
            Dose.given_at.desc(), Dose.id
        )
    )
    return list(doses)
