"""The hosted pages are not in the OpenAPI file, so tests/robustness does not reach them."""

from urllib.parse import urlencode

import pytest

from dev.factories.users import DEFAULT_PASSWORD

FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}
EXTREME_TEXTS = {
    "nul": "abcdefgh\x00@example.org",
    "surrogate": "abcdefgh\ud800",
    "long": "9" * 5000,
}


@pytest.fixture
async def page_urls(oauth, browser, head, list_mail):
    sign_in_page = await oauth.open_sign_in_page()
    reset_page = await browser.post("/auth/forgot-password", data={"email": head.email})
    [mail] = await list_mail()
    return [sign_in_page.url, reset_page.url, reset_page.url.join(mail.action_url)]


def encode_values(values):
    return urlencode(values, errors="surrogatepass")


@pytest.mark.parametrize("text", EXTREME_TEXTS.values(), ids=EXTREME_TEXTS)
async def test_extreme_query_parameter_causes_no_server_error(browser, head, page_urls, text):
    form = {"email": head.email, "password": DEFAULT_PASSWORD}

    responses = [
        await browser.post(f"{url.path}?{encode_values({**url.params, name: text})}", data=form)
        for url in page_urls
        for name in [*url.params, "scope"]
    ]

    assert [response.url for response in responses if response.is_server_error] == []


@pytest.mark.parametrize("name", ["email", "password"])
@pytest.mark.parametrize("text", EXTREME_TEXTS.values(), ids=EXTREME_TEXTS)
async def test_extreme_form_field_causes_no_server_error(browser, head, page_urls, name, text):
    content = encode_values({"email": head.email, "password": DEFAULT_PASSWORD, name: text})

    responses = [
        await browser.post(url, content=content, headers=FORM_HEADERS) for url in page_urls
    ]

    assert [response.url for response in responses if response.is_server_error] == []
