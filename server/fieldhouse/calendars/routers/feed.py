"""The route that calendar apps poll. The token in its path is its only credential."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from fieldhouse.auth.principal import load_principal
from fieldhouse.calendars.feed import render_feed
from fieldhouse.calendars.subscriptions import get_subscriber
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.i18n import use_language

router = APIRouter(include_in_schema=False)


@router.get("/calendars/{token}.ics")
async def get_calendar_feed(
    token: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")], session: DatabaseSession
) -> Response:
    user = await get_subscriber(session, token=token)
    principal = await load_principal(session, user.auth_subject)
    with use_language(user.language):
        return Response(await render_feed(session, principal), media_type="text/calendar")
