"""One notification of a closure for each person, which lists all of their affected sessions."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.notifications import list_assignments
from fieldhouse.closures.models import Closure
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.formatting import format_date_time, format_day
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice, format_contact_line
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.timetable.closing.impact import ClosureImpact, Outcome
from fieldhouse.timetable.staffing import list_assignable_users

MAX_LISTED_OCCURRENCE_COUNT = 3

_Message = tuple[Audience, LazyText | str]


async def notify_closure(session: AsyncSession, closure: Closure, impact: ClosureImpact) -> None:
    """Notify and mail affected members and staff. A branch's other members are only notified.

    Call it before cancelling the occurrences, which ends their assignments.
    """
    contact_line = format_contact_line(closure.branch)
    build_notice = partial(
        Notice,
        title=_format_title(closure),
        postscript=LazyText(lambda: f"{closure.reason}\n{contact_line}".strip()),
        target=f"closures/{closure.id}",
    )
    messages = _list_member_messages(impact) + await _list_staff_messages(session, closure, impact)
    report = await send_notices(
        session,
        [
            build_notice(type=NotificationType.CANCELLED_BY_BRANCH, audience=audience, body=body)
            for audience, body in messages
        ],
    )
    if closure.space_id is None:
        member_ids = await session.scalars(
            select(User.id).where(
                User.home_branch_id == closure.branch_id,
                User.is_active,
                User.password_hash.is_not(None),
            )
        )
        notified_ids = {recipient.user_id for recipient in report.recipients.values()}
        audience = Audience(user_ids=set(member_ids) - notified_ids)
        notice = build_notice(type=NotificationType.BRANCH_CLOSED, audience=audience, body="")
        await send_notices(session, [notice])


def _format_title(closure: Closure) -> LazyText:
    name, timezone = (closure.space or closure.branch).name, closure.branch.timezone
    local_start = closure.starts_at.astimezone(ZoneInfo(timezone))
    local_end = closure.ends_at.astimezone(ZoneInfo(timezone))
    start, end = format_date_time(local_start, timezone), format_date_time(local_end, timezone)
    if local_start.time() == local_end.time() == time.min:
        last_date = local_end.date() - timedelta(days=1)
        start, end = format_day(local_start.date()), format_day(last_date)
        if last_date == local_start.date():
            return _("{name} is closed on {day}", name=name, day=start)
    return _("{name} is closed from {start} to {end}", name=name, start=start, end=end)


def _list_member_messages(impact: ClosureImpact) -> list[_Message]:
    registrations_by_offering_id = defaultdict(list)
    for registration in impact.submitted_registrations:
        registrations_by_offering_id[registration.offering_id].append(registration)
    occurrences_by_booking = defaultdict(list)
    for occurrence in impact.outcomes:
        for item in registrations_by_offering_id[occurrence.offering_id]:
            booking = (item.household_id, frozenset(item.person_ids), occurrence.offering.title)
            occurrences_by_booking[booking].append(occurrence)

    messages: list[_Message] = []
    for (household_id, person_ids, title), occurrences in occurrences_by_booking.items():
        audience = Audience(household_id=household_id, person_ids=person_ids)
        subject = _("{title} for {names}", title=title, names=PERSON_NAMES)
        messages += [(audience, body) for body in _describe_outcomes(subject, occurrences, impact)]
    return messages


async def _list_staff_messages(
    session: AsyncSession, closure: Closure, impact: ClosureImpact
) -> list[_Message]:
    occurrences_by_id = {occurrence.id: occurrence for occurrence in impact.outcomes}
    occurrences_by_assignment = defaultdict(list)
    for item in await list_assignments(session, Occurrence.id.in_(occurrences_by_id)):
        occurrence = occurrences_by_id[item.occurrence_id]
        occurrences_by_assignment[item.user_id, item.title].append(occurrence)

    messages: list[_Message] = []
    for (user_id, title), occurrences in occurrences_by_assignment.items():
        audience, subject = Audience(user_ids=[user_id]), _("Your session {title}", title=title)
        messages += [(audience, body) for body in _describe_outcomes(subject, occurrences, impact)]
    if closure.space_id is None:
        users = await list_assignable_users(session, closure.branch_id)
        messages.append((Audience(user_ids=[user.id for user in users]), ""))
    return messages


def _describe_outcomes(
    subject: LazyText, occurrences: Sequence[Occurrence], impact: ClosureImpact
) -> list[LazyText]:
    """Return a sentence for each occurrence, or one for more than MAX_LISTED_OCCURRENCE_COUNT."""
    occurrences = sorted(occurrences, key=lambda item: item.starts_at)
    cancelled = [item for item in occurrences if impact.outcomes[item] is not Outcome.INTERRUPTED]
    if len(cancelled) <= MAX_LISTED_OCCURRENCE_COUNT:
        return [_describe_outcome(subject, item, impact.outcomes[item]) for item in occurrences]
    timezone = cancelled[0].offering.branch.timezone
    summary = _(
        "{subject}: {count} sessions from {start} to {end} are cancelled.",
        subject=subject,
        count=len(cancelled),
        start=format_day(get_local_date(cancelled[0].starts_at, timezone)),
        end=format_day(get_local_date(cancelled[-1].starts_at, timezone)),
    )
    # An interrupted occurrence has started, so it precedes the cancelled ones.
    return [*_describe_outcomes(subject, occurrences[: -len(cancelled)], impact), summary]


def _describe_outcome(subject: LazyText, occurrence: Occurrence, outcome: Outcome) -> LazyText:
    start_time = format_date_time(occurrence.starts_at, occurrence.offering.branch.timezone)
    if outcome is Outcome.INTERRUPTED:
        return _("{subject} ({time}) ends when we close.", subject=subject, time=start_time)
    return _("{subject} ({time}) is cancelled.", subject=subject, time=start_time)
