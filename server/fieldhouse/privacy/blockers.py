"""What must be resolved before people are removed or erased.

`visible_branch_ids` are the branches whose records the reader may see; None means all.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice, InvoiceStatus, Refund, RefundStatus
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person, Relationship
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, IS_EXPIRED


@dataclass(frozen=True)
class Blocker(RuleViolation):
    # The path of the app's deep link at which a member can resolve it.
    target: str | None = None


async def list_deletion_blockers(
    session: AsyncSession,
    persons: Sequence[Person],
    *,
    request: DeletionRequest | None,
    visible_branch_ids: Collection[UUID] | None = None,
) -> list[Blocker]:
    """Return everything that keeps the covered `persons` from being erased."""
    blockers = _list_unnamed_person_blockers(persons, request)
    for head in (person for person in persons if person.relationship is Relationship.SELF):
        blockers += await _list_login_blockers(session, head)
        blockers += await _list_invoice_blockers(session, head, visible_branch_ids)
    return blockers + await list_registration_blockers(session, persons, visible_branch_ids)


async def list_registration_blockers(
    session: AsyncSession, persons: Sequence[Person], visible_branch_ids: Collection[UUID] | None
) -> list[Blocker]:
    """Return a blocker for the next active registration of each of `persons`."""
    first_names = {person.id: person.first_name for person in persons}
    rows = await session.execute(
        select(Participant.person_id, Registration.id, Offering.title, Offering.branch_id)
        .join_from(Participant, Registration)
        .join(Registration.offering)
        .where(
            Participant.person_id.in_(first_names),
            Participant.is_active,
            IS_EXPIRED.is_not(True),
            Offering.ends_at > CURRENT_TIME,
        )
        .order_by(Offering.starts_at)
    )
    blockers: dict[UUID, Blocker] = {}
    for row in rows:
        is_visible = visible_branch_ids is None or row.branch_id in visible_branch_ids
        message = _(
            "{name} is still signed up for {title}. Cancel their upcoming registrations first.",
            name=first_names[row.person_id],
            title=row.title if is_visible else _("something at another branch"),
        )
        blocker = Blocker("has_upcoming_registrations", message, f"registrations/{row.id}")
        blockers.setdefault(row.person_id, blocker)
    return list(blockers.values())


def _list_unnamed_person_blockers(
    persons: Sequence[Person], request: DeletionRequest | None
) -> list[Blocker]:
    """Return blockers for the `persons` who are missing from `request.named_person_ids`."""
    if request is None or request.named_person_ids is None:
        return []
    return [
        Blocker(
            "person_not_named",
            _(
                "The request didn't include {name} when it was sent. "
                "It must be withdrawn in the app and sent again.",
                name=person.full_name,
            ),
        )
        for person in persons
        if person.id not in request.named_person_ids
    ]


async def _list_login_blockers(session: AsyncSession, head: Person) -> list[Blocker]:
    other_persons = await session.scalars(
        select(Person)
        .join(User, User.person_id == Person.id)
        .where(Person.household_id == head.household_id, Person.id != head.id, User.is_active)
        .order_by(Person.color_index)
    )
    return [
        Blocker(
            "household_has_other_login",
            _(
                "{name} has their own login. "
                "The branch must make them the head of the household first.",
                name=person.full_name,
            ),
        )
        for person in other_persons
    ]


async def _list_invoice_blockers(
    session: AsyncSession, head: Person, visible_branch_ids: Collection[UUID] | None
) -> list[Blocker]:
    has_unpaid_refund = exists().where(
        Refund.invoice_id == Invoice.id, Refund.status.in_([RefundStatus.PENDING, RefundStatus.DUE])
    )
    invoices = await session.scalars(
        select(Invoice)
        .where(
            Invoice.household_id == head.household_id,
            or_(
                Invoice.status == InvoiceStatus.OPEN, Invoice.has_pending_payment, has_unpaid_refund
            ),
        )
        .order_by(Invoice.serial_number)
    )
    return [
        Blocker(
            "account_not_settled",
            _("Settle the payment or refund on invoice {number} first.", number=invoice.number)
            if visible_branch_ids is None or invoice.branch_id in visible_branch_ids
            else _("Settle a payment or refund at another branch first."),
            f"invoices/{invoice.id}",
        )
        for invoice in invoices
    ]
