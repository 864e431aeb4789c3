from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.autopay.consents import find_dues_card
from fieldhouse.billing.models import Invoice
from fieldhouse.checkout.uncovered_bookings import is_paid, list_newly_uncovered_registrations
from fieldhouse.households.models import Person
from fieldhouse.memberships.access import IS_UNPAID_DUES, find_dues_violations
from fieldhouse.memberships.charges import find_next_charge
from fieldhouse.memberships.holds import list_longest_holds
from fieldhouse.memberships.membership import Membership, load_membership
from fieldhouse.memberships.planning import (
    ChangePlan,
    ChangeRequest,
    MembershipAction,
    get_type_change_date,
    list_available_actions,
    plan_change,
)
from fieldhouse.memberships.schedule import Schedule
from fieldhouse.memberships.schemas import (
    AffectedBooking,
    DuesCharge,
    MembershipManagement,
    MembershipPreview,
    MembershipResponse,
    MembershipTypeOption,
    MonthlyVisits,
    ScheduledTypeChange,
    UnpaidDues,
)
from fieldhouse.memberships.terms import find_start_date
from fieldhouse.visits.queries import count_visits_by_month

VISIT_MONTH_COUNT = 6


async def load_membership_response(
    session: AsyncSession, principal: Principal
) -> MembershipResponse:
    membership = await load_membership(session, principal.household_id)
    household, schedule = membership.household, membership.schedule
    names = await session.scalars(
        select(Person.first_name)
        .where(Person.household_id == household.id, Person.removed_at.is_(None))
        .order_by(Person.color_index)
    )
    visit_counts = await count_visits_by_month(
        session,
        person_id=principal.person_id,
        timezone=principal.timezone,
        month_count=VISIT_MONTH_COUNT,
    )
    starts_on = await find_start_date(session, household.id)
    is_head = principal.is_household_head
    return MembershipResponse(
        type_name=membership.prices.types[schedule.type_id].name,
        status=schedule.status,
        branch_name=household.branch.name,
        member_since=starts_on,
        has_started=starts_on is None or starts_on <= membership.today,
        covered_names=list(names),
        is_in_arrears=bool(await find_dues_violations(session, [household])),
        hold=schedule.current_hold or schedule.pending_hold,
        type_change=_build_type_change(membership),
        ends_on=schedule.ends_on,
        visits=[
            MonthlyVisits(month=month, visit_count=count) for month, count in visit_counts.items()
        ],
        management=await _build_management(session, membership) if is_head else None,
    )


async def build_preview(
    session: AsyncSession, principal: Principal, membership: Membership, plan: ChangePlan
) -> MembershipPreview:
    registrations = await list_newly_uncovered_registrations(session, membership, plan.schedule)
    return MembershipPreview(
        summary=str(plan.summary),
        effective_on=plan.effective_on,
        next_charge=_build_next_charge(membership, plan.schedule),
        bookings=[
            AffectedBooking(
                registration_id=registration.id,
                title=registration.offering.title,
                start_date=registration.offering.start_date,
                first_names=[item.person.first_name for item in registration.sorted_participants],
                will_be_cancelled=not is_paid(registration),
            )
            for registration in registrations
            if registration.person_ids.isdisjoint(principal.hidden_person_ids)
        ],
    )


async def _build_management(session: AsyncSession, membership: Membership) -> MembershipManagement:
    household = membership.household
    actions = list_available_actions(membership)
    would_end_on = None
    if MembershipAction.CANCEL in actions:
        cancellation = plan_change(membership, ChangeRequest(MembershipAction.CANCEL))
        would_end_on = cancellation.schedule.ends_on
    return MembershipManagement(
        currency=membership.currency,
        is_billed=membership.schedule.is_billed,
        next_charge=_build_next_charge(membership, membership.schedule),
        autopay_card=await find_dues_card(session, household.id),
        unpaid_dues=await _load_unpaid_dues(session, membership),
        actions=actions,
        type_options=_build_type_options(membership),
        max_hold_months=household.branch.max_hold_months,
        hold_options=list_longest_holds(membership) if MembershipAction.HOLD in actions else [],
        would_end_on=would_end_on,
    )


async def _load_unpaid_dues(session: AsyncSession, membership: Membership) -> UnpaidDues | None:
    statement = select(Invoice).where(
        Invoice.household_id == membership.household.id, IS_UNPAID_DUES
    )
    invoices = (await session.scalars(statement.order_by(Invoice.serial_number))).all()
    if not invoices:
        return None
    return UnpaidDues(
        amount_cents=sum(invoice.balance_cents for invoice in invoices),
        due_date=min(invoice.due_date for invoice in invoices),
        invoice_ids=[invoice.id for invoice in invoices],
    )


def _build_next_charge(membership: Membership, schedule: Schedule) -> DuesCharge | None:
    charge = find_next_charge(membership, schedule)
    if charge is None:
        return None
    return DuesCharge(
        amount_cents=charge.total_cents,
        due_date=charge.due_date,
        interval=charge.period.price.interval,
        period_starts_on=charge.period.starts_on,
        period_ends_on=charge.period.ends_on,
    )


def _build_type_change(membership: Membership) -> ScheduledTypeChange | None:
    schedule = membership.schedule
    if schedule.next_type_id is None or schedule.is_cancelled:
        return None
    return ScheduledTypeChange(
        type_name=membership.prices.types[schedule.next_type_id].name,
        effective_on=get_type_change_date(membership),
    )


def _build_type_options(membership: Membership) -> list[MembershipTypeOption]:
    effective_on = get_type_change_date(membership)
    current_type_id = membership.schedule.type_id
    return [
        MembershipTypeOption(
            id=type_id,
            name=membership_type.name,
            max_household_size=membership_type.max_household_size,
            amount_cents=price.amount_cents,
            interval=price.interval,
            is_current=type_id == current_type_id,
            is_too_small=not membership.fits_type(type_id),
        )
        for type_id, membership_type in membership.prices.types.items()
        if (price := membership.prices.find_price(type_id, effective_on))
    ]
