from datetime import UTC, datetime
from pathlib import Path
from string import Formatter

import pytest
from babel.messages.extract import extract_from_dir

import fieldhouse
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import Language, _, load_translations, negotiate_language, use_language


@pytest.fixture(scope="module")
def source_messages():
    """Every message marked for translation. The back office is in English only."""
    extracted_messages = extract_from_dir(
        Path(fieldhouse.__file__).parent,
        method_map=[("admin/**", "ignore"), ("**.py", "python"), ("**.html", "jinja2")],
        options_map={"**.html": {"silent": "false"}},
        keywords={"_": None},
    )
    return {message for _path, _line, message, _comments, _context in extracted_messages}


def get_placeholders(template):
    return {name for _text, name, _spec, _conversion in Formatter().parse(template) if name}


def test_every_message_has_a_spanish_translation(source_messages):
    assert source_messages - load_translations(Language.SPANISH).keys() == set()


def test_every_spanish_translation_is_used(source_messages):
    assert load_translations(Language.SPANISH).keys() - source_messages == set()


def test_translations_keep_their_placeholders():
    translations = load_translations(Language.SPANISH)

    actual = {message: get_placeholders(text) for message, text in translations.items()}

    assert actual == {message: get_placeholders(message) for message in translations}


def test_lazy_text_uses_the_language_at_render_time():
    text = _("This is required.")

    with use_language(Language.SPANISH):
        assert str(text) == "Este campo es obligatorio."


def test_braces_in_a_value_stay_text():
    assert str(_("Enter {limit} or more.", limit="{secret}")) == "Enter {secret} or more."


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("es-MX,es;q=0.9,en;q=0.8", "es"),
        ("fr, ES", "es"),
        ("en-US,es", "en"),
        ("fr", "en"),
        ("", "en"),
    ],
)
def test_negotiate_language_returns_first_supported_language(header, expected):
    assert negotiate_language(header) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [(Language.ENGLISH, "Tue, Jan 12 at 7:30 PM"), (Language.SPANISH, "mar 12 ene, 7:30 PM")],
)
def test_date_time_follows_the_language_and_the_zone(language, expected):
    text = format_date_time(datetime(2027, 1, 13, 1, 30, tzinfo=UTC), "America/Chicago")

    with use_language(language):
        assert str(text) == expected
