from collections.abc import Callable

from starlette.responses import Response

from fieldhouse.admin.core.exports import ExportFormat, create_export_response
from fieldhouse.admin.core.rendering import format_label, format_local_datetime
from fieldhouse.admin.registrations.roster_loading import Attendance, Roster, RosterRow
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.formatting import format_time

Columns = dict[str, Callable[[RosterRow], object]]

_COMMON_COLUMNS: Columns = {
    "Last name": lambda row: row.person.last_name,
    "First name": lambda row: row.person.first_name,
    "Member number": lambda row: row.person.member_number,
    "Age": lambda row: row.age,
    "Status": lambda row: (
        "Withdrawn" if row.has_withdrawn else format_label(row.registration.status)
    ),
    "Waitlist position": lambda row: row.waitlist_position,
    "Contact": lambda row: row.contact.full_name,
    "Phone": lambda row: row.contact.phone,
    "Email": lambda row: row.contact.email,
    "Payment due": lambda row: "Yes" if row.is_payment_due else "No",
}
_COLUMNS_BY_KIND: dict[OfferingKind, Columns] = {
    OfferingKind.PROGRAM: {
        "Forms missing": lambda row: "No" if row.has_signed_forms else "Yes",
        "Extras": lambda row: ", ".join(row.extra_names),
    },
    OfferingKind.EVENT: {
        "Tickets": lambda row: row.quantity,
        "Checked in": lambda row: row.scanned_ticket_count,
    },
}


async def create_roster_export(
    offering: Offering, roster: Roster, export_format: ExportFormat
) -> Response:
    """Return one row for each person, with columns for each occurrence's mark and pickup."""
    timezone = offering.branch.timezone
    columns = _COMMON_COLUMNS | _COLUMNS_BY_KIND.get(offering.kind, {})
    occurrences = roster.attendance_occurrences
    pickup_ids = {
        id for row in roster.rows for id, record in row.attendance.items() if record.picked_up_at
    }
    pickup_occurrences = [item for item in occurrences if item.id in pickup_ids]
    header = [
        *columns,
        *(format_local_datetime(item.starts_at, timezone) for item in occurrences),
        *(
            f"Pickup: {format_local_datetime(item.starts_at, timezone)}"
            for item in pickup_occurrences
        ),
    ]
    rows = (
        [
            *(get_value(row) for get_value in columns.values()),
            *(_format_mark(row, item) for item in occurrences),
            *(_format_pickup(row.attendance.get(item.id), timezone) for item in pickup_occurrences),
        ]
        for row in roster.rows
    )
    name = f"{offering.title} roster {offering.start_date}"
    return await create_export_response(name, header, rows, export_format)


def _format_mark(row: RosterRow, occurrence: Occurrence) -> str:
    if not row.was_enrolled_for(occurrence):
        return "Not enrolled"
    attendance = row.attendance.get(occurrence.id)
    return attendance.label if attendance else ""


def _format_pickup(record: Attendance | None, timezone: str) -> str:
    if record is None or record.picked_up_at is None:
        return ""
    warning = " (not on the pickup list)" if record.is_pickup_flagged else ""
    return f"{record.pickup_adult_name}, {format_time(record.picked_up_at, timezone)}{warning}"
