"""The registration wizard's state."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import LineType, Payment
from fieldhouse.billing.responses import build_payment_summary
from fieldhouse.billing.schemas.payments import PaymentSummary
from fieldhouse.catalog.eligibility import find_registration_window_violation
from fieldhouse.catalog.form_models import FormVersion
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.schemas.state import (
    CheckoutItem,
    CheckoutParticipant,
    CheckoutResult,
    CheckoutState,
    DepositOption,
    FormContent,
    OrderResult,
    ParticipantForm,
    PaymentMode,
    PriceAdjustment,
    RegistrationWithCheckout,
    SignatureResponse,
    SignedForm,
    UnavailableItem,
)
from fieldhouse.checkout.steps import (
    find_opening_time,
    get_checkout_step,
    list_order_steps,
    select_checkout_items,
)
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.schemas import PersonSummary
from fieldhouse.households.views import AnyPerson
from fieldhouse.pricing.quotes import ParticipantPrice, Quote
from fieldhouse.registrations.allocation import build_full_violation
from fieldhouse.registrations.details import RegistrationDetails
from fieldhouse.registrations.invoicing import list_line_amounts
from fieldhouse.registrations.models import FormSignature
from fieldhouse.registrations.orders import OrderDetails, load_order_details
from fieldhouse.registrations.requirement_views import FormVersionView, SignatureView
from fieldhouse.registrations.requirements import Requirements
from fieldhouse.registrations.responses import (
    build_registration_responses,
    load_registration_responses,
    quote_details,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.search.offerings import SELECT_OFFERINGS


async def load_checkout_state(
    session: AsyncSession, principal: Principal, *registration_ids: UUID, has_gateway: bool
) -> CheckoutState:
    """Return the state of the order of `registration_ids`, named after the first unfinished one."""
    order = await load_order_details(session, principal, *registration_ids)
    return await build_checkout_state(session, principal, order, has_gateway=has_gateway)


async def build_checkout_state(
    session: AsyncSession, principal: Principal, order: OrderDetails, *, has_gateway: bool
) -> CheckoutState:
    named, requirements = order.named_registration, order.requirements
    items = select_checkout_items(named, order.registrations)
    quote = await quote_details(session, principal, items)
    totals = {item.id: price.total_cents for item, price in zip(items, quote.items, strict=True)}
    response_list = await build_registration_responses(
        session, principal, order.registrations, quoted_totals=totals
    )
    responses = {item.id: item for item in response_list}
    terms = [participant.terms for item in quote.items for participant in item.participants]
    return CheckoutState(
        order_id=named.order_id,
        registration=responses[named.id],
        registrations=list(responses.values()),
        items=[_build_item(item) for item in items],
        step=get_checkout_step(items, requirements),
        steps=list_order_steps(items, requirements, total_cents=quote.total_cents),
        participants=_build_participants(items, requirements, quote),
        unit_price_cents=terms[0].unit_price_cents,
        adjustments=_build_adjustments(quote),
        promo_code=next((item.promo.code for item in terms if item.promo), None),
        total_cents=quote.total_cents,
        deposit=DepositOption.model_validate(quote) if quote.installments else None,
        payment_mode=_get_payment_mode(quote.total_cents, has_gateway=has_gateway),
        hold_expires_at=responses[items[0].id].hold_expires_at,
        opens_at=find_opening_time(items),
        server_time=get_current_time(),
    )


def _build_item(registration: RegistrationDetails) -> CheckoutItem:
    return CheckoutItem(
        registration_id=registration.id,
        is_additional=registration.is_additional,
        extras=registration.offering.extras,
        participants=registration.sorted_participants,
    )


def _build_participants(
    items: Sequence[RegistrationDetails], requirements: Requirements, quote: Quote
) -> list[CheckoutParticipant]:
    prices_by_person: defaultdict[AnyPerson, list[ParticipantPrice]] = defaultdict(list)
    for item in quote.items:
        for participant in item.participants:
            prices_by_person[participant.person].append(participant)
    programs = [item for item in items if item.offering.kind is OfferingKind.PROGRAM]
    program_person_ids = {person_id for item in programs for person_id in item.person_ids}
    confirmed_person_ids = program_person_ids - requirements.list_unconfirmed_person_ids(items)
    return [
        CheckoutParticipant(
            **dict(PersonSummary.model_validate(person)),
            quantity=sum(item.quantity for item in prices_by_person[person]),
            amount_cents=sum(item.price.base_cents for item in prices_by_person[person]),
            forms=_build_forms(requirements, items, person.id),
            health=requirements.health_records.get(person.id)
            if person.id in program_person_ids
            else None,
            is_health_confirmed=person.id in confirmed_person_ids,
        )
        for person in sorted(prices_by_person, key=lambda person: person.color_index)
    ]


def _build_forms(
    requirements: Requirements, items: Sequence[RegistrationDetails], person_id: UUID
) -> list[ParticipantForm]:
    """List each form once. It is signed when every item that needs it has a signature."""
    signatures_by_version: defaultdict[FormVersionView, list[SignatureView | None]] = defaultdict(
        list
    )
    for required in requirements.list_required_signatures(items):
        if required.person_id == person_id:
            signatures_by_version[required.version].append(requirements.find_signature(required))
    return [
        ParticipantForm(
            **dict(_build_form_content(version)),
            signature=_build_signature(first) if first and all(others) else None,
            last_answers=requirements.get_last_answers(person_id, version),
        )
        for version, (first, *others) in signatures_by_version.items()
    ]


def _build_form_content(version: FormVersion | FormVersionView) -> FormContent:
    return FormContent(
        form_id=version.form_id,
        version=version.version,
        title=version.form.title,
        body=version.body,
        is_annual=version.form.is_annual,
        questions=version.questions,
    )


def _build_signature(signature: FormSignature | SignatureView) -> SignatureResponse:
    return SignatureResponse(
        id=signature.id,
        registration_id=signature.registration_id,
        person_id=signature.person_id,
        form_id=signature.form_version.form_id,
        answers=signature.answers,
        signed_name=signature.signed_name,
        signed_at=signature.signed_at,
    )


def build_signed_form(signature: FormSignature) -> SignedForm:
    return SignedForm(
        **dict(_build_form_content(signature.form_version)),
        person=signature.person,
        signature=_build_signature(signature),
    )


def _build_adjustments(quote: Quote) -> list[PriceAdjustment]:
    """Sum each person's extras and discounts over the items, with the extras first."""
    amounts_by_line: defaultdict[tuple[LineType, str, UUID], list[int]] = defaultdict(list)
    for item in quote.items:
        for participant in item.participants:
            for line_type, label, amount_cents in list_line_amounts(item.offering, participant):
                if line_type is not LineType.SPOT:
                    amounts_by_line[line_type, str(label), participant.person.id].append(
                        amount_cents
                    )
    adjustments = [
        PriceAdjustment(
            type=line_type,
            label=label,
            person_id=person_id,
            item_count=len(amounts),
            amount_cents=sum(amounts),
        )
        for (line_type, label, person_id), amounts in amounts_by_line.items()
    ]
    return sorted(adjustments, key=lambda item: list(LineType).index(item.type))


def _get_payment_mode(total_cents: int, *, has_gateway: bool) -> PaymentMode:
    if total_cents == 0:
        return PaymentMode.FREE
    return PaymentMode.CARD if has_gateway else PaymentMode.FRONT_DESK


async def load_registration_list(
    session: AsyncSession, principal: Principal, *registration_ids: UUID
) -> list[RegistrationResponse]:
    return await load_registration_responses(session, principal, registration_ids)


async def load_order_result(
    session: AsyncSession, principal: Principal, *result_ids: UUID, has_gateway: bool
) -> OrderResult:
    """`result_ids` are the ids of the registrations and of the unavailable offerings."""
    state = await load_checkout_state(session, principal, *result_ids, has_gateway=has_gateway)
    unavailable = []
    if offering_ids := set(result_ids) - {item.id for item in state.registrations}:
        statement = SELECT_OFFERINGS.where(Offering.id.in_(offering_ids)).order_by(
            Offering.starts_at
        )
        for offering, taken_spot_count in await session.execute(statement):
            violation = find_registration_window_violation(offering) or build_full_violation(
                offering, offering.capacity - taken_spot_count
            )
            unavailable.append(
                UnavailableItem(
                    ref_id=offering.id,
                    title=offering.title,
                    code=violation.code,
                    message=str(violation.message),
                )
            )
    return OrderResult(**dict(state), unavailable=unavailable)


async def load_registration_with_checkout(
    session: AsyncSession, principal: Principal, registration_id: UUID, *, has_gateway: bool
) -> RegistrationWithCheckout:
    state = await load_checkout_state(session, principal, registration_id, has_gateway=has_gateway)
    return RegistrationWithCheckout(**dict(state.registration), checkout=state)


async def load_checkout_result(
    session: AsyncSession,
    principal: Principal,
    registration_id: UUID,
    payment_id: UUID | None = None,
    *,
    has_gateway: bool,
) -> CheckoutResult:
    state = await load_checkout_state(session, principal, registration_id, has_gateway=has_gateway)
    payment = await load_payment_summary(session, payment_id)
    return CheckoutResult(registration=state.registration, checkout=state, payment=payment)


async def load_payment_summary(
    session: AsyncSession, payment_id: UUID | None
) -> PaymentSummary | None:
    return build_payment_summary(await session.get_one(Payment, payment_id)) if payment_id else None
