from datetime import timedelta

import pytest

from dev.factories.catalog import create_program
from dev.factories.forms import complete_requirements, create_required_form
from dev.factories.registrations import create_registration
from fieldhouse.registrations.signature_requests import request_missing_signatures, revise_form
from tests.support.notifications import list_notification_bodies


@pytest.fixture
async def signed_form(session, branch, head, ava, theo):
    program = await create_program(session, branch)
    form = await create_required_form(session, program, title="Waiver", body="Old text.")
    await complete_requirements(
        session, await create_registration(session, program, [ava, theo]), head
    )
    return form


async def test_revised_form_asks_once_for_every_participant(session, head, signed_form):
    await revise_form(session, form_id=signed_form.id, body="New text.", questions=[])

    assert await list_notification_bodies(session, head) == [
        "Waiver needs a signature for Ava, Theo. Your spot is confirmed."
        " Please sign before you come."
    ]


async def test_unchanged_form_asks_nobody(session, head, signed_form):
    await revise_form(session, form_id=signed_form.id, body="Old text.", questions=[])

    assert await list_notification_bodies(session, head) == []


async def test_signed_form_is_not_requested(session, head, signed_form):
    await request_missing_signatures(session)

    assert await list_notification_bodies(session, head) == []


async def test_ended_program_needs_no_new_signature(session, clock, head, signed_form):
    clock.shift(timedelta(days=30))

    await revise_form(session, form_id=signed_form.id, body="New text.", questions=[])

    assert await list_notification_bodies(session, head) == []
