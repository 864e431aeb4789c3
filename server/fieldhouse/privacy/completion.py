"""Completion of a deletion request."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice, InvoiceStatus, Refund, RefundStatus
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household, Person
from fieldhouse.households.queries import lock_household, lock_persons
from fieldhouse.privacy.deletion_requests import IS_PENDING
from fieldhouse.privacy.erasure import erase_household, erase_persons
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.privacy.removal import ensure_no_upcoming_registration


async def list_covered_persons(session: AsyncSession, *, requester: Person) -> Sequence[Person]:
    """Return whom a request covers: a head's whole household, or else only `requester`."""
    persons = await session.scalars(
        select(Person)
        .join(Person.household)
        .where(
            Person.household_id == requester.household_id,
            or_(Person.id == requester.id, Household.primary_person_id == requester.id),
        )
        .order_by(Person.color_index)
    )
    return persons.all()


async def complete_deletion_request(session: AsyncSession, *, request_id: UUID) -> set[UUID]:
    """Erase the covered persons. Return the ids of the anonymized persons, users and household."""
    result = await session.execute(
        select(DeletionRequest, Person)
        .join_from(DeletionRequest, User)
        .join(User.person)
        .where(DeletionRequest.id == request_id, IS_PENDING)
        .with_for_update(of=DeletionRequest)
    )
    if (row := result.one_or_none()) is None:
        raise NotFoundError
    request, requester = row
    household = await lock_household(session, requester.household_id)
    persons = await list_covered_persons(session, requester=requester)
    await lock_persons(session, [person.id for person in persons])

    is_head = requester.id == household.primary_person_id
    if is_head:
        await _ensure_no_other_login(session, head=requester)
        await _ensure_account_is_settled(session, household_id=household.id)
    for person in persons:
        await ensure_no_upcoming_registration(session, person)

    request.completed_at = get_current_time()
    erase = erase_household if is_head else erase_persons
    return await erase(session, household=household, persons=persons)


async def _ensure_no_other_login(session: AsyncSession, *, head: Person) -> None:
    other_person = await session.scalar(
        select(Person)
        .join(User, User.person_id == Person.id)
        .where(Person.household_id == head.household_id, Person.id != head.id, User.is_active)
        .limit(1)
    )
    if other_person is not None:
        raise ConflictError(
            "household_has_other_login",
            _(
                "{name} has their own login. Make them the head of the household first.",
                name=other_person.full_name,
            ),
        )


async def _ensure_account_is_settled(session: AsyncSession, *, household_id: UUID) -> None:
    has_unpaid_refund = exists().where(
        Refund.invoice_id == Invoice.id, Refund.status.in_([RefundStatus.PENDING, RefundStatus.DUE])
    )
    invoice_number = await session.scalar(
        select(Invoice.number)
        .where(
            Invoice.household_id == household_id,
            or_(
                Invoice.status == InvoiceStatus.OPEN, Invoice.has_pending_payment, has_unpaid_refund
            ),
        )
        .limit(1)
    )
    if invoice_number is not None:
        raise ConflictError(
            "account_not_settled",
            _("Settle the payment or refund on invoice {number} first.", number=invoice_number),
        )
