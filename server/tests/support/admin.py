"""A client for the back office, and readers for its pages."""

import re

from httpx import AsyncClient
from markupsafe import Markup

from dev.factories.users import DEFAULT_PASSWORD
from tests.support.form_values import read_form_values


def read_text(response):
    """Return the page's visible text with collapsed whitespace."""
    return Markup(response.text.replace("<", " <")).striptags()


def read_errors(response):
    """Return the messages under the form's fields or, if there are none, those above it."""
    field_errors = re.findall(r'class="field-error">(.*?)</p>', response.text)
    form_errors = re.findall(r'role="alert">(.*?)</p>', response.text)
    return [Markup(error).unescape() for error in field_errors or form_errors]


def read_input_value(response, name):
    value = re.search(rf'<input[^>]* name="{name}"[^>]* value="([^"]*)"', response.text)[1]
    return Markup(value).unescape()


def read_option_values(response):
    """Return the values that the page's selects offer, without the blank ones."""
    return re.findall(r'<option [^>]*value="([^"]+)"', response.text)


class AdminClient(AsyncClient):
    csrf_token = ""

    async def load_csrf_token(self):
        self.csrf_token = read_input_value(await self.get("/admin/login"), "csrf_token")

    async def sign_in(self, email, password=DEFAULT_PASSWORD):
        await self.load_csrf_token()
        response = await self.submit_form("/admin/login", {"email": email, "password": password})
        await self.load_csrf_token()
        return response

    async def submit_form(self, path, data=None, **options):
        """POST `data` with the CSRF token. A saved form answers 303 and a refused one 422."""
        return await self.post(
            path, data={"csrf_token": self.csrf_token, **(data or {})}, **options
        )

    async def submit_page(self, page, changes=None):
        """POST the form of the response `page` as a browser would, with `changes` typed in."""
        return await self.post(page.url, data=read_form_values(page) | (changes or {}))

    async def preview_form(self, path, changes=None):
        return await self.submit_page(await self.get(path), changes)

    async def confirm_preview(self, preview, changes=None):
        digest = re.search(r'name="preview_digest" value="(\w+)"', preview.text)[1]
        return await self.submit_page(preview, {"preview_digest": digest} | (changes or {}))
