"""Access to a roster's safety sheets, for the people who are assigned to its occurrence."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.attendance.occurrences import StaffOccurrence
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.attendance.sheet_contents import SafetySheet, load_safety_sheets
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.health.restrictions import is_named_by
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration
from fieldhouse.uploads.models import Upload

DOSE_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class SafetySheetSet:
    sheets: list[SafetySheet]
    expires_at: datetime

    def get_immunization_file(self, upload_id: UUID) -> Upload:
        for sheet in self.sheets:
            for immunization in sheet.immunizations:
                if immunization.upload and immunization.upload.id == upload_id:
                    return immunization.upload
        raise NotFoundError


async def download_safety_sheets(
    session: AsyncSession, principal: Principal, staff_occurrence: StaffOccurrence
) -> SafetySheetSet:
    """Return the roster's sheets and log the download, or raise ForbiddenError.

    A sheet whose do-not-release list names the caller is left out.
    """
    if not staff_occurrence.can_read_sheets:
        raise ForbiddenError(_("Only people assigned to this session can open its safety sheets."))
    if not staff_occurrence.sheets_open_at <= get_current_time() < staff_occurrence.sheets_close_at:
        raise ForbiddenError(
            _("Safety sheets are available from a day before the session until a day after it.")
        )
    occurrence = staff_occurrence.occurrence
    session.add(
        SafetySheetDownload(
            branch_id=occurrence.offering.branch_id,
            occurrence_id=occurrence.id,
            user_id=principal.user_id,
        )
    )
    viewer = await session.get_one(Person, principal.person_id)
    sheets = [
        sheet
        for sheet in await _load_sheets(session, staff_occurrence)
        if not any(
            is_named_by(entry, name=viewer.full_name, person_id=viewer.id)
            for entry in sheet.caregivers.restrictions
        )
    ]
    return SafetySheetSet(sheets, staff_occurrence.sheets_close_at)


async def _load_sheets(
    session: AsyncSession, staff_occurrence: StaffOccurrence
) -> list[SafetySheet]:
    occurrence = staff_occurrence.occurrence
    entries = await list_roster_entries(session, [occurrence.id])
    form_ids = select(OfferingForm.form_id).filter_by(offering_id=occurrence.offering_id)
    covers_offering = Form.is_annual | (Registration.offering_id == occurrence.offering_id)
    return await load_safety_sheets(
        session,
        [entry.person for entry in entries],
        on_date=get_local_date(occurrence.starts_at, occurrence.offering.branch.timezone),
        signature_condition=Form.id.in_(form_ids) & covers_offering,
        dose_period=DOSE_PERIOD,
    )
