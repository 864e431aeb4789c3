"""Allergies, medications and conditions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.versioning import UNSAVED_VERSION, ensure_current_version
from fieldhouse.health.models import HealthRecord, Medication
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_current_persons

_SELECT_RECORDS = select(HealthRecord).where(HealthRecord.person_id.in_(bindparam("person_ids")))
# Locks the person before the record, as update_health_record does.
_LOCK_CURRENT_PERSON = (
    select(Person.id)
    .where(Person.id == bindparam("renewed_person_id"), Person.removed_at.is_(None))
    .with_for_update(key_share=True)
)
_RENEW_RECORD = (
    update(HealthRecord)
    .where(
        HealthRecord.person_id == _LOCK_CURRENT_PERSON.scalar_subquery(),
        HealthRecord.version
        == func.coalesce(bindparam("expected_version", type_=Integer), HealthRecord.version),
    )
    .values(updated_at=bindparam("renewed_at"), version=HealthRecord.version)
    .returning(HealthRecord)
    .execution_options(synchronize_session=False, populate_existing=True)
)


def build_empty_record(person_id: UUID) -> HealthRecord:
    """Return the unsaved record of a person who has none."""
    return HealthRecord(
        person_id=person_id, allergies=[], medications=[], conditions="", version=UNSAVED_VERSION
    )


async def get_health_records(
    session: AsyncSession, person_ids: Collection[UUID]
) -> dict[UUID, HealthRecord]:
    """Return a record for each of `person_ids`; it is empty and unsaved where none is stored."""
    empty_records = {person_id: build_empty_record(person_id) for person_id in person_ids}
    stored_records = await session.scalars(_SELECT_RECORDS, {"person_ids": list(person_ids)})
    return empty_records | {record.person_id: record for record in stored_records}


async def update_health_record(
    session: AsyncSession,
    *,
    person_id: UUID,
    allergies: list[str] | None = None,
    medications: list[Medication] | None = None,
    conditions: str | None = None,
    version: int | None = None,
) -> HealthRecord:
    """Replace the parts of the record that are not None, unless `version` is stale."""
    await lock_current_persons(session, [person_id])
    record = (await get_health_records(session, [person_id]))[person_id]
    ensure_current_version(record, version)
    if allergies is not None:
        record.allergies = allergies
    if medications is not None:
        record.medications = medications
    if conditions is not None:
        record.conditions = conditions
    if record.version == UNSAVED_VERSION or session.is_modified(record):
        record.updated_at = get_current_time()
        session.add(record)
        await session.flush()
    else:
        await renew_health_record(session, person_id=person_id, version=record.version)
    return record


async def renew_health_record(
    session: AsyncSession, *, person_id: UUID, version: int | None
) -> HealthRecord | None:
    """Renew `updated_at` and keep the version, so that another adult's open form stays current.

    Return None if the person is removed, has no stored record, or `version` is stale.
    """
    if version == UNSAVED_VERSION:
        return None
    parameters = {
        "renewed_person_id": person_id,
        "expected_version": version,
        "renewed_at": get_current_time(),
    }
    return (await session.scalars(_RENEW_RECORD, parameters)).one_or_none()
