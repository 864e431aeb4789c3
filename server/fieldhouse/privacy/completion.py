"""Completion of a deletion request."""

from collections.abc import Collection
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.queries import lock_household, lock_persons
from fieldhouse.privacy.blockers import list_deletion_blockers
from fieldhouse.privacy.confirmations import ConfirmationMailer
from fieldhouse.privacy.coverage import list_covered_persons
from fieldhouse.privacy.deletion_requests import LOCK_PENDING_REQUESTS
from fieldhouse.privacy.erasure import erase_household, erase_persons
from fieldhouse.privacy.erasure_digests import store_digests
from fieldhouse.privacy.models import DeletionRequest


async def complete_deletion_request(
    session: AsyncSession,
    *,
    request_id: UUID,
    secret_key: SecretStr,
    visible_branch_ids: Collection[UUID] | None = None,
) -> set[UUID]:
    """Erase the covered persons. Return the ids of the anonymized persons, users and household."""
    request = await session.scalar(LOCK_PENDING_REQUESTS.where(DeletionRequest.id == request_id))
    if request is None:
        raise NotFoundError
    requester = request.user.person
    household = await lock_household(session, requester.household_id)
    persons = await list_covered_persons(session, requester=requester)
    await lock_persons(session, [person.id for person in persons])
    blockers = await list_deletion_blockers(
        session, persons, request=request, visible_branch_ids=visible_branch_ids
    )
    if blockers:
        raise_violation(blockers[0])

    mailer = ConfirmationMailer(session, request)
    full_names = [person.full_name for person in persons]
    request.completed_at = get_current_time()
    await store_digests(session, persons, secret_key)
    erase = erase_household if requester.id == household.primary_person_id else erase_persons
    erased_ids = await erase(session, household=household, persons=persons)
    mailer.confirm_completion(full_names)
    return erased_ids
