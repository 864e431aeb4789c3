"""Responses of the hosted pages. They set no cookie, so their forms need no CSRF token."""

from dataclasses import dataclass
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from fieldhouse.core.dependencies import CurrentSettings
from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.templating import render_template


def get_csp_source(redirect_uri: str) -> str:
    url = urlsplit(redirect_uri)
    return f"{url.scheme}://{url.netloc}" if url.scheme in {"http", "https"} else f"{url.scheme}:"


@dataclass(frozen=True)
class PageRenderer:
    request: Request
    settings: CurrentSettings

    @property
    def security_headers(self) -> dict[str, str]:
        # Browsers also apply form-action to the redirect that answers the sign-in form.
        redirect_sources = " ".join(map(get_csp_source, self.settings.oauth_redirect_uris))
        return {
            "Content-Security-Policy": (
                "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self';"
                " img-src 'self'; base-uri 'none'; frame-ancestors 'none';"
                f" form-action 'self' {redirect_sources}"
            ),
            "Referrer-Policy": "no-referrer",
            "Strict-Transport-Security": "max-age=31536000",
            "X-Frame-Options": "DENY",
        }

    def render_page(
        self, name: str, *, error: ApplicationError | None = None, **context: object
    ) -> HTMLResponse:
        """Render `templates/auth/<name>.html`, with the status and messages of `error`."""
        content = render_template(
            f"auth/{name}.html", error=error, query=self.request.url.query, **context
        )
        if error is None:
            return HTMLResponse(content, headers=self.security_headers)
        return HTMLResponse(
            content, error.status_code, {**self.security_headers, **(error.headers or {})}
        )


async def get_page_renderer(request: Request, settings: CurrentSettings) -> PageRenderer:
    return PageRenderer(request, settings)


Pages = Annotated[PageRenderer, Depends(get_page_renderer)]
