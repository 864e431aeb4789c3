import pytest

from fieldhouse.main import create_app

APP_STORE_URL = "https://apps.example.org/fieldhouse"
PLAY_STORE_URL = "https://play.example.org/fieldhouse"


@pytest.fixture(scope="module")
async def app(settings):
    store_urls = {"app_store_url": APP_STORE_URL, "play_store_url": PLAY_STORE_URL}
    app = create_app(settings.model_copy(update={"minimum_app_version": "1.10.0", **store_urls}))
    yield app
    await app.state.engine.dispose()


@pytest.mark.parametrize(
    ("version", "platform", "expected"),
    [
        ("1.9.0", "ios", APP_STORE_URL),
        ("1.9.0", "android", PLAY_STORE_URL),
        ("1.10.0", "ios", None),
        ("2.0.0", "ios", None),
        ("nightly", "ios", None),
    ],
)
async def test_only_an_app_below_the_minimum_gets_its_store_url(
    client, version, platform, expected
):
    headers = {"X-App-Version": version, "X-App-Platform": platform}

    response = await client.get("/me", headers=headers)

    assert response.headers.get("X-App-Update-URL") == expected


@pytest.mark.parametrize("path", ["/me", "/registrations"])
async def test_outdated_app_still_loads_cards_and_tickets(client, path):
    response = await client.get(path, headers={"X-App-Version": "1.0.0"})

    assert response.status_code == 200
