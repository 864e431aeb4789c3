from collections.abc import Awaitable, Callable, Mapping
from hashlib import blake2b

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.availability.responses import load_branch_hours
from fieldhouse.availability.schemas import BranchHours
from fieldhouse.billing.responses import load_balance_response
from fieldhouse.branches.responses import load_home_updates
from fieldhouse.closures.responses import load_upcoming_closures
from fieldhouse.core.pagination import PageQuery
from fieldhouse.incidents.safety_alerts import load_safety_alerts
from fieldhouse.notifications.read_state import count_unread
from fieldhouse.registrations.details import fetch_registration_page
from fieldhouse.registrations.queries import Period
from fieldhouse.registrations.responses import build_registration_responses
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.search.usual_classes import load_usual_classes
from fieldhouse.staff_home.responses import load_staff_counts
from fieldhouse.sync.schemas import SyncPart, SyncQuery, SyncResponse

REGISTRATION_PAGE_SIZE = 200
DIGEST_BYTE_COUNT = 12

# Returns response models, never None. Unchanged data must serialize to the same JSON, so a part
# holds neither the current time nor a list without a defined order.
PartLoader = Callable[[AsyncSession, Principal], Awaitable[object]]


async def _load_upcoming_registrations(
    session: AsyncSession, principal: Principal
) -> list[RegistrationResponse]:
    registrations = []
    query = PageQuery(limit=REGISTRATION_PAGE_SIZE)
    while True:
        page = await fetch_registration_page(
            session, principal, period=Period.UPCOMING, query=query
        )
        registrations += await build_registration_responses(session, principal, page.entities)
        if page.next_cursor is None:
            return registrations
        query.cursor = page.next_cursor


async def _load_unread_count(session: AsyncSession, principal: Principal) -> int:
    return await count_unread(session, user_id=principal.user_id)


async def _load_opening_hours(session: AsyncSession, principal: Principal) -> BranchHours:
    return await load_branch_hours(session, principal.home_branch_id)


# The router adds SyncPart.ME, whose loader needs the settings.
PART_LOADERS: Mapping[SyncPart, PartLoader] = {
    SyncPart.UPCOMING_REGISTRATIONS: _load_upcoming_registrations,
    SyncPart.BALANCE: load_balance_response,
    SyncPart.UNREAD_COUNT: _load_unread_count,
    SyncPart.USUAL_CLASSES: load_usual_classes,
    SyncPart.CLOSURES: load_upcoming_closures,
    SyncPart.OPENING_HOURS: _load_opening_hours,
    SyncPart.SAFETY_ALERTS: load_safety_alerts,
    SyncPart.STAFF_COUNTS: load_staff_counts,
}
# One call of load_home_updates returns both, in this order.
_UPDATE_PARTS = (SyncPart.LATEST_UPDATES, SyncPart.URGENT_UPDATES)


async def load_sync_response(
    session: AsyncSession,
    principal: Principal,
    query: SyncQuery,
    loaders: Mapping[SyncPart, PartLoader],
) -> SyncResponse:
    parts = dict.fromkeys(query.part or SyncPart)
    updates: dict[SyncPart, object] = {}
    if any(part in parts for part in _UPDATE_PARTS):
        updates = dict(zip(_UPDATE_PARTS, await load_home_updates(session, principal), strict=True))
    values, digests = {}, {}
    for part in parts:
        value = updates[part] if part in updates else await loaders[part](session, principal)
        digest = blake2b(to_json([part, value]), digest_size=DIGEST_BYTE_COUNT).hexdigest()
        if digest not in query.digest:
            values[part.value] = value
            digests[part.value] = digest
    return SyncResponse.model_validate({"digests": digests, **values})
