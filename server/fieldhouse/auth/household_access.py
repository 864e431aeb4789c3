"""FastAPI dependencies that limit a route to the people whom the caller manages."""

from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.principal import Principal
from fieldhouse.core.errors import ConflictError, ForbiddenError, NotFoundError
from fieldhouse.core.i18n import _


def ensure_persons_are_managed(principal: Principal, person_ids: Iterable[UUID]) -> None:
    if not principal.managed_person_ids.issuperset(person_ids):
        raise NotFoundError


async def get_managed_person_id(person_id: UUID, principal: CurrentPrincipal) -> UUID:
    ensure_persons_are_managed(principal, [person_id])
    return person_id


def ensure_person_is_editable(principal: Principal, person_id: UUID) -> None:
    ensure_persons_are_managed(principal, [person_id])
    if person_id in principal.protected_person_ids:
        raise ConflictError(
            "person_not_editable",
            _("This person can't be changed from the app. Ask at your branch's front desk."),
        )


async def get_editable_person_id(person_id: UUID, principal: CurrentPrincipal) -> UUID:
    ensure_person_is_editable(principal, person_id)
    return person_id


async def require_household_head(principal: CurrentPrincipal) -> Principal:
    if not principal.is_household_head:
        raise ForbiddenError(_("Only the head of your household can change this."))
    return principal


# The route's `person_id` path parameter.
ManagedPersonId = Annotated[UUID, Depends(get_managed_person_id)]
EditablePersonId = Annotated[UUID, Depends(get_editable_person_id)]
HouseholdHeadPrincipal = Annotated[Principal, Depends(require_household_head)]
