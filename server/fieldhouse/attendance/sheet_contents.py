"""What a safety sheet holds, in the app and in the back office."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.form_models import Form, FormVersion
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.caregivers import Caregivers, get_caregivers
from fieldhouse.health.doses import list_doses_since
from fieldhouse.health.immunizations import list_immunizations
from fieldhouse.health.models import Dose, HealthRecord, Immunization
from fieldhouse.health.records import get_health_records
from fieldhouse.households.ages import calculate_age
from fieldhouse.households.models import Person
from fieldhouse.households.photos import get_photo_uris
from fieldhouse.registrations.models import FormSignature


@dataclass(frozen=True)
class FormAnswer:
    label: str
    answer: str | bool


@dataclass(frozen=True, kw_only=True)
class SafetySheet:
    person: Person
    age: int
    photo_uri: str | None
    health: HealthRecord
    caregivers: Caregivers
    form_answers: list[FormAnswer]
    immunizations: list[Immunization]
    # Newest first.
    doses: list[Dose]


async def load_safety_sheets(
    session: AsyncSession,
    persons: Sequence[Person],
    *,
    on_date: date,
    signature_condition: ColumnElement[bool],
    dose_period: timedelta,
) -> list[SafetySheet]:
    """Return a sheet for each person. `signature_condition` may use Form and Registration."""
    person_ids = [person.id for person in persons]
    photo_uris = await get_photo_uris(session, person_ids)
    health_records = await get_health_records(session, person_ids)
    caregivers = await get_caregivers(session, person_ids)
    form_answers = await _get_form_answers(session, person_ids, signature_condition)
    immunizations: defaultdict[UUID, list[Immunization]] = defaultdict(list)
    for immunization in await list_immunizations(session, person_ids):
        immunizations[immunization.person_id].append(immunization)
    doses: defaultdict[UUID, list[Dose]] = defaultdict(list)
    for dose in await list_doses_since(session, person_ids, get_current_time() - dose_period):
        doses[dose.person_id].append(dose)
    return [
        SafetySheet(
            person=person,
            age=calculate_age(person.date_of_birth, on_date),
            photo_uri=photo_uris.get(person.id),
            health=health_records[person.id],
            caregivers=caregivers[person.id],
            form_answers=form_answers[person.id],
            immunizations=immunizations[person.id],
            doses=doses[person.id],
        )
        for person in persons
    ]


async def _get_form_answers(
    session: AsyncSession, person_ids: Collection[UUID], condition: ColumnElement[bool]
) -> defaultdict[UUID, list[FormAnswer]]:
    """Return, by person id, the answers of the latest signature of each form."""
    rows = await session.execute(
        select(FormSignature.person_id, Form.id, FormVersion.questions, FormSignature.answers)
        .join_from(FormSignature, FormVersion)
        .join(FormVersion.form)
        .join(FormSignature.registration)
        .where(FormSignature.person_id.in_(person_ids), condition)
        .order_by(Form.title, FormSignature.sequence)
    )
    latest_rows = {(row.person_id, row.id): row for row in rows}
    form_answers: defaultdict[UUID, list[FormAnswer]] = defaultdict(list)
    for person_id, _form_id, questions, answers in latest_rows.values():
        form_answers[person_id].extend(
            FormAnswer(question["label"], answers[question["id"]])
            for question in questions
            if answers.get(question["id"], "") != ""
        )
    return form_answers
