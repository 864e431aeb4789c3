from uuid import UUID

from fastapi import APIRouter

from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.attendance.safety_sheets import download_safety_sheets
from fieldhouse.attendance.schemas.safety_sheets import SafetySheetSetResponse
from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


@router.get("/sessions/{id}/safety-sheets")
async def get_safety_sheets(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> SafetySheetSetResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    sheet_set = await download_safety_sheets(
        session, staff_occurrence=staff_occurrence, user_id=principal.user_id
    )
    return SafetySheetSetResponse.model_validate(sheet_set)
