"""The dues job, which applies scheduled changes and invoices the periods that have started."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.consents import end_dues_consent
from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.sweep_batches import process_or_bisect
from fieldhouse.households.models import Household
from fieldhouse.memberships import notifications
from fieldhouse.memberships.charges import build_dues_period, calculate_charge
from fieldhouse.memberships.membership import Membership, lock_household_batch, reload_memberships
from fieldhouse.memberships.models import Subscription
from fieldhouse.memberships.schedule import ONE_DAY
from fieldhouse.memberships.terms import close_term, record_transfers
from fieldhouse.notifications.sending import send_notices


async def bill_due_memberships(session: AsyncSession) -> int:
    """Advance one batch of memberships that have an event due, and return its size."""
    household_ids = await lock_household_batch(
        session,
        # No zone is more than a day ahead of UTC. This bound lets the statement use the index.
        Subscription.next_event_on <= get_current_time().date() + ONE_DAY,
        Subscription.next_event_on <= select_branch_date(),
    )
    return len(await process_or_bisect(session, Household, household_ids, _advance_households))


async def _advance_households(session: AsyncSession, household_ids: Sequence[UUID]) -> list[UUID]:
    await advance_memberships(session, await reload_memberships(session, household_ids))
    return list(household_ids)


async def advance_memberships(session: AsyncSession, memberships: Sequence[Membership]) -> None:
    """Bring the locked `memberships` up to today. Their invoices are inserted together."""
    dues_periods, notices, end_dates, transfer_dates = [], [], {}, {}
    for membership in memberships:
        previous = membership.stored_schedule
        if type_id := membership.rejected_type_id:
            notices.append(notifications.build_rejected_type_notice(membership, type_id))
        schedule, periods = membership.advance_to_today()
        subscription = membership.store_schedule(session, schedule)
        dues_periods += [
            build_dues_period(membership, calculate_charge(membership, item)) for item in periods
        ]
        if (schedule.status, schedule.type_id) != (previous.status, previous.type_id):
            subscription.needs_booking_review = True
            notices.append(notifications.build_transition_notice(membership, schedule))
        if schedule.type_id != previous.type_id:
            transfer_dates[membership.household.id] = previous.renews_on
        if previous.next_period_on and schedule.next_period_on is None:
            end_dates[membership.household.id] = previous.ends_on or membership.today

    session.add_all(dues_periods)
    await session.flush()
    for household_id, effective_on in transfer_dates.items():
        await record_transfers(session, Household.id == household_id, effective_on=effective_on)
    for household_id, ends_on in end_dates.items():
        await close_term(session, household_id, ends_on=ends_on)
        await end_dues_consent(session, household_id)
    invoices = [period.invoice for period in dues_periods]
    notices += [notifications.build_invoice_notice(item) for item in invoices if item.total_cents]
    await send_notices(session, notices)
