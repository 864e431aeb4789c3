import pytest

from dev.settings import PREVIEW_PORT


async def test_page_follows_the_browser_language(oauth):
    response = await oauth.open_sign_in_page(headers={"Accept-Language": "es-MX"})

    assert '<html lang="es">' in response.text
    assert "<h1>Iniciar sesión</h1>" in response.text


async def test_form_action_policy_allows_the_registered_redirects(oauth):
    policy = (await oauth.open_sign_in_page()).headers["content-security-policy"]

    assert f"form-action 'self' fieldhouse: http://localhost:{PREVIEW_PORT}" in policy.split("; ")


async def test_page_cannot_be_framed(oauth):
    policy = (await oauth.open_sign_in_page()).headers["content-security-policy"]

    assert "frame-ancestors 'none'" in policy


async def test_typed_email_stays_text(oauth):
    response = await oauth.submit_credentials(email='"><b>@example.org')

    assert 'value="&#34;&gt;&lt;b&gt;@example.org"' in response.text


@pytest.mark.parametrize("path", ["auth.css", "logo.svg", "fonts/Montserrat-Bold.ttf"])
async def test_assets_are_served_from_the_package(browser, path):
    assert (await browser.get(f"/static/{path}")).status_code == 200


async def test_language_of_the_app_overrides_the_browser_language(browser):
    response = await browser.get(
        "/auth/forgot-password?ui_locales=es", headers={"Accept-Language": "en-US"}
    )

    assert '<html lang="es">' in response.text


@pytest.mark.parametrize("email", ["dana@", "@example.org", "dana@example.", "da na@example.org"])
async def test_reset_form_refuses_an_incomplete_address(browser, email):
    response = await browser.post("/auth/forgot-password", data={"email": email})

    assert "Enter an email address, like name@example.com." in response.text
