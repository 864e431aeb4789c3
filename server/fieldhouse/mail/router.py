"""The unsubscribe page. A GET changes nothing, because mail scanners open every link."""

from typing import Annotated

from fastapi import APIRouter, Form, Response

from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.hosted_pages import Pages
from fieldhouse.mail.mailing_list import read_address_hash, set_subscription
from fieldhouse.mail.models import Unsubscription

router = APIRouter(include_in_schema=False)


@router.get("/unsubscribe")
async def show_subscription(
    pages: Pages, settings: CurrentSettings, session: DatabaseSession, token: str = ""
) -> Response:
    address_hash = read_address_hash(settings, token)
    if address_hash is None:
        return pages.render_page("unsubscribe", error=NotFoundError())
    is_subscribed = await session.get(Unsubscription, address_hash) is None
    return pages.render_page("unsubscribe", is_subscribed=is_subscribed)


@router.post("/unsubscribe")
async def change_subscription(
    pages: Pages,
    settings: CurrentSettings,
    session: DatabaseSession,
    token: str = "",
    is_subscribed: Annotated[bool, Form()] = False,
) -> Response:
    """Also serves a mail client's one-click request (RFC 8058), which omits `is_subscribed`."""
    address_hash = read_address_hash(settings, token)
    if address_hash is None:
        return pages.render_page("unsubscribe", error=NotFoundError())
    await set_subscription(session, address_hash, is_subscribed=is_subscribed)
    return pages.render_page("unsubscribe", is_subscribed=is_subscribed)
