"""The caller's own contact details and sessions."""

from fastapi import APIRouter
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.sheet_updates import publish_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.email_changes import (
    delete_email_change,
    find_pending_email,
    start_email_change,
)
from fieldhouse.auth.models import User
from fieldhouse.auth.revocation import revoke_other_sessions
from fieldhouse.auth.schemas import AccountResponse, CurrentDevice, PhoneUpdate
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.phones import normalize_phone
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Person
from fieldhouse.households.photos import get_photo_uris
from fieldhouse.households.schemas import EmailInput
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.notifications.devices import delete_other_device_tokens

router = APIRouter(prefix="/me", tags=["account"])


@router.get("/account")
async def get_account(principal: CurrentPrincipal, session: DatabaseSession) -> AccountResponse:
    user = await session.get_one(User, principal.user_id, options=[joinedload(User.person)])
    photo_uris = await get_photo_uris(session, [user.person_id])
    return AccountResponse(
        version=user.person.version,
        phone=user.person.phone,
        email=user.email,
        pending_email=await find_pending_email(session, user_id=user.id),
        photo_uri=photo_uris.get(user.person_id),
    )


@router.put("/phone", status_code=204, tags=["family"])
@register_result_loader(load_empty_result)
async def update_phone(
    body: PhoneUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    person = await session.get_one(Person, principal.person_id)
    await lock_for_edit(session, person, body.version)
    person.phone = normalize_phone(body.phone, timezone=principal.timezone)
    await publish_sheet_changes(session, principal.household_id)


@router.post("/email-change", status_code=204)
@register_result_loader(load_empty_result)
async def request_email_change(
    body: EmailInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> None:
    """Mail a confirmation link. Only the link's page reveals that an address is in use."""
    if not await write.claim_key(session):
        return
    user = await session.get_one(User, principal.user_id)
    await start_email_change(session, user=user, email=body.email, public_url=settings.public_url)


@router.delete("/email-change", status_code=204)
@register_result_loader(load_empty_result)
async def cancel_email_change(
    write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await delete_email_change(session, user_id=principal.user_id)


@router.post("/sign-out-others", status_code=204, tags=["me"])
@register_result_loader(load_empty_result)
async def sign_out_other_devices(
    body: CurrentDevice,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    """Every access token is revoked, so the caller must refresh its own."""
    if not await write.claim_key(session):
        return
    await revoke_other_sessions(
        session, user_id=principal.user_id, refresh_token=body.refresh_token
    )
    await delete_other_device_tokens(session, user_id=principal.user_id, token=body.device_token)
