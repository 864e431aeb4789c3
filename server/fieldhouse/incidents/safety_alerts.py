"""What Home asks a guardian to do: add a phone number, or acknowledge an incident's summary."""

from operator import attrgetter

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.attendance.missing_phones import MAY_LACK_PHONE, list_children_without_phone
from fieldhouse.auth.principal import Principal
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.incidents.guardian_summaries import get_dependent_ids
from fieldhouse.incidents.models import GuardianSummary
from fieldhouse.incidents.schemas import SafetyAlerts

_IS_UNACKNOWLEDGED_SUMMARY = and_(
    GuardianSummary.person_id == Person.id,
    GuardianSummary.acknowledged_at.is_(None),
    match_any_id(GuardianSummary.person_id, "dependent_ids"),
)
# For most households it returns no row.
_SELECT_ALERTS = (
    select(Person, GuardianSummary, MAY_LACK_PHONE.label("may_lack_phone"))
    .outerjoin_from(Person, GuardianSummary, _IS_UNACKNOWLEDGED_SUMMARY)
    .options(
        contains_eager(GuardianSummary.person), joinedload(GuardianSummary.acknowledged_by_user)
    )
    .where(match_any_id(Person.id, "person_ids"), MAY_LACK_PHONE | GuardianSummary.id.is_not(None))
    .order_by(GuardianSummary.sent_at, GuardianSummary.id)
)


async def load_safety_alerts(session: AsyncSession, principal: Principal) -> SafetyAlerts:
    result = await session.execute(
        _SELECT_ALERTS,
        {
            "caller_person_id": principal.person_id,
            "person_ids": list(principal.managed_person_ids),
            "dependent_ids": list(get_dependent_ids(principal)),
        },
    )
    rows = result.all()
    candidates = {row.Person for row in rows if row.may_lack_phone}
    children = await list_children_without_phone(session, candidates)
    return SafetyAlerts(
        children_without_phone=sorted(children, key=attrgetter("color_index")),
        unacknowledged_summaries=[row.GuardianSummary for row in rows if row.GuardianSummary],
    )
