"""The requirements for checkout: each participant's signed forms and health confirmation."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.form_models import FormVersion
from fieldhouse.catalog.forms import list_required_form_versions
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.health.models import HealthRecord
from fieldhouse.health.records import build_empty_record
from fieldhouse.registrations.models import (
    FormSignature,
    HealthConfirmation,
    Participant,
    Registration,
)
from fieldhouse.registrations.requirement_views import (
    REQUIREMENTS,
    FormVersionView,
    HealthRecordView,
    RequirementsView,
    SignatureView,
)
from fieldhouse.registrations.views import AnyRegistration

ANNUAL_SIGNATURE_VALIDITY = timedelta(days=365)

_SELECT_REQUIREMENTS = (
    select(REQUIREMENTS)
    .join_from(Registration, Offering)
    .where(match_any_id(Registration.id, "registration_ids"))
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
class RequiredSignature:
    """One form that one person must sign for one registration."""

    registration_id: UUID
    person_id: UUID
    version: FormVersionView


@dataclass(frozen=True)
class Requirements:
    """Loaded without a lock. A participant who was added later meets no requirement."""

    # By offering id, for the programs only.
    form_versions: Mapping[UUID, Sequence[FormVersionView]]
    # Every signature of these forms by the participants, each form's newest first.
    signatures: Sequence[SignatureView]
    # Pairs of a registration id and a person id.
    health_confirmations: Collection[tuple[UUID, UUID]]
    # By person id, for the participants of the programs.
    health_records: Mapping[UUID, HealthRecord | HealthRecordView]

    def list_required_signatures(
        self, registrations: Sequence[AnyRegistration]
    ) -> list[RequiredSignature]:
        return [
            RequiredSignature(registration.id, person_id, version)
            for registration in registrations
            for version in self.form_versions.get(registration.offering_id, ())
            for person_id in sorted(registration.person_ids)
        ]

    def find_signature(self, required: RequiredSignature) -> SignatureView | None:
        """Return the newest signature that is for the registration or is valid for a year."""
        signed_after = get_current_time() - ANNUAL_SIGNATURE_VALIDITY
        for item in self.signatures:
            is_valid_annual = required.version.form.is_annual and item.signed_at > signed_after
            is_same_form = (item.person_id, item.form_version.id) == (
                required.person_id,
                required.version.id,
            )
            if is_same_form and (
                item.registration_id == required.registration_id or is_valid_annual
            ):
                return item
        return None

    def get_last_answers(self, person_id: UUID, version: FormVersionView) -> dict[str, str | bool]:
        """Return the person's latest answers to the questions that are unchanged in `version`."""
        for item in self.signatures:
            if (item.person_id, item.form_version.form_id) == (person_id, version.form_id):
                return {
                    question["id"]: item.answers[question["id"]]
                    for question in version.questions
                    if question in item.form_version.questions and question["id"] in item.answers
                }
        return {}

    def list_unconfirmed_person_ids(self, registrations: Sequence[AnyRegistration]) -> set[UUID]:
        """Return the people whose health details a program among `registrations` still needs."""
        return {
            person_id
            for registration in _filter_programs(registrations)
            for person_id in registration.person_ids
            if (registration.id, person_id) not in self.health_confirmations
        }

    def apply_health_confirmations(
        self, registrations: Sequence[AnyRegistration], records: Sequence[HealthRecord]
    ) -> "Requirements":
        """Return the requirements after `records` were saved and confirmed for `registrations`."""
        pairs = {(item.id, record.person_id) for item in registrations for record in records}
        return replace(
            self,
            health_confirmations=pairs.union(self.health_confirmations),
            health_records={**self.health_records, **{item.person_id: item for item in records}},
        )

    def find_forms_violation(
        self, registrations: Sequence[AnyRegistration]
    ) -> RuleViolation | None:
        if all(map(self.find_signature, self.list_required_signatures(registrations))):
            return None
        return RuleViolation("forms_unsigned", _("Please sign every required form first."))

    def find_health_violation(
        self, registrations: Sequence[AnyRegistration]
    ) -> RuleViolation | None:
        if not self.list_unconfirmed_person_ids(registrations):
            return None
        return RuleViolation(
            "health_unconfirmed", _("Please confirm everyone's health details first.")
        )


async def load_required_forms(session: AsyncSession, registration: Registration) -> RequiredForms:
    return await _load_forms(
        session,
        registration.offering_id,
        select(FormSignature).where(FormSignature.person_id.in_(registration.person_ids)),
        is_own_signature=FormSignature.registration_id == registration.id,
    )


async def load_roster_forms(session: AsyncSession, offering_id: UUID) -> RequiredForms:
    """Like load_required_forms, for every active participant of the offering."""
    return await _load_forms(
        session,
        offering_id,
        select(FormSignature)
        .join(Participant, Participant.person_id == FormSignature.person_id)
        .where(Participant.offering_id == offering_id, Participant.is_active),
        is_own_signature=FormSignature.registration_id == Participant.registration_id,
    )


async def _load_forms(
    session: AsyncSession,
    offering_id: UUID,
    statement: Select[FormSignature],
    *,
    is_own_signature: ColumnElement[bool],
) -> RequiredForms:
    versions = await list_required_form_versions(session, offering_id)
    if not versions:
        return RequiredForms([], {})
    is_valid_annual = and_(
        FormSignature.form_version_id.in_([item.id for item in versions if item.form.is_annual]),
        FormSignature.signed_at > get_current_time() - ANNUAL_SIGNATURE_VALIDITY,
    )
    signatures = await session.scalars(
        statement.where(is_own_signature | is_valid_annual).order_by(FormSignature.sequence)
    )
    return RequiredForms(
        versions, {(item.person_id, item.form_version_id): item for item in signatures}
    )


async def load_requirements(
    session: AsyncSession, registrations: Sequence[AnyRegistration]
) -> Requirements:
    """Only a program has requirements. The offerings and the participants must be loaded."""
    program_ids = [item.id for item in _filter_programs(registrations)]
    if not program_ids:
        return build_requirements([])
    views = await session.scalars(_SELECT_REQUIREMENTS, {"registration_ids": program_ids})
    return build_requirements(views.all())


def build_requirements(views: Sequence[RequirementsView]) -> Requirements:
    return Requirements(
        form_versions={view.offering_id: view.form_versions for view in views},
        signatures=list({item.id: item for view in views for item in view.signatures}.values()),
        health_confirmations={
            (view.id, item.person_id)
            for view in views
            for item in view.participants
            if item.is_confirmed
        },
        health_records={
            item.person_id: item.record or build_empty_record(item.person_id)
            for view in views
            for item in view.participants
        },
    )


async def record_health_confirmations(
    session: AsyncSession, *, registrations: Sequence[AnyRegistration], person_ids: Collection[UUID]
) -> None:
    """Confirm the details of each of `person_ids` for all of their `registrations`."""
    # Sorted, so that two concurrent requests insert in one order and cannot deadlock.
    pairs = sorted(
        (registration.id, person_id)
        for registration in registrations
        for person_id in registration.person_ids.intersection(person_ids)
    )
    if {person_id for _registration_id, person_id in pairs} != set(person_ids):
        raise NotFoundError
    await session.execute(
        _INSERT_CONFIRMATION,
        [
            {"registration_id": registration_id, "person_id": person_id}
            for registration_id, person_id in pairs
        ],
    )


def _filter_programs(registrations: Sequence[AnyRegistration]) -> list[AnyRegistration]:
    return [item for item in registrations if item.offering.kind is OfferingKind.PROGRAM]
