"""A registration's forms, signatures and health details, as one column of a query."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, exists, select

from fieldhouse.catalog.form_models import Form, FormVersion, Question
from fieldhouse.catalog.forms import FORM_ORDER, IS_CURRENT_VERSION
from fieldhouse.catalog.models import Offering, OfferingForm, OfferingKind
from fieldhouse.core.json_views import build_json_object, parse_json_as, select_json_array
from fieldhouse.health.models import HealthRecord, Medication
from fieldhouse.registrations.models import (
    FormSignature,
    HealthConfirmation,
    Participant,
    Registration,
)


@dataclass(frozen=True)
class FormView:
    title: str
    is_annual: bool


@dataclass(frozen=True)
class VersionQuestionsView:
    """A form version without its text. Views of the same version are equal."""

    id: UUID
    form_id: UUID
    questions: list[Question] = field(compare=False)


@dataclass(frozen=True)
class FormVersionView(VersionQuestionsView):
    form: FormView
    version: int
    body: str


@dataclass(frozen=True)
class SignatureView:
    id: UUID
    registration_id: UUID
    person_id: UUID
    form_version: VersionQuestionsView
    answers: dict[str, str | bool]
    signed_name: str
    signed_by_user_id: UUID | None
    signed_at: datetime
    clerk_id: UUID | None


@dataclass(frozen=True)
class HealthRecordView:
    person_id: UUID
    allergies: list[str]
    medications: list[Medication]
    conditions: str
    version: int
    updated_at: datetime


@dataclass(frozen=True)
class ParticipantHealthView:
    person_id: UUID
    is_confirmed: bool
    record: HealthRecordView | None


@dataclass(frozen=True)
class RequirementsView:
    id: UUID
    offering_id: UUID
    # The current version of each required form.
    form_versions: list[FormVersionView]
    # The participants' signatures of any version of those forms, newest first.
    signatures: list[SignatureView]
    participants: list[ParticipantHealthView]


_IS_REQUIRED_FORM = OfferingForm.offering_id == Registration.offering_id
_IS_PARTICIPANT = Participant.registration_id == Registration.id

_FORM_VERSIONS_JSON = (
    select_json_array(
        build_json_object(FormVersionView, FormVersion, form=build_json_object(FormView, Form)),
        *FORM_ORDER,
    )
    .join_from(OfferingForm, Form)
    .join(FormVersion, IS_CURRENT_VERSION)
    .where(_IS_REQUIRED_FORM)
    .correlate(Registration)
    .scalar_subquery()
)
_SIGNATURES_JSON = (
    select_json_array(
        build_json_object(
            SignatureView,
            FormSignature,
            form_version=build_json_object(VersionQuestionsView, FormVersion),
        ),
        FormSignature.signed_at.desc(),
        FormSignature.sequence.desc(),
    )
    .join_from(Participant, FormSignature, FormSignature.person_id == Participant.person_id)
    .join(FormSignature.form_version)
    .join(OfferingForm, OfferingForm.form_id == FormVersion.form_id)
    .where(_IS_PARTICIPANT, _IS_REQUIRED_FORM)
    .correlate(Registration)
    .scalar_subquery()
)
_IS_HEALTH_CONFIRMED = exists().where(
    HealthConfirmation.registration_id == Participant.registration_id,
    HealthConfirmation.person_id == Participant.person_id,
)
_HEALTH_RECORD_JSON = (
    select(build_json_object(HealthRecordView, HealthRecord))
    .where(HealthRecord.person_id == Participant.person_id)
    .scalar_subquery()
)
_PARTICIPANTS_JSON = (
    select_json_array(
        build_json_object(
            ParticipantHealthView,
            Participant,
            is_confirmed=_IS_HEALTH_CONFIRMED,
            record=_HEALTH_RECORD_JSON,
        ),
        Participant.person_id,
    )
    .where(_IS_PARTICIPANT)
    .correlate(Registration)
    .scalar_subquery()
)
_REQUIREMENTS_JSON = build_json_object(
    RequirementsView,
    Registration,
    form_versions=_FORM_VERSIONS_JSON,
    signatures=_SIGNATURES_JSON,
    participants=_PARTICIPANTS_JSON,
)

# A column for a query on Registration that joins its offering. It is null except for a program.
REQUIREMENTS = parse_json_as(
    RequirementsView, case((Offering.kind == OfferingKind.PROGRAM, _REQUIREMENTS_JSON))
).label("requirements")
