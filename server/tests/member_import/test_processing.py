import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete, func, select

from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.models import User
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.member_import import importing, invitations
from fieldhouse.member_import.invitations import send_invitation_batch
from fieldhouse.member_import.models import ImportStatus, MemberImport
from fieldhouse.member_import.processing import (
    delete_unfinished_imports,
    process_next_import,
    request_import,
    request_invitations,
)
from tests.support.failures import fail_first_call
from tests.support.member_import import CHILD, HEAD, SECRET_KEY, SPOUSE, create_csv, import_persons

pytestmark = pytest.mark.usefixtures("center")

PUBLIC_URL = "https://center.example.org"


async def upload_file(session, status):
    session.add(
        MemberImport(file_name="members.csv", content=create_csv(HEAD, CHILD), status=status)
    )
    await session.commit()


async def get_state(session):
    """Return the import's status and the number of stored persons."""
    status = await session.scalar(select(MemberImport.status))
    return status, await session.scalar(select(func.count(Person.id)))


async def send_invitations(session, member_import):
    await request_invitations(session, import_id=member_import.id)
    await send_invitation_batch(session, public_url=PUBLIC_URL)
    return sorted(await session.scalars(select(OutboxMessage.recipient)))


async def test_uploaded_file_is_previewed_and_not_applied(session, session_factory):
    await upload_file(session, ImportStatus.CHECKING)

    await process_next_import(session_factory, SECRET_KEY)
    await process_next_import(session_factory, SECRET_KEY)

    assert await get_state(session) == (ImportStatus.READY, 0)


async def test_simultaneous_workers_apply_a_file_once(session, session_factory):
    await upload_file(session, ImportStatus.IMPORTING)

    await asyncio.gather(
        process_next_import(session_factory, SECRET_KEY),
        process_next_import(session_factory, SECRET_KEY),
    )

    assert (await session.scalar(select(MemberImport))).describe_outcomes() == "2 new"


async def test_applied_file_is_erased(session, session_factory):
    await upload_file(session, ImportStatus.IMPORTING)

    await process_next_import(session_factory, SECRET_KEY)

    assert await session.scalar(select(MemberImport.content)) == b""


async def test_progress_is_visible_before_the_persons_are(session, session_factory, monkeypatch):
    await upload_file(session, ImportStatus.IMPORTING)
    observations = []

    async def observe_import(*_arguments, **_options):
        percent = await session.scalar(select(MemberImport.progress_percent))
        observations.append((percent, *await get_state(session)))
        return []

    monkeypatch.setattr(importing, "filter_invitee_ids", observe_import)

    await process_next_import(session_factory, SECRET_KEY)

    assert observations == [(100, ImportStatus.IMPORTING, 0)]


async def test_error_after_writing_rolls_the_import_back(session, session_factory, monkeypatch):
    await upload_file(session, ImportStatus.IMPORTING)
    monkeypatch.setattr(importing, "filter_invitee_ids", AsyncMock(side_effect=RuntimeError))

    await process_next_import(session_factory, SECRET_KEY)

    assert await get_state(session) == (ImportStatus.FAILED, 0)


async def test_interrupted_import_is_retried_by_the_next_run(session, session_factory, monkeypatch):
    await upload_file(session, ImportStatus.IMPORTING)
    interrupt_once = AsyncMock(side_effect=[asyncio.CancelledError, []])
    monkeypatch.setattr(importing, "filter_invitee_ids", interrupt_once)
    with pytest.raises(asyncio.CancelledError):
        await process_next_import(session_factory, SECRET_KEY)

    await process_next_import(session_factory, SECRET_KEY)

    assert await get_state(session) == (ImportStatus.IMPORTED, 2)


async def test_duplicate_confirmation_does_not_restart_an_import(session):
    member_import = await import_persons(session, HEAD)

    await request_import(session, import_id=member_import.id)

    assert await get_state(session) == (ImportStatus.IMPORTED, 1)


@pytest.mark.parametrize(
    ("status", "age_days", "expected"),
    [(ImportStatus.READY, 6, 1), (ImportStatus.READY, 8, 0), (ImportStatus.IMPORTED, 8, 1)],
)
async def test_cleanup_deletes_only_old_unfinished_imports(
    session, clock, status, age_days, expected
):
    await upload_file(session, status)
    clock.shift(timedelta(days=age_days))

    await delete_unfinished_imports(session)

    assert await session.scalar(select(func.count(MemberImport.id))) == expected


async def test_only_adults_with_an_email_are_invited(session):
    persons = [HEAD, SPOUSE | {"email": ""}, CHILD | {"email": "lena@example.org"}]
    member_import = await import_persons(session, *persons)

    assert await send_invitations(session, member_import) == ["zoe@example.org"]


async def test_shared_address_is_given_to_the_head(session):
    spouse = SPOUSE | {"email": HEAD["email"], "member_number": "00001"}
    member_import = await import_persons(session, spouse, HEAD)

    await send_invitations(session, member_import)

    assert list(await session.scalars(select(Person.first_name).join(User))) == ["Zoë"]


async def test_person_invited_since_the_import_gets_no_second_mail(session):
    member_import = await import_persons(session, HEAD)
    person_id = await session.scalar(select(Person.id))
    await invite_person(session, person_id=person_id, public_url=PUBLIC_URL)

    assert await send_invitations(session, member_import) == ["zoe@example.org"]


async def test_failed_invitation_does_not_block_the_others(session, monkeypatch):
    member_import = await import_persons(session, HEAD, SPOUSE)
    fail_first_call(monkeypatch, invitations, "invite_person")

    recipients = await send_invitations(session, member_import)

    assert (len(recipients), member_import.invitation_count) == (1, 1)


async def test_invitations_continue_over_several_batches(session, monkeypatch):
    monkeypatch.setattr(invitations, "BATCH_SIZE", 1)
    member_import = await import_persons(session, HEAD, SPOUSE)
    await send_invitations(session, member_import)
    await session.execute(delete(OutboxMessage))

    await send_invitation_batch(session, public_url=PUBLIC_URL)

    assert (member_import.status, member_import.invitation_count) == (ImportStatus.INVITED, 2)


async def test_next_batch_waits_until_the_outbox_is_short(session, monkeypatch):
    monkeypatch.setattr(invitations, "BATCH_SIZE", 1)
    member_import = await import_persons(session, HEAD, SPOUSE)
    await send_invitations(session, member_import)

    await send_invitation_batch(session, public_url=PUBLIC_URL)

    assert member_import.invitation_count == 1
