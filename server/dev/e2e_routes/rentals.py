from fastapi import APIRouter

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, Options, SpaceRecord
from dev.factories import rentals
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.rentals.models import Extra

router = APIRouter()


class RentalTermsOptions(Options):
    space: SpaceRecord
    # ISO weekdays: Monday is 1.
    weekdays: list[int] | None = None
    hourly_cents: int | None = None
    section_hourly_cents: int | None = None
    is_approved_instantly: bool | None = None


@router.post("/rental-terms", status_code=204)
async def create_rental_terms(options: RentalTermsOptions, session: DatabaseSession) -> None:
    space = await load_record(session, Space, options.space)
    await rentals.create_rental_terms(session, space, **options.get_overrides(exclude={"space"}))


class ExtraOptions(Options):
    space: SpaceRecord
    name: str | None = None
    price_cents: int | None = None


@router.post("/extras", response_model=BaseRecord)
async def create_extra(options: ExtraOptions, session: DatabaseSession) -> Extra:
    space = await load_record(session, Space, options.space)
    return await rentals.create_extra(session, space, **options.get_overrides(exclude={"space"}))
