from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.households.photos import get_photo_uris
from fieldhouse.households.queries import list_persons
from fieldhouse.visits.alerts import load_alerts
from fieldhouse.visits.check_in import CheckIn
from fieldhouse.visits.models import Visit
from fieldhouse.visits.schemas import CheckInResponse


async def build_check_in_response(
    session: AsyncSession, check_in: CheckIn, branch: Branch
) -> CheckInResponse:
    person = check_in.person
    alerts = await load_alerts(session, person=person, timezone=branch.timezone)
    photo_uris = await get_photo_uris(session, [person.id])
    return CheckInResponse(
        holder_name=person.full_name,
        photo_uri=photo_uris.get(person.id),
        membership_type=person.household.membership_type.name,
        timezone=branch.timezone,
        visited_at=check_in.visit.visited_at if check_in.visit else None,
        denial=check_in.denial,
        has_overdue_balance=alerts.overdue_cents > 0,
        unsigned_form_titles=alerts.unsigned_form_titles,
    )


async def find_check_in_response(session: AsyncSession, visit_id: UUID) -> CheckInResponse | None:
    """Return None for an unknown, undone or anonymized visit."""
    visit = await session.get(Visit, visit_id)
    if visit is None or visit.undone_at or visit.person_id is None:
        return None
    [person] = await list_persons(session, [visit.person_id])
    branch = await session.get_one(Branch, visit.branch_id)
    return await build_check_in_response(session, CheckIn(person, visit), branch)
