import pytest

from dev.settings import create_development_settings
from fieldhouse.core.config import Settings


@pytest.mark.parametrize(
    ("value", "expected"),
    [("", ("fieldhouse://auth/callback",)), ("one://a, two://b", ("one://a", "two://b"))],
)
def test_redirect_uris_are_read_from_the_environment(monkeypatch, value, expected):
    other_values = create_development_settings().model_dump(exclude={"oauth_redirect_uris"})
    monkeypatch.setenv("OAUTH_REDIRECT_URIS", value)

    assert Settings(**other_values).oauth_redirect_uris == expected


def test_trailing_slash_is_removed_from_public_url():
    settings = create_development_settings(public_url="https://example.org/")

    assert settings.public_url == "https://example.org"
