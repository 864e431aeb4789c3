from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.households.models import Person
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.views import RegistrationView
from fieldhouse.rentals.models import RentalTerms
from fieldhouse.rentals.notifications import describe_decline_reason
from fieldhouse.rentals.requesting import find_rental_eligibility_violation
from fieldhouse.rentals.schemas import RentalDetails, SpaceDetail
from fieldhouse.rentals.slots import get_last_rental_date
from fieldhouse.rentals.views import RentalView


async def build_space_detail(
    session: AsyncSession, terms: RentalTerms, renter: Person
) -> SpaceDetail:
    violation = await find_rental_eligibility_violation(session, terms, renter)
    space = terms.space
    return SpaceDetail(
        id=space.id,
        branch_id=space.branch_id,
        branch=space.branch,
        type=space.type,
        category=terms.category,
        name=space.name,
        description=terms.description,
        hourly_cents=terms.hourly_cents,
        max_headcount=terms.max_headcount,
        extras=terms.extras,
        last_rental_date=get_last_rental_date(space.branch.timezone),
        is_approved_instantly=terms.is_approved_instantly,
        section_count=space.section_count,
        section_unit=space.section_unit,
        section_hourly_cents=terms.section_hourly_cents if space.section_count > 1 else None,
        request_disabled_reason=str(violation.message) if violation else None,
        request_disabled_code=violation.code if violation else None,
    )


def build_rental_details(registration: RegistrationView, rental: RentalView) -> RentalDetails:
    is_declined = registration.state is RegistrationState.DECLINED
    return RentalDetails(
        purpose=rental.purpose,
        headcount=rental.headcount,
        hour_count=rental.hour_count,
        hourly_cents=rental.hourly_cents,
        space_cents=rental.hour_count * rental.hourly_cents,
        extras=rental.extras,
        price_cents=registration.offering.price_cents,
        payment_option=rental.payment_option,
        due_on_approval_cents=rental.due_on_approval_cents,
        decline_reason=str(describe_decline_reason(rental)) if is_declined else None,
    )
