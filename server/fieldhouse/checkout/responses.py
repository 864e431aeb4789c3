"""The registration wizard's state."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import Payment
from fieldhouse.billing.responses import build_payment_summary
from fieldhouse.catalog.models import FormVersion
from fieldhouse.checkout.schemas import (
    CheckoutParticipant,
    CheckoutResult,
    CheckoutState,
    CheckoutStep,
    ParticipantForm,
    PaymentMode,
    SignatureResponse,
)
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.records import get_health_records
from fieldhouse.pricing.quotes import ItemPrice
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.pricing import (
    quote_registrations,
)
from fieldhouse.registrations.queries import (
    ensure_registration_is_managed,
    list_registration_details,
)
from fieldhouse.registrations.requirements import RequiredForms, Requirements, load_requirements
from fieldhouse.registrations.responses import (
    build_participant,
    build_registration_responses,
    load_registration_response,
    load_registration_responses,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState
from fieldhouse.registrations.wizard_steps import list_wizard_steps


async def load_checkout_state(
    session: AsyncSession, principal: Principal, registration_id: UUID, *, has_gateway: bool
) -> CheckoutState:
    [row] = await list_registration_details(session, principal, [registration_id])
    registration: Registration = row.Registration
    ensure_registration_is_managed(principal, registration)
    requirements = await load_requirements(session, registration)
    [price] = (await quote_registrations(session, [registration])).items
    participants = await _load_participants(session, registration, requirements, price)
    [response] = await build_registration_responses(session, principal, [row])
    total_cents = price.total_cents
    return CheckoutState(
        registration=response,
        step=_get_step(registration, requirements),
        steps=list_wizard_steps(registration.offering, has_forms=bool(requirements.forms.versions)),
        participants=participants,
        unit_price_cents=price.participants[0].terms.unit_price_cents,
        total_cents=total_cents,
        payment_mode=_get_payment_mode(total_cents, has_gateway=has_gateway),
        hold_expires_at=response.hold_expires_at,
        server_time=get_current_time(),
    )


async def _load_participants(
    session: AsyncSession, registration: Registration, requirements: Requirements, price: ItemPrice
) -> list[CheckoutParticipant]:
    health_records = {}
    if requirements.is_health_required:
        health_records = await get_health_records(session, registration.person_ids)
    return [
        CheckoutParticipant(
            **dict(build_participant(participant)),
            amount_cents=item.price.total_cents,
            forms=_build_forms(requirements.forms, participant.person_id),
            health=health_records.get(participant.person_id),
            is_health_confirmed=participant.person_id in requirements.health_confirmed_person_ids,
        )
        for participant, item in zip(
            registration.sorted_participants, price.participants, strict=True
        )
    ]


def _build_forms(forms: RequiredForms, person_id: UUID) -> list[ParticipantForm]:
    return [
        ParticipantForm(
            form_id=version.form_id,
            version=version.version,
            title=version.form.title,
            body=version.body,
            is_annual=version.form.is_annual,
            questions=version.questions,
            signature=_build_signature(forms, person_id, version),
        )
        for version in forms.versions
    ]


def _build_signature(
    forms: RequiredForms, person_id: UUID, version: FormVersion
) -> SignatureResponse | None:
    signature = forms.signatures.get((person_id, version.id))
    if signature is None:
        return None
    return SignatureResponse(
        id=signature.id,
        registration_id=signature.registration_id,
        person_id=person_id,
        form_id=version.form_id,
        answers=signature.answers,
        signed_name=signature.signed_name,
        signed_at=signature.signed_at,
    )


def _get_step(registration: Registration, requirements: Requirements) -> CheckoutStep:
    match get_effective_state(registration):
        case RegistrationState.DRAFT | RegistrationState.OFFERED:
            return CheckoutStep.PARTICIPANTS
        case RegistrationState.HELD:
            return _get_hold_step(registration, requirements)
        case RegistrationState.CHARGING:
            return CheckoutStep.PROCESSING
        case RegistrationState.WAITING:
            return CheckoutStep.WAITLISTED
        case state:
            return CheckoutStep.ENDED if state in ENDED_STATES else CheckoutStep.CONFIRMED


def _get_hold_step(registration: Registration, requirements: Requirements) -> CheckoutStep:
    if requirements.find_forms_violation(registration.person_ids):
        return CheckoutStep.FORMS
    if requirements.find_health_violation(registration.person_ids):
        return CheckoutStep.HEALTH
    return CheckoutStep.REVIEW


def _get_payment_mode(total_cents: int, *, has_gateway: bool) -> PaymentMode:
    if total_cents == 0:
        return PaymentMode.FREE
    return PaymentMode.CARD if has_gateway else PaymentMode.FRONT_DESK


async def load_registration_list(
    session: AsyncSession, principal: Principal, *registration_ids: UUID
) -> list[RegistrationResponse]:
    return await load_registration_responses(session, principal, registration_ids)


async def load_checkout_result(
    session: AsyncSession,
    principal: Principal,
    registration_id: UUID,
    payment_id: UUID | None = None,
) -> CheckoutResult:
    registration = await load_registration_response(session, principal, registration_id)
    payment = await session.get_one(Payment, payment_id) if payment_id else None
    return CheckoutResult(
        registration=registration, payment=build_payment_summary(payment) if payment else None
    )
