from uuid import UUID

from sqlalchemy import and_, bindparam, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.branches.features import Feature
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.rentals.models import Rental, RentalTerms

HAS_RENTALS = Branch.features.contains([Feature.RENTALS])

SELECT_TERMS = (
    select(RentalTerms)
    .join(RentalTerms.space)
    .join(Space.branch)
    .options(
        contains_eager(RentalTerms.space).contains_eager(Space.branch),
        joinedload(RentalTerms.extras),
    )
    .where(HAS_RENTALS)
    .execution_options(populate_existing=True)
)
_SELECT_SPACE_TERMS = SELECT_TERMS.where(RentalTerms.space_id == bindparam("space_id"))

# An approved rental whose amount due on approval was not collected, for the branch to follow up.
# The statement must join Rental, Registration and Invoice.
IS_APPROVAL_UNPAID = and_(
    Registration.state == RegistrationState.APPROVED,
    # As a parameter, PostgreSQL's generic plan would not know that few invoices are open.
    Invoice.status == literal(InvoiceStatus.OPEN, Invoice.status.type, literal_execute=True),
    ~Invoice.has_pending_payment,
    Invoice.paid_cents + Invoice.refunded_cents < Rental.due_on_approval_cents,
)


async def get_terms(session: AsyncSession, space_id: UUID) -> RentalTerms:
    """Return the terms of a space, listed or not, with its space, branch and extras loaded."""
    result = await session.scalars(_SELECT_SPACE_TERMS, {"space_id": space_id})
    terms = result.unique().one_or_none()
    if terms is None:
        raise NotFoundError
    return terms


async def get_listed_terms(session: AsyncSession, space_id: UUID) -> RentalTerms:
    """Like get_terms, for a space that members can request."""
    terms = await get_terms(session, space_id)
    if not terms.is_listed:
        raise NotFoundError
    return terms
