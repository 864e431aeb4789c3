from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fieldhouse.attendance import dose_logging
from fieldhouse.attendance.dose_logging import DoseEntry
from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.attendance.safety_sheets import download_safety_sheets
from fieldhouse.attendance.schemas.safety_sheets import (
    DoseInput,
    DoseResponse,
    SafetySheetResponse,
    SafetySheetSetResponse,
    SheetImmunization,
)
from fieldhouse.attendance.sheet_contents import SafetySheet
from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.uploads.schemas import FILE_RESPONSES
from fieldhouse.uploads.storage import serve_upload

router = APIRouter()


def _build_sheet_response(sheet: SafetySheet, occurrence_id: UUID) -> SafetySheetResponse:
    health, caregivers = sheet.health, sheet.caregivers
    files_url = f"/sessions/{occurrence_id}/safety-sheets/files"
    return SafetySheetResponse(
        person_id=sheet.person.id,
        age=sheet.age,
        photo_uri=sheet.photo_uri,
        has_health_alert=bool(health.allergies or health.medications or health.conditions),
        has_pickup_alert=bool(caregivers.restrictions),
        is_phone_missing=caregivers.is_phone_missing,
        allergies=health.allergies,
        medications=health.medications,
        conditions=health.conditions,
        guardians=caregivers.guardians,
        other_contacts=caregivers.other_contacts,
        emergency_contacts=[link for link in caregivers.contacts if link.is_emergency],
        pickup_adults=caregivers.pickup_adults,
        pickup_restrictions=caregivers.restrictions,
        form_answers=sheet.form_answers,
        immunizations=[
            SheetImmunization(
                id=item.id,
                vaccine=item.vaccine,
                date=item.date,
                file_url=f"{files_url}/{item.upload_id}" if item.upload_id else None,
                file_media_type=item.file_media_type,
            )
            for item in sheet.immunizations
        ],
        doses=sheet.doses,
    )


@router.get("/sessions/{id}/safety-sheets")
async def get_safety_sheets(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> SafetySheetSetResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    sheet_set = await download_safety_sheets(session, principal, staff_occurrence)
    return SafetySheetSetResponse(
        sheets=[_build_sheet_response(sheet, id) for sheet in sheet_set.sheets],
        expires_at=sheet_set.expires_at,
    )


@router.get(
    "/sessions/{id}/safety-sheets/files/{upload_id}",
    response_class=FileResponse,
    responses=FILE_RESPONSES,
)
async def download_safety_sheet_file(
    id: UUID,
    upload_id: UUID,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> FileResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    sheet_set = await download_safety_sheets(session, principal, staff_occurrence)
    return serve_upload(settings, sheet_set.get_immunization_file(upload_id))


@router.put("/sessions/{id}/doses/{dose_id}")
async def log_dose(
    id: UUID,
    dose_id: UUID,
    body: DoseInput,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> DoseResponse:
    """Log a dose under an id that the device generates. A repeated request changes nothing."""
    entry = DoseEntry(id=dose_id, **dict(body))
    dose = await dose_logging.log_dose(session, principal, occurrence_id=id, entry=entry)
    return DoseResponse.model_validate(dose)
