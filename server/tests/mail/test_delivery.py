"""Order, retries and pauses of delivery to a local SMTP server."""

import ssl
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult
from sqlalchemy import select

from dev.smtp_server import DEFERRED_RECIPIENT, REFUSED_RECIPIENT
from fieldhouse.auth.address_corrections import redirect_unsent_mail
from fieldhouse.auth.password_reset import send_password_reset
from fieldhouse.mail import delivery
from fieldhouse.mail.delivery import AMBIGUOUS_REPLY_DELAY, PAUSE_DURATION
from fieldhouse.mail.models import MailPause, OutboxMessage
from tests.support.tls import write_certificate

SENDER_REFUSALS = [
    ("MAIL", "421 4.7.0 Try again later"),
    ("MAIL", "530 5.7.0 Authentication required"),
    ("MAIL", "553 Sender address not allowed"),
    ("MAIL", "550 5.7.60 Client does not have permissions to send as this sender"),
    ("RCPT", "421 Service not available"),
    ("RCPT", "530 Authentication required"),
    ("RCPT", "553 5.7.1 Sender address rejected: not owned by user"),
    ("RCPT", "554 5.7.1 Relay access denied"),
    ("DATA", "454 Throttling failure: Daily message quota exceeded"),
    ("DATA", "550 5.4.5 Daily user sending limit exceeded"),
]


async def list_attempt_counts(session):
    return (await session.scalars(select(OutboxMessage.attempt_count))).all()


async def list_undeliverable_reasons(session):
    statement = select(OutboxMessage.failure_reason).where(OutboxMessage.failed_at.is_not(None))
    return (await session.scalars(statement)).all()


@pytest.fixture
def login_settings(smtp_server, tmp_path, monkeypatch):
    """Make the server require STARTTLS and a login, and return the matching settings."""
    write_certificate(tmp_path / "server.crt", tmp_path / "server.key")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.crt"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "server.crt", tmp_path / "server.key")

    def check_login(_server, _session, _envelope, _mechanism, login):
        return AuthResult(success=login.password == b"secret", handled=False)

    smtp_server.options.update(
        tls_context=context, require_starttls=True, auth_required=True, authenticator=check_login
    )
    return {"mail_security": "starttls", "mail_username": "desk", "mail_password": "secret"}


@pytest.mark.parametrize("quit_reply", ["221 Bye", "421 Closing", "not a reply"])
async def test_mail_is_sent_once(smtp_server, clock, queue_mail, deliver_mail, quit_reply):
    smtp_server.replies_by_command["QUIT"] = quit_reply
    await queue_mail("dana@example.org")

    await deliver_mail()
    clock.shift(timedelta(hours=1))
    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_mail_is_sent_with_starttls_and_a_login(
    smtp_server, queue_mail, deliver_mail, login_settings
):
    await queue_mail("dana@example.org")

    await deliver_mail(**login_settings)

    assert smtp_server.recipients == ["dana@example.org"]


@pytest.mark.parametrize(("limit", "expected"), [(None, [5]), (2, [2, 2, 1])])
async def test_mails_share_a_connection_up_to_the_servers_limit(
    smtp_server, queue_mail, deliver_mail, login_settings, limit, expected
):
    smtp_server.max_mails_per_connection = limit
    await queue_mail(*["dana@example.org"] * 5)

    await deliver_mail(**login_settings)

    assert list(smtp_server.mail_counts_by_session.values()) == expected


async def test_wrong_password_pauses_delivery(session, queue_mail, deliver_mail, login_settings):
    await queue_mail("dana@example.org")

    await deliver_mail(**login_settings | {"mail_password": "wrong"})

    assert await session.scalar(select(MailPause.reason)) == "535 5.7.8"


@pytest.mark.parametrize("recipient", [REFUSED_RECIPIENT, DEFERRED_RECIPIENT, "not an address"])
async def test_bad_address_does_not_block_later_mail(
    smtp_server, queue_mail, deliver_mail, recipient
):
    await queue_mail(recipient, "dana@example.org")

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_mail_locked_by_another_worker_is_skipped(
    session, smtp_server, queue_mail, deliver_mail
):
    await queue_mail("locked@example.org", "dana@example.org")
    await session.execute(
        select(OutboxMessage).filter_by(recipient="locked@example.org").with_for_update()
    )

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_password_reset_goes_first_and_bulk_mail_last(
    session, settings, smtp_server, head, queue_mail, deliver_mail
):
    await queue_mail("bulk@example.org", is_bulk=True)
    await queue_mail("notice@example.org")
    await send_password_reset(session, email=head.email, public_url=settings.public_url)
    await session.commit()

    await deliver_mail()

    assert smtp_server.recipients == [head.email, "notice@example.org", "bulk@example.org"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(119, 2), (120, 3)])
async def test_retry_delay_doubles(
    session, clock, queue_mail, deliver_mail, elapsed_seconds, expected
):
    await queue_mail(DEFERRED_RECIPIENT)
    await deliver_mail()
    clock.shift(timedelta(seconds=60))
    await deliver_mail()
    clock.shift(timedelta(seconds=elapsed_seconds))

    await deliver_mail()

    assert await list_attempt_counts(session) == [expected]


async def test_mail_is_undeliverable_after_the_last_attempt(
    session, queue_mail, deliver_mail, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_ATTEMPT_COUNT", 1)
    await queue_mail(DEFERRED_RECIPIENT)

    await deliver_mail()

    assert await list_undeliverable_reasons(session) == ["452 4.2.2"]


@pytest.mark.parametrize(
    ("recipient", "expected"),
    [
        (REFUSED_RECIPIENT, "550 5.1.1"),
        ("malformed@example.org", "553 5.1.3"),
        ("josé@example.org", "No SMTPUTF8 support"),
        ("not an address", "Invalid address"),
    ],
)
async def test_permanently_refused_mail_is_undeliverable_at_once(
    session, smtp_server, queue_mail, deliver_mail, recipient, expected
):
    smtp_server.replies_by_recipient["malformed@example.org"] = "553 5.1.3 Not a valid address"
    await queue_mail(recipient)

    await deliver_mail()

    assert await list_undeliverable_reasons(session) == [expected]


async def test_undeliverable_mail_is_not_retried(session, clock, queue_mail, deliver_mail):
    await queue_mail(REFUSED_RECIPIENT)
    await deliver_mail()
    clock.shift(timedelta(days=1))

    await deliver_mail()

    assert await list_attempt_counts(session) == [1]


async def test_undeliverable_mail_is_sent_to_a_corrected_address(
    session, smtp_server, queue_mail, deliver_mail
):
    await queue_mail(REFUSED_RECIPIENT)
    await deliver_mail()
    await redirect_unsent_mail(session, {REFUSED_RECIPIENT: "dana@example.org"})
    await session.commit()

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


@pytest.mark.parametrize(("age_days", "expected"), [(29, [1]), (31, [])])
async def test_undeliverable_mail_is_kept_for_30_days(
    session, clock, queue_mail, deliver_mail, run_job, age_days, expected
):
    await queue_mail(REFUSED_RECIPIENT)
    await deliver_mail()
    clock.shift(timedelta(days=age_days))

    await run_job("clean_up_mail")

    assert await list_attempt_counts(session) == expected


@pytest.mark.parametrize(("command", "reply"), SENDER_REFUSALS)
async def test_sender_side_refusal_does_not_count_as_an_attempt(
    session, smtp_server, queue_mail, deliver_mail, command, reply
):
    smtp_server.replies_by_command[command] = reply
    await queue_mail("dana@example.org", "sam@example.org")

    await deliver_mail()

    assert await list_attempt_counts(session) == [0, 0]


async def test_refusal_is_logged_with_its_codes_only(smtp_server, queue_mail, deliver_mail, caplog):
    smtp_server.replies_by_command["RCPT"] = "553 5.7.1 <dana@example.org>: Sender rejected"
    await queue_mail("dana@example.org")

    await deliver_mail()

    assert caplog.messages == ["Mail server unavailable: 553 5.7.1"]


async def test_daily_quota_delays_mail_and_loses_none(smtp_server, clock, queue_mail, deliver_mail):
    recipients = [f"member{index}@example.org" for index in range(15)]
    await queue_mail(*recipients)
    smtp_server.daily_quota = 5
    await deliver_mail()
    smtp_server.daily_quota = None
    clock.shift(PAUSE_DURATION)

    await deliver_mail()

    assert smtp_server.recipients == recipients


async def test_mail_that_always_causes_a_pause_lets_other_mail_pass(
    smtp_server, clock, queue_mail, deliver_mail
):
    smtp_server.replies_by_recipient["odd@example.org"] = "553 Mailbox name not allowed"
    await queue_mail("odd@example.org", is_urgent=True)
    await queue_mail("dana@example.org")
    await deliver_mail()
    clock.shift(AMBIGUOUS_REPLY_DELAY / 2)

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


@pytest.mark.parametrize(("other_recipients", "expected"), [([], 0), (["dana@example.org"], 1)])
async def test_ambiguous_reply_counts_as_an_attempt_once_other_mail_has_passed(
    session, smtp_server, clock, queue_mail, deliver_mail, other_recipients, expected
):
    smtp_server.replies_by_recipient["odd@example.org"] = "553 Mailbox name not allowed"
    await queue_mail("odd@example.org", *other_recipients)
    await deliver_mail()
    clock.shift(AMBIGUOUS_REPLY_DELAY)

    await deliver_mail()

    assert await list_attempt_counts(session) == [expected]


async def test_outage_does_not_count_as_an_attempt(session, smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")
    smtp_server.stop_listening()

    await deliver_mail()

    assert await list_attempt_counts(session) == [0]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, []), (60, ["dana@example.org"])])
async def test_delivery_resumes_a_minute_after_an_outage(
    smtp_server, clock, queue_mail, deliver_mail, elapsed_seconds, expected
):
    await queue_mail("dana@example.org")
    smtp_server.stop_listening()
    await deliver_mail()
    await smtp_server.start_listening()
    clock.shift(timedelta(seconds=elapsed_seconds))

    await deliver_mail()

    assert smtp_server.recipients == expected
