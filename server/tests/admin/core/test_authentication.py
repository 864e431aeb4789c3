from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.users import DEFAULT_PASSWORD
from fieldhouse.admin.accounts.sign_in import ADMIN_THROTTLE
from fieldhouse.admin.core.sessions import SESSION_LIFETIME
from fieldhouse.admin.models import AdminSession
from fieldhouse.main import create_app
from tests.support.admin import read_errors, read_text

INVALID_CREDENTIALS = ["That email and password don't match. Please try again."]


@pytest.fixture
async def anonymous_client(create_admin_client):
    return await create_admin_client()


@pytest.fixture
async def https_app(settings):
    app = create_app(settings.model_copy(update={"public_url": "https://fieldhouse.example.org"}))
    async with app.router.lifespan_context(app):
        yield app


async def is_signed_in(client):
    return (await client.get("/admin/")).status_code == 200


async def exhaust_sign_in_attempts(client, email):
    for _ in range(ADMIN_THROTTLE.max_attempt_count):
        await client.sign_in(email, "wrong-password")


async def test_email_matches_in_any_case_with_spaces_trimmed(anonymous_client, admin_account):
    await anonymous_client.sign_in(f" {admin_account.email.upper()} ")

    assert await is_signed_in(anonymous_client)


async def test_wrong_password_is_refused(anonymous_client, admin_account):
    response = await anonymous_client.sign_in(admin_account.email, "wrong-password")

    assert read_errors(response) == INVALID_CREDENTIALS


async def test_members_login_does_not_open_the_back_office(anonymous_client, head):
    response = await anonymous_client.sign_in(head.email)

    assert read_errors(response) == INVALID_CREDENTIALS


async def test_messages_stay_english_in_a_spanish_browser(anonymous_client):
    anonymous_client.headers["Accept-Language"] = "es"

    response = await anonymous_client.sign_in("nobody@example.org")

    assert read_errors(response) == INVALID_CREDENTIALS


async def test_consecutive_wrong_passwords_are_throttled(anonymous_client, admin_account):
    await exhaust_sign_in_attempts(anonymous_client, admin_account.email)

    response = await anonymous_client.sign_in(admin_account.email)

    assert response.status_code == 429


async def test_sign_in_needs_the_csrf_token(anonymous_client, admin_account):
    await anonymous_client.post(
        "/admin/login", data={"email": admin_account.email, "password": DEFAULT_PASSWORD}
    )

    assert not await is_signed_in(anonymous_client)


async def test_disabled_account_cannot_sign_in(anonymous_client, admin_account):
    admin_account.is_active = False

    response = await anonymous_client.sign_in(admin_account.email)

    assert response.status_code == 403


async def test_form_sent_after_the_session_expired_is_reported_as_unsaved(admin_client, clock):
    clock.shift(SESSION_LIFETIME)

    response = await admin_client.submit_form("/admin/updates/new", follow_redirects=True)

    assert "your last form wasn't saved" in read_text(response)


async def test_disabling_an_account_applies_to_its_next_request(admin_client, admin_account):
    admin_account.is_active = False

    assert not await is_signed_in(admin_client)


async def test_removing_a_branch_applies_to_the_next_request(admin_client, admin_account, branch):
    admin_account.branches = []

    response = await admin_client.get(f"/admin/branches/details/{branch.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [(SESSION_LIFETIME - timedelta(minutes=1), True), (SESSION_LIFETIME, False)],
)
async def test_session_lasts_for_its_lifetime(admin_client, clock, elapsed, expected):
    clock.shift(elapsed)

    assert await is_signed_in(admin_client) is expected


async def test_sign_out_deletes_the_stored_session(session, admin_client):
    await admin_client.submit_form("/admin/account/sign-out")

    assert await session.scalar(select(AdminSession)) is None


async def test_get_request_does_not_sign_out(admin_client):
    await admin_client.get("/admin/logout")

    assert await is_signed_in(admin_client)


async def test_cookie_is_limited_to_the_back_office_over_https(create_admin_client, https_app):
    client = await create_admin_client(app=https_app)

    response = await client.get("/admin/login")

    attributes = set(response.headers["set-cookie"].lower().split("; "))
    assert {"path=/admin", "httponly", "samesite=lax", "secure"} <= attributes


async def test_pages_allow_only_their_own_assets(admin_client):
    response = await admin_client.get("/admin/")

    assert response.headers["content-security-policy"].startswith("default-src 'self';")


async def submit_sign_in_page(client, url, account):
    page = await client.get(url, follow_redirects=True)
    return await client.submit_page(page, {"email": account.email, "password": DEFAULT_PASSWORD})


async def test_sign_in_returns_to_the_requested_page(create_admin_client, admin_account):
    url = "/admin/households/list?search=lee&page=2"

    response = await submit_sign_in_page(await create_admin_client(), url, admin_account)

    assert response.headers["location"] == url


@pytest.mark.parametrize("next_url", ["https://example.org/admin/", "//example.org", "/healthz"])
async def test_sign_in_returns_only_to_a_back_office_page(
    create_admin_client, admin_account, next_url
):
    url = f"/admin/login?next={next_url}"

    response = await submit_sign_in_page(await create_admin_client(), url, admin_account)

    assert response.headers["location"] == "/admin/"
