from datetime import timedelta

import pytest
from sqlalchemy import select

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import Language
from fieldhouse.mail.models import MailPause, OutboxMessage
from fieldhouse.monitoring.models import JobRun
from tests.support.admin import read_text

STATUS_PATH = "/admin/status/list"


@pytest.fixture
def job_run(session):
    job_run = JobRun(job_name="deliver_mail", finished_at=get_current_time(), has_failed=False)
    session.add(job_run)
    return job_run


@pytest.fixture
def mail(session, head):
    mail = OutboxMessage(recipient=head.email, language=Language.ENGLISH, subject="Hi", body="Hi")
    session.add(mail)
    return mail


@pytest.fixture
def undeliverable_mail(mail):
    mail.failed_at, mail.failure_reason = get_current_time(), "550 5.1.1"
    return mail


@pytest.fixture
def mail_pause(session, mail):
    session.add(MailPause(reason="550 5.4.5", resumes_at=get_current_time()))


@pytest.mark.parametrize(("elapsed_minutes", "is_warned"), [(1, False), (3, True)])
async def test_start_page_warns_of_a_silent_worker(
    admin_client, clock, job_run, elapsed_minutes, is_warned
):
    clock.shift(timedelta(minutes=elapsed_minutes))

    text = read_text(await admin_client.get("/admin/"))

    assert ("The worker isn't running" in text) == is_warned


async def test_start_page_warns_of_paused_mail(admin_client, job_run, mail_pause):
    assert "Mail can't be sent right now" in read_text(await admin_client.get("/admin/"))


async def test_start_page_counts_undeliverable_mail(global_admin_client, undeliverable_mail):
    assert "1 mail couldn't be delivered" in read_text(await global_admin_client.get("/admin/"))


async def test_status_shows_the_last_run_and_failing_jobs(global_admin_client, branch, job_run):
    job_run.has_failed = True

    text = read_text(await global_admin_client.get(STATUS_PATH))

    assert "Last ran Jan 12, 2027, 9:00 AM Failing jobs deliver_mail" in text


async def test_status_shows_waiting_mail_and_why(global_admin_client, mail_pause):
    text = read_text(await global_admin_client.get(STATUS_PATH))

    assert "State Paused Waiting 1" in text
    assert "550 5.4.5" in text


async def test_status_lists_undeliverable_mail(global_admin_client, head, undeliverable_mail):
    assert f"{head.email} Hi 550 5.1.1" in read_text(await global_admin_client.get(STATUS_PATH))


async def test_status_is_closed_to_an_admin_of_one_branch(admin_client):
    assert (await admin_client.get(STATUS_PATH)).status_code == 403


async def test_person_page_warns_of_undeliverable_mail(admin_client, head, undeliverable_mail):
    response = await admin_client.get(f"/admin/people/details/{head.person_id}")

    assert "Mail to their address couldn't be delivered" in read_text(response)


async def test_person_page_opens_without_an_address(admin_client, ava, undeliverable_mail):
    response = await admin_client.get(f"/admin/people/details/{ava.id}")

    assert response.status_code == 200
    assert "couldn't be delivered" not in read_text(response)


@pytest.mark.parametrize(("action", "expected"), [("resend", [None]), ("discard", [])])
async def test_undeliverable_mail_is_resent_or_discarded(
    session, global_admin_client, undeliverable_mail, action, expected
):
    await global_admin_client.submit_form(f"/admin/status/{action}")

    assert (await session.scalars(select(OutboxMessage.failed_at))).all() == expected


async def test_discarding_keeps_waiting_mail(session, global_admin_client, mail):
    await global_admin_client.submit_form("/admin/status/discard")

    assert (await session.scalars(select(OutboxMessage.subject))).all() == ["Hi"]
