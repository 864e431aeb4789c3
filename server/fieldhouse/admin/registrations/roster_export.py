from collections.abc import Callable

from starlette.responses import Response

from fieldhouse.admin.core.exports import ExportFormat, create_export_response
from fieldhouse.admin.core.rendering import format_label, format_local_datetime
from fieldhouse.admin.registrations.roster_loading import Roster, RosterRow
from fieldhouse.catalog.models import Offering, OfferingKind

Columns = dict[str, Callable[[RosterRow], object]]

_COMMON_COLUMNS: Columns = {
    "Last name": lambda row: row.person.last_name,
    "First name": lambda row: row.person.first_name,
    "Member number": lambda row: row.person.member_number,
    "Age": lambda row: row.age,
    "Status": lambda row: format_label(row.registration.status),
    "Waitlist position": lambda row: row.waitlist_position,
    "Contact": lambda row: row.contact.full_name,
    "Phone": lambda row: row.contact.phone,
    "Email": lambda row: row.contact.email,
    "Payment due": lambda row: "Yes" if row.is_payment_due else "No",
}
_COLUMNS_BY_KIND: dict[OfferingKind, Columns] = {
    OfferingKind.PROGRAM: {"Forms missing": lambda row: "No" if row.has_signed_forms else "Yes"},
    OfferingKind.EVENT: {
        "Tickets": lambda row: row.quantity,
        "Checked in": lambda row: row.scanned_ticket_count,
    },
}


async def create_roster_export(
    offering: Offering, roster: Roster, export_format: ExportFormat
) -> Response:
    """Return one row for each person, with one column for each occurrence's mark."""
    timezone = offering.branch.timezone
    columns = _COMMON_COLUMNS | _COLUMNS_BY_KIND.get(offering.kind, {})
    occurrences = roster.attendance_occurrences
    header = [*columns, *(format_local_datetime(item.starts_at, timezone) for item in occurrences)]
    rows = (
        [
            *(get_value(row) for get_value in columns.values()),
            *(str(row.attendance.get(item.id, "")) for item in occurrences),
        ]
        for row in roster.rows
    )
    name = f"{offering.title} roster {offering.start_date}"
    return await create_export_response(name, header, rows, export_format)
