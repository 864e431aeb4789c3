from fieldhouse.core.i18n import Language
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.rendering import render_mail


def render_message(**overrides):
    defaults = {"language": Language.ENGLISH, "subject": "Receipt", "body": "Thank you."}
    return render_mail(OutboxMessage(**(defaults | overrides)), public_url="https://example.org")


def test_html_escapes_the_body_and_keeps_its_line_breaks():
    assert "&lt;b&gt;Ava<br>Theo &amp; Dana" in render_message(body="<b>Ava\nTheo & Dana").html


def test_text_is_not_escaped():
    assert render_message(body="O'Connell & <Co>").text.startswith("O'Connell & <Co>\n")


def test_action_is_in_both_parts():
    mail = render_message(action_label="Open", action_url="https://example.org/a")

    assert "Open: https://example.org/a\n" in mail.text
    assert 'href="https://example.org/a"' in mail.html


def test_footer_uses_the_language_of_the_message():
    assert "¿Tienes preguntas?" in render_message(language=Language.SPANISH).html
