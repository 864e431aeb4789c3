"""What households, colleagues and the branch are told about marks and pickups."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.history import History
from fieldhouse.attendance.models import AttendanceEvent, AttendanceEventType, Mark
from fieldhouse.attendance.rosters import RosterEntry
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.ages import is_minor
from fieldhouse.notifications.branch_alerts import send_branch_alert
from fieldhouse.notifications.notices import Audience, Notice, format_contact_line
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType

_MARK_LABELS = {
    Mark.PRESENT: _("Present"),
    Mark.LATE: _("Late"),
    Mark.ABSENT: _("Absent"),
    None: _("Not marked"),
}


@dataclass(frozen=True, kw_only=True)
class AttendanceChange:
    occurrence: Occurrence
    entry: RosterEntry
    event: AttendanceEvent
    before: History
    after: History
    has_absence_report: bool

    @property
    def is_stored(self) -> bool:
        """False for a skipped bulk mark and for the undo of a pickup that is already undone."""
        return self.event in self.after.events

    @property
    def timezone(self) -> str:
        return self.occurrence.offering.branch.timezone


def get_day_target(entry: RosterEntry) -> str:
    return f"registrations/{entry.registration_id}/days/{entry.person.id}/{entry.occurrence_id}"


def get_household_audience(entry: RosterEntry) -> Audience:
    return Audience(household_id=entry.person.household_id, person_ids=[entry.person.id])


async def notify_attendance_changes(
    session: AsyncSession, changes: Sequence[AttendanceChange]
) -> None:
    builders = (
        _build_pickup_notice,
        _build_undo_notice,
        _build_absence_notice,
        _build_replacement_notice,
    )
    await send_notices(
        session, [notice for change in changes for build in builders if (notice := build(change))]
    )
    for change in changes:
        if change.event.is_flagged:
            branch_id = change.occurrence.offering.branch_id
            await send_branch_alert(session, branch_id, _build_branch_alert(change))


def _build_pickup_notice(change: AttendanceChange) -> Notice | None:
    event, offering = change.event, change.occurrence.offering
    if event.type is not AttendanceEventType.PICKUP:
        return None
    child = change.entry.person.first_name
    if event.is_flagged:
        return _build_household_notice(
            change,
            NotificationType.PICKUP_FLAGGED,
            title=_("Urgent: {child} left with someone not on the pickup list", child=child),
            body=_describe_flagged_pickup(change),
            postscript=_(
                "Please call {branch} now at {phone}.",
                branch=offering.branch.name,
                phone=offering.branch.phone,
            ),
        )
    time = format_date_time(event.occurred_at, change.timezone)
    return _build_household_notice(
        change,
        NotificationType.CHILD_PICKED_UP,
        title=_("{adult} picked up {child}", adult=event.adult_name, child=child),
        body=_("Signed out of {title} ({time}).", title=offering.title, time=time),
    )


def _build_branch_alert(change: AttendanceChange) -> Notice:
    person = change.entry.person
    return Notice(
        type=NotificationType.PICKUP_FLAGGED,
        audience=Audience(user_ids=[change.event.user_id]),
        title=_("Urgent: {child} left with someone not on the pickup list", child=person.full_name),
        body=_describe_flagged_pickup(change),
        target=f"attendance/{change.occurrence.id}",
        named_person_ids=[person.id],
    )


def _describe_flagged_pickup(change: AttendanceChange) -> LazyText:
    return _(
        "{adult} picked up {child} from {title} ({time}). Recorded by {user}.",
        adult=change.event.adult_name,
        child=change.entry.person.first_name,
        title=change.occurrence.offering.title,
        time=format_date_time(change.event.occurred_at, change.timezone),
        user=change.event.user.person.first_name,
    )


def _build_undo_notice(change: AttendanceChange) -> Notice | None:
    if not (change.event.type is AttendanceEventType.PICKUP_UNDO and change.is_stored):
        return None
    offering = change.occurrence.offering
    return _build_household_notice(
        change,
        NotificationType.ATTENDANCE_CORRECTED,
        title=_("Correction to {child}'s pickup", child=change.entry.person.first_name),
        body=_(
            "The pickup from {title} by {adult} was recorded by mistake.",
            title=offering.title,
            adult=change.event.adult_name,
        ),
        postscript=format_contact_line(offering.branch),
    )


def _build_absence_notice(change: AttendanceChange) -> Notice | None:
    """Announce a minor's unreported absence, and its correction."""
    person, offering = change.entry.person, change.occurrence.offering
    was_absent, is_absent = change.before.mark is Mark.ABSENT, change.after.mark is Mark.ABSENT
    is_child = is_minor(person.date_of_birth, get_current_date(change.timezone))
    if was_absent == is_absent or change.has_absence_report or not is_child:
        return None
    time = format_date_time(change.occurrence.starts_at, change.timezone)
    if is_absent:
        return _build_household_notice(
            change,
            NotificationType.CHILD_ABSENT,
            title=_("{child} was marked absent", child=person.first_name),
            body=_(
                "We expected {child} at {title} ({time}), and no absence was reported.",
                child=person.first_name,
                title=offering.title,
                time=time,
            ),
            postscript=format_contact_line(offering.branch),
        )
    return _build_household_notice(
        change,
        NotificationType.ATTENDANCE_CORRECTED,
        title=_("{child} is no longer marked absent", child=person.first_name),
        body=_(
            "{title} ({time}) now shows: {mark}.",
            title=offering.title,
            time=time,
            mark=_MARK_LABELS[change.after.mark],
        ),
    )


def _build_replacement_notice(change: AttendanceChange) -> Notice | None:
    """Tell the user whose mark lost to a colleague's, whichever of the two arrived first."""
    has_changed_mark = change.after.mark is not change.before.mark
    replaced = change.before.effective_event if has_changed_mark else change.event
    current = change.event if has_changed_mark else change.after.effective_event
    if replaced is None or current is None or replaced.user_id == current.user_id:
        return None
    if replaced.mark in (None, change.after.mark):
        return None
    person = change.entry.person
    return Notice(
        type=NotificationType.MARK_REPLACED,
        audience=Audience(user_ids=[replaced.user_id]),
        title=_("Check attendance for {title}", title=change.occurrence.offering.title),
        body=_(
            "{name}: {user}'s entry ({mark}) replaces yours ({replaced_mark}).",
            name=person.full_name,
            user=current.user.person.first_name,
            mark=_MARK_LABELS[change.after.mark],
            replaced_mark=_MARK_LABELS[replaced.mark],
        ),
        target=f"attendance/{change.occurrence.id}",
        named_person_ids=[person.id],
    )


def _build_household_notice(
    change: AttendanceChange,
    type: NotificationType,
    *,
    title: LazyText,
    body: LazyText,
    postscript: LazyText | str = "",
) -> Notice:
    return Notice(
        type=type,
        audience=get_household_audience(change.entry),
        title=title,
        body=body,
        postscript=postscript,
        target=get_day_target(change.entry),
    )
