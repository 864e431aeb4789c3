"""The requirements for checkout: each participant's signed forms and health confirmation."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.forms import list_required_form_versions
from fieldhouse.catalog.models import FormVersion, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import (
    FormSignature,
    HealthConfirmation,
    Participant,
    Registration,
)

ANNUAL_SIGNATURE_VALIDITY = timedelta(days=365)

_IS_VALID_ANNUAL_SIGNATURE = and_(
    FormSignature.form_version_id.in_(bindparam("annual_version_ids")),
    FormSignature.signed_at > bindparam("signed_after"),
)
_SELECT_REGISTRATION_SIGNATURES = (
    select(FormSignature)
    .where(
        FormSignature.person_id.in_(bindparam("person_ids")),
        or_(
            FormSignature.registration_id == bindparam("registration_id"),
            _IS_VALID_ANNUAL_SIGNATURE,
        ),
    )
    .order_by(FormSignature.sequence)
)
_SELECT_ROSTER_SIGNATURES = (
    select(FormSignature)
    .join(Participant, Participant.person_id == FormSignature.person_id)
    .where(
        Participant.offering_id == bindparam("offering_id"),
        Participant.is_active,
        or_(
            FormSignature.registration_id == Participant.registration_id, _IS_VALID_ANNUAL_SIGNATURE
        ),
    )
    .order_by(FormSignature.sequence)
)

_SELECT_CONFIRMED_PERSON_IDS = select(HealthConfirmation.person_id).filter_by(
    registration_id=bindparam("registration_id")
)
_INSERT_CONFIRMATION = insert(HealthConfirmation).on_conflict_do_nothing()


@dataclass(frozen=True)
class RequiredForms:
    versions: Sequence[FormVersion]
    # The newest signature that applies, by person id and form version id.
    signatures: dict[tuple[UUID, UUID], FormSignature]

    def is_complete(self, person_id: UUID) -> bool:
        return all((person_id, version.id) in self.signatures for version in self.versions)


@dataclass(frozen=True)
class Requirements:
    """Loaded without a lock. A participant who was added later meets no requirement."""

    forms: RequiredForms
    is_health_required: bool
    health_confirmed_person_ids: set[UUID]

    def find_forms_violation(self, person_ids: set[UUID]) -> RuleViolation | None:
        if all(self.forms.is_complete(person_id) for person_id in person_ids):
            return None
        return RuleViolation("forms_unsigned", _("Please sign every required form first."))

    def find_health_violation(self, person_ids: set[UUID]) -> RuleViolation | None:
        if not self.is_health_required or person_ids <= self.health_confirmed_person_ids:
            return None
        return RuleViolation(
            "health_unconfirmed", _("Please confirm everyone's health details first.")
        )


async def load_required_forms(session: AsyncSession, registration: Registration) -> RequiredForms:
    return await _load_forms(
        session,
        _SELECT_REGISTRATION_SIGNATURES,
        registration.offering_id,
        person_ids=list(registration.person_ids),
        registration_id=registration.id,
    )


async def load_roster_forms(session: AsyncSession, offering_id: UUID) -> RequiredForms:
    """Like load_required_forms, for every active participant of the offering."""
    return await _load_forms(session, _SELECT_ROSTER_SIGNATURES, offering_id)


async def _load_forms(
    session: AsyncSession, statement: Select[FormSignature], offering_id: UUID, **parameters: object
) -> RequiredForms:
    versions = await list_required_form_versions(session, offering_id)
    if not versions:
        return RequiredForms([], {})
    signatures = await session.scalars(
        statement,
        {
            **parameters,
            "offering_id": offering_id,
            "annual_version_ids": [version.id for version in versions if version.form.is_annual],
            "signed_after": get_current_time() - ANNUAL_SIGNATURE_VALIDITY,
        },
    )
    return RequiredForms(
        versions, {(item.person_id, item.form_version_id): item for item in signatures}
    )


async def load_requirements(session: AsyncSession, registration: Registration) -> Requirements:
    """Only a program has requirements. The offering and the participants must be loaded."""
    if registration.offering.kind is not OfferingKind.PROGRAM:
        return Requirements(
            RequiredForms([], {}), is_health_required=False, health_confirmed_person_ids=set()
        )
    confirmed_person_ids = await session.scalars(
        _SELECT_CONFIRMED_PERSON_IDS, {"registration_id": registration.id}
    )
    return Requirements(
        await load_required_forms(session, registration),
        is_health_required=True,
        health_confirmed_person_ids=set(confirmed_person_ids),
    )


async def record_health_confirmations(
    session: AsyncSession, *, registration: Registration, person_ids: Collection[UUID]
) -> None:
    if not registration.person_ids.issuperset(person_ids):
        raise NotFoundError
    await session.execute(
        _INSERT_CONFIRMATION,
        # Sorted, so that two concurrent requests insert in one order and cannot deadlock.
        [
            {"registration_id": registration.id, "person_id": person_id}
            for person_id in sorted(person_ids)
        ],
    )
