"""Application of a change that the head or the front desk has previewed."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.charges import find_next_charge
from fieldhouse.memberships.dues import advance_memberships
from fieldhouse.memberships.membership import Membership
from fieldhouse.memberships.models import TermOrigin
from fieldhouse.memberships.notifications import build_change_notice
from fieldhouse.memberships.planning import ChangePlan
from fieldhouse.memberships.terms import open_term, record_transfers
from fieldhouse.notifications.sending import send_notices


def ensure_plan_matches_preview(
    membership: Membership, plan: ChangePlan, *, effective_on: date | None, charge_cents: int | None
) -> None:
    """Raise ConflictError if the previewed date or next charge is outdated. None skips a check."""
    charge = find_next_charge(membership, plan.schedule)
    total_cents = charge.total_cents if charge else 0
    if effective_on not in (None, plan.effective_on) or charge_cents not in (None, total_cents):
        raise ConflictError(
            "preview_outdated", _("The date or the amount has changed. Please review it again.")
        )


async def apply_change(
    session: AsyncSession, membership: Membership, plan: ChangePlan, *, actor: Actor
) -> None:
    """Store `plan`, which was made from the locked `membership`."""
    # `plan` starts from today's schedule, so periods that the job has not reached are billed first.
    await advance_memberships(session, [membership])
    previous, schedule, today = membership.stored_schedule, plan.schedule, membership.today
    subscription = membership.store_schedule(session, schedule)
    if schedule.type_id != previous.type_id:
        await record_transfers(session, Household.id == membership.household.id)
    is_renewal = previous.status is MembershipStatus.EXPIRED
    if is_renewal or schedule.next_type_id != previous.next_type_id:
        type_id = schedule.next_type_id or schedule.type_id
        if membership.prices.find_upcoming_price(type_id, today):
            subscription.needs_price_notice = True
    if is_renewal:
        await open_term(session, membership.household, origin=TermOrigin.RENEWAL, starts_on=today)
        await advance_memberships(session, [membership])
    await send_notices(session, [build_change_notice(membership, plan.summary)], actor=actor)
