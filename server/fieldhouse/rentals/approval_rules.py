"""The rules of a request that can stop holding before its approval."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation, find_eligibility_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import CLOSURE_COVERS_OCCURRENCE, load_holiday_names
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.models import Registration

_SPACE_CLOSED = RuleViolation(
    "space_closed",
    _("The space is closed at that time. Decline the request, or remove the closure first."),
)
_RENTER_INELIGIBLE = RuleViolation(
    "renter_ineligible",
    _(
        "The renter has no active membership that includes rentals. "
        "Decline the request, or update the membership first."
    ),
)


async def find_approval_violation(
    session: AsyncSession, registration: Registration
) -> RuleViolation | None:
    """The registration's participants, offering and branch must be loaded."""
    offering = registration.offering
    closure_id = await session.scalar(
        select(Closure.id)
        .select_from(Offering)
        .join(Offering.occurrences)
        .join(Closure, CLOSURE_COVERS_OCCURRENCE)
        .where(Offering.id == offering.id)
    )
    if closure_id is not None:
        return _SPACE_CLOSED

    day = offering.start_date
    if holiday_names := await load_holiday_names(session, offering.branch_id, day, day):
        message = _(
            "That date is a holiday ({name}). Decline the request, or remove the holiday first.",
            name=holiday_names[day],
        )
        return RuleViolation("space_closed", message)

    [renter] = await list_persons(session, registration.person_ids)
    violation = find_eligibility_violation(offering, renter)
    # A branch that has stopped taking rentals can still answer its open requests.
    if violation is not None and violation.code != "feature_unavailable":
        return _RENTER_INELIGIBLE
    return None
