from unittest.mock import Mock

import pytest
from httpx import URL

from dev.factories.users import DEFAULT_PASSWORD
from fieldhouse.core.clock import get_current_time


def get_redirect_parameters(response):
    return URL(response.headers["location"]).params


async def test_sign_in_redirects_to_the_app_with_code_and_state(oauth):
    response = await oauth.submit_credentials(state="a b&c")

    assert response.status_code == 303
    assert response.headers["location"].startswith("fieldhouse://auth/callback?code=")
    assert get_redirect_parameters(response)["state"] == "a b&c"


async def test_email_matches_in_any_case_with_spaces_trimmed(oauth, head):
    response = await oauth.submit_credentials(email=f"  {head.email.upper()} ")

    assert "code" in get_redirect_parameters(response)


async def test_wrong_password_keeps_the_email_but_not_the_password(oauth, head):
    response = await oauth.submit_credentials(password="wrong-password")

    assert response.status_code == 400
    assert f'value="{head.email}"' in response.text
    assert "wrong-password" not in response.text


async def test_unknown_email_gets_the_same_page_as_a_wrong_password(oauth, head):
    expected = await oauth.submit_credentials(password="wrong-password")

    actual = await oauth.submit_credentials(email="unknown@example.org")

    assert actual.status_code == expected.status_code
    assert actual.text.replace("unknown@example.org", head.email) == expected.text


async def test_unknown_email_costs_a_password_hash(oauth, password_context, monkeypatch):
    dummy_verify = Mock(return_value=False)
    monkeypatch.setattr(password_context, "dummy_verify", dummy_verify)

    await oauth.submit_credentials(email="unknown@example.org")

    dummy_verify.assert_called_once()


async def test_user_without_a_password_cannot_sign_in(oauth, head):
    head.password_hash = None

    assert (await oauth.submit_credentials()).status_code == 400


async def test_disabled_user_is_redirected_with_access_denied(oauth, head):
    head.is_active = False

    parameters = get_redirect_parameters(await oauth.submit_credentials())

    assert (parameters["error"], parameters["state"]) == ("access_denied", "state-1")
    assert "code" not in parameters


async def test_removed_person_is_redirected_with_access_denied(oauth, head):
    head.person.removed_at = get_current_time()

    assert get_redirect_parameters(await oauth.submit_credentials())["error"] == "access_denied"


@pytest.mark.parametrize(
    "overrides",
    [
        {"client_id": "other-app"},
        {"redirect_uri": ""},
        {"redirect_uri": "fieldhouse://auth/callback/"},
        {"redirect_uri": "fieldhouse://auth/callback?next=1"},
        {"redirect_uri": "other-app://auth/callback"},
    ],
)
async def test_unregistered_client_or_redirect_uri_is_never_redirected_to(oauth, overrides):
    response = await oauth.submit_credentials(**overrides)

    assert response.status_code == 400
    assert "location" not in response.headers


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"code_challenge_method": "plain"}, "invalid_request"),
        ({"code_challenge_method": ""}, "invalid_request"),
        ({"code_challenge": "", "code_challenge_method": ""}, "invalid_request"),
        ({"code_challenge": "\x00" * 43}, "invalid_request"),
        ({"state": ""}, "invalid_request"),
        ({"response_type": "token"}, "unsupported_response_type"),
        ({"response_type": '"\x00é'}, "unsupported_response_type"),
    ],
)
async def test_invalid_authorization_request_redirects_with_an_error(oauth, overrides, expected):
    response = await oauth.open_sign_in_page(**overrides)

    assert get_redirect_parameters(response)["error"] == expected


@pytest.mark.parametrize(
    ("email", "password", "expected"),
    [
        ("", DEFAULT_PASSWORD, 422),
        ("dana\x00@example.org", DEFAULT_PASSWORD, 422),
        ("d" * 300 + "@example.org", DEFAULT_PASSWORD, 422),
        (None, "", 422),
        (None, "nul\x00password", 400),
        pytest.param(None, "p" * 5000, 400, id="long-password"),
    ],
)
async def test_malformed_credentials_show_the_form_with_an_error(oauth, email, password, expected):
    response = await oauth.submit_credentials(email=email, password=password)

    assert response.status_code == expected
    assert 'role="alert"' in response.text
