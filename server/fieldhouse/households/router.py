from fastapi import APIRouter, Depends
from sqlalchemy import select

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import (
    EditablePersonId,
    HouseholdHeadPrincipal,
    ManagedPersonId,
)
from fieldhouse.auth.household_invitations import INVITATION_THROTTLE, invite_household_adult
from fieldhouse.auth.models import User
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.health.caregivers import get_caregivers
from fieldhouse.health.schemas import CaregiversResponse
from fieldhouse.households import members
from fieldhouse.households.members import PersonDetails
from fieldhouse.households.models import Person
from fieldhouse.households.photos import PHOTO_SIDE_PIXELS, set_photo
from fieldhouse.households.responses import (
    build_household_response,
    build_person_detail_response,
    load_person_response,
)
from fieldhouse.households.schemas import (
    EmailInput,
    HouseholdResponse,
    PermissionsInput,
    PersonDetailResponse,
    PersonInput,
    PersonUpdate,
    PhotoInput,
)
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.notifications.account_changes import notify_if_access_changes
from fieldhouse.uploads.attachments import get_own_uploads
from fieldhouse.uploads.images import create_thumbnail
from fieldhouse.uploads.storage import get_upload_path

router = APIRouter(tags=["family"])


@router.get("/household")
async def get_household(principal: CurrentPrincipal, session: DatabaseSession) -> HouseholdResponse:
    return await build_household_response(session, principal)


@router.post(
    "/persons",
    status_code=201,
    tags=["me", "catalog"],
    dependencies=[Depends(publish_own_sheet_changes)],
)
@register_result_loader(load_person_response)
async def create_person(
    body: PersonInput,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> PersonDetailResponse:
    if await write.claim_key(session):
        person = await members.get_or_add_person(
            session, household_id=principal.household_id, details=PersonDetails(**dict(body))
        )
        write.record_result(person.id)
        # `principal` was loaded before the person existed.
        return await build_person_detail_response(session, principal, person.id)
    return await load_person_response(session, principal, *write.result_ids)


@router.get("/persons/{person_id}")
async def get_person(
    person_id: ManagedPersonId, principal: CurrentPrincipal, session: DatabaseSession
) -> PersonDetailResponse:
    return await build_person_detail_response(session, principal, person_id)


@router.get("/persons/{person_id}/caregivers")
async def get_person_caregivers(
    person_id: ManagedPersonId, session: DatabaseSession
) -> CaregiversResponse:
    """The part of a person's details that the wizard's health step shows."""
    caregivers = await get_caregivers(session, [person_id])
    return CaregiversResponse.model_validate(caregivers[person_id])


@router.put(
    "/persons/{person_id}",
    tags=["me", "catalog", "registrations"],
    dependencies=[Depends(publish_own_sheet_changes)],
)
@register_result_loader(load_person_response)
async def update_person(
    person_id: EditablePersonId,
    body: PersonUpdate,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> PersonDetailResponse:
    if await write.claim_key(session):
        person = await session.get_one(Person, person_id)
        await members.update_person(
            session,
            person=person,
            details=PersonDetails(**body.model_dump(exclude={"version"})),
            expected_version=body.version,
        )
        write.record_result(person_id)
    return await build_person_detail_response(session, principal, person_id)


@router.put("/persons/{person_id}/permissions", status_code=204)
@register_result_loader(load_empty_result)
async def update_person_permissions(
    person_id: EditablePersonId,
    body: PermissionsInput,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    person = await session.get_one(Person, person_id)
    await lock_for_edit(session, person, body.version)
    user = await session.scalar(select(User).where(User.person_id == person_id))
    if user is None or user.id == principal.user_id:
        raise ConflictError(
            "permissions_not_applicable",
            _("This can only be set for another adult who has their own sign-in."),
        )
    await lock_for_edit(session, user)
    person.increment_version()
    async with notify_if_access_changes(session, user):
        user.can_book_for_dependents = body.can_book_for_dependents


@router.put("/persons/{person_id}/photo", status_code=204, tags=["account"])
@register_result_loader(load_empty_result)
async def update_person_photo(
    person_id: EditablePersonId,
    body: PhotoInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> None:
    [upload] = await get_own_uploads(
        session, upload_ids=[body.file_url], uploader_id=principal.user_id, images_only=True
    )
    # The commit returns the connection to the pool while the image waits to be processed.
    await session.commit()
    path = get_upload_path(settings, upload)
    content = await create_thumbnail(path, PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS)
    if not await write.claim_key(session):
        return
    await set_photo(session, person_id=person_id, content=content)


@router.delete("/persons/{person_id}/photo", status_code=204, tags=["account"])
@register_result_loader(load_empty_result)
async def delete_person_photo(
    person_id: EditablePersonId, write: OptionalKeyWrite, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await set_photo(session, person_id=person_id, content=None)


@router.post("/persons/{person_id}/invitation", status_code=204)
@register_result_loader(load_empty_result)
async def invite_adult(
    person_id: ManagedPersonId,
    body: EmailInput,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> None:
    await INVITATION_THROTTLE.consume_attempt(session, str(principal.user_id))
    # The commit makes a rejected address count, which limits probing for members' addresses.
    await session.commit()
    if not await write.claim_key(session):
        return
    await invite_household_adult(
        session, principal, person_id=person_id, email=body.email, public_url=settings.public_url
    )
