"""The step of a transfer that confirms the new spot and releases the old one."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.autopay.consents import extend_consent
from fieldhouse.billing.invoices import issue_invoice, lock_invoice
from fieldhouse.billing.models import Refund
from fieldhouse.checkout.cancellation import release_spots
from fieldhouse.core.i18n import use_language
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations.invoicing import get_invoice_language
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import lock_offerings, lock_registration
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.notifications import notify_transferred
from fieldhouse.registrations.occupancy import NEEDS_SPOTS
from fieldhouse.registrations.signature_requests import request_missing_signatures
from fieldhouse.registrations.signing import carry_over_requirements
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.withdrawals import apply_withdrawal, plan_withdrawal


async def lock_transfer_source(
    session: AsyncSession, source_id: UUID, target_offering_id: UUID
) -> Registration:
    """Lock both offerings and every person that their reconciliations lock. Return the source."""
    source = await session.get_one(Registration, source_id)
    offering_ids = {source.offering_id, target_offering_id}
    await lock_offerings(session, offering_ids)
    person_ids = await session.scalars(
        select(Participant.person_id)
        .join_from(Participant, Registration)
        .where(
            Registration.offering_id.in_(offering_ids),
            or_(Registration.id == source_id, NEEDS_SPOTS),
        )
    )
    await lock_persons(session, person_ids.all())
    return await lock_registration(session, source_id)


async def complete_transfer(
    session: AsyncSession,
    *,
    source: Registration,
    target: Registration,
    actor: Actor,
    charged_cents: int = 0,
) -> list[Refund]:
    """Confirm `target`, and move its person's signatures and payments from the locked `source`.

    `charged_cents` is a successful charge that the caller applies to the new invoice afterwards.
    """
    set_state(target, RegistrationState.CONFIRMED)
    await carry_over_requirements(session, sources=[source], targets=[target])
    invoice = await lock_invoice(session, target.invoice_id) if target.invoice_id else None
    refunds = []
    # The person can have left `source` while the charge was pending.
    if source.state is RegistrationState.CONFIRMED and target.person_ids <= source.person_ids:
        withdrawal = await plan_withdrawal(session, source, target.quantities)
        await release_spots(session, source, target.quantities)
        with use_language(await get_invoice_language(session, source.household_id, actor)):
            refunds = await apply_withdrawal(session, withdrawal, transfer_invoice=invoice)
    balance_cents = 0
    if invoice is not None:
        issue_invoice(invoice)
        balance_cents = max(invoice.balance_cents - charged_cents, 0)
        if balance_cents and source.invoice_id is not None:
            await extend_consent(session, source_invoice_id=source.invoice_id, invoice=invoice)
    await notify_transferred(
        session, source=source, target=target, actor=actor, balance_cents=balance_cents
    )
    await request_missing_signatures(session, Registration.id == target.id)
    return refunds
