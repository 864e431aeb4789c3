from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId, ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health import contacts
from fieldhouse.health.contact_identities import resolve_identity
from fieldhouse.health.contacts import ContactDetails, Rights
from fieldhouse.health.schemas import ContactInput, ContactRemoval, ContactSummary, ContactUpdate
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(tags=["family"], dependencies=[Depends(publish_own_sheet_changes)])


async def _parse_details(
    session: AsyncSession, principal: Principal, person_id: UUID, body: ContactInput
) -> ContactDetails:
    return ContactDetails(
        identity=await resolve_identity(
            session,
            principal,
            person_id=person_id,
            adult_person_id=body.adult_person_id,
            name=body.name,
            phone=body.phone,
        ),
        relationship=body.relationship,
        rights=Rights(is_emergency=body.is_emergency, is_pickup=body.is_pickup),
    )


def _parse_other_rights(principal: Principal, body: ContactInput) -> dict[UUID, Rights]:
    other_rights = {
        item.person_id: Rights(is_emergency=item.is_emergency, is_pickup=item.is_pickup)
        for item in body.other_rights
    }
    ensure_persons_are_managed(principal, [*other_rights, *(body.other_person_ids or ())])
    return other_rights


async def _load_contact_summary(
    session: AsyncSession, principal: Principal, contact_id: UUID
) -> ContactSummary:
    return ContactSummary.model_validate(await contacts.get_contact(session, principal, contact_id))


@router.post("/persons/{person_id}/contacts", status_code=201)
@register_result_loader(_load_contact_summary)
async def create_contact(
    person_id: ManagedPersonId,
    body: ContactInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ContactSummary:
    other_rights = _parse_other_rights(principal, body)
    if await write.claim_key(session):
        details = await _parse_details(session, principal, person_id, body)
        contact = await contacts.add_contact(
            session,
            principal,
            person_id=person_id,
            details=details,
            other_rights=dict.fromkeys(body.other_person_ids or (), details.rights) | other_rights,
        )
        write.record_result(contact.id)
    return await _load_contact_summary(session, principal, *write.result_ids)


@router.put("/contacts/{contact_id}", status_code=204)
@register_result_loader(load_empty_result)
async def update_contact(
    contact_id: UUID,
    body: ContactUpdate,
    principal: CurrentPrincipal,
    write: OptionalKeyWrite,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    other_rights = _parse_other_rights(principal, body)
    link = await contacts.get_contact(session, principal, contact_id)
    await contacts.update_contact(
        session,
        principal,
        link_id=contact_id,
        details=await _parse_details(session, principal, link.person_id, body),
        shared_person_ids=body.other_person_ids,
        other_rights=other_rights,
        expected_version=body.version,
    )


@router.delete("/contacts/{contact_id}", status_code=204)
@register_result_loader(load_empty_result)
async def delete_contact(
    contact_id: UUID,
    scope: Annotated[ContactRemoval, Query()],
    principal: CurrentPrincipal,
    write: OptionalKeyWrite,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    ensure_persons_are_managed(principal, scope.other_person_ids)
    await contacts.delete_contact(
        session,
        principal,
        link_id=contact_id,
        other_person_ids=scope.other_person_ids,
        expected_version=scope.version,
    )
