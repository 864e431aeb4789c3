"""Tells the admin who was notified of a change, and who must be called."""

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.flash_messages import FlashLink, Tone, add_flash_message
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.models import AuditEntry
from fieldhouse.notifications.reports import get_session_report

# Flash messages are stored in the 4 KB session cookie. The call list is not truncated.
MAX_CONTACTS_LENGTH = 240


async def report_delivery(context: AdminContext, audit_entry: AuditEntry, message: str) -> None:
    """Flash `message` with the result of the request's notices, and store the call list."""
    report = get_session_report(context.session)
    if report.reached_count:
        message += f" We told {_format_person_count(report.reached_count)} in the app or by email."
    if message:
        add_flash_message(context.request, message.strip(), Tone.SUCCESS)
    if not (unreached := report.unreached):
        return

    audit_entry.unreached_person_ids = [recipient.person.id for recipient in unreached]
    await context.session.commit()
    warning = f"We couldn't reach {_format_person_count(len(unreached))} with no login or email"
    contacts = "; ".join(sorted(f"{item.person}, {item.phone or 'no phone'}" for item in unreached))
    add_flash_message(
        context.request,
        f"{warning}: {contacts}." if len(contacts) <= MAX_CONTACTS_LENGTH else f"{warning}.",
        Tone.WARNING,
        FlashLink("Open the call list", build_record_url("call-lists", audit_entry.id)),
    )


def _format_person_count(count: int) -> str:
    return "1 person" if count == 1 else f"{count:,} people"
