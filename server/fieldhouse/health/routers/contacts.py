from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId, ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.phones import normalize_phone
from fieldhouse.health import contacts
from fieldhouse.health.contacts import ContactDetails
from fieldhouse.health.schemas import ContactInput, ContactRemoval, ContactSummary, ContactUpdate
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader

router = APIRouter(tags=["family"])


def _parse_details(body: ContactInput, timezone: str) -> ContactDetails:
    return ContactDetails(
        name=body.name,
        phone=normalize_phone(body.phone, timezone=timezone),
        relationship=body.relationship,
        is_emergency=body.is_emergency,
        is_pickup=body.is_pickup,
    )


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
    ensure_persons_are_managed(principal, body.other_person_ids)
    if await write.claim_key(session):
        contact = await contacts.add_contact(
            session,
            person_id=person_id,
            details=_parse_details(body, principal.timezone),
            other_person_ids=body.other_person_ids,
        )
        write.record_result(contact.id)
    return await _load_contact_summary(session, principal, *write.result_ids)


@router.put("/contacts/{contact_id}", status_code=204)
async def update_contact(
    contact_id: UUID, body: ContactUpdate, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    ensure_persons_are_managed(principal, body.other_person_ids)
    await contacts.update_contact(
        session,
        contact=await contacts.get_contact(session, principal, contact_id),
        details=_parse_details(body, principal.timezone),
        other_person_ids=body.other_person_ids,
        expected_version=body.version,
    )


@router.delete("/contacts/{contact_id}", status_code=204)
async def delete_contact(
    contact_id: UUID,
    scope: Annotated[ContactRemoval, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    ensure_persons_are_managed(principal, scope.other_person_ids)
    await contacts.delete_contact(
        session,
        contact=await contacts.get_contact(session, principal, contact_id),
        other_person_ids=scope.other_person_ids,
        expected_version=scope.version,
    )
