"""The hosted pages that request a password link and set a password from one."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Request, Response

from fieldhouse.auth.dependencies import ClientAddress
from fieldhouse.auth.models import PasswordLink, PasswordLinkPurpose
from fieldhouse.auth.password_links import find_password_link, redeem_password_link
from fieldhouse.auth.password_reset import RESET_ADDRESS_THROTTLE, send_password_reset
from fieldhouse.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from fieldhouse.auth.users import normalize_email
from fieldhouse.calendars.notifications import notify_if_calendar_link_ends
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import ApplicationError, InvalidInputError, NotFoundError
from fieldhouse.core.hosted_pages import Pages

router = APIRouter(prefix="/auth", include_in_schema=False)


@router.get("/forgot-password")
async def show_reset_form(pages: Pages) -> Response:
    return pages.render_page("forgot_password", email="")


@router.post("/forgot-password")
async def submit_reset_form(
    request: Request,
    pages: Pages,
    settings: CurrentSettings,
    session: DatabaseSession,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    email: Annotated[str, Form()] = "",
) -> Response:
    try:
        email = normalize_email(email)
        await RESET_ADDRESS_THROTTLE.consume_attempt(session, client_address)
    except ApplicationError as error:
        return pages.render_page("forgot_password", error=error, email=email)

    async def send_reset_mail() -> None:
        async with request.app.state.session_factory.begin() as background_session:
            await send_password_reset(
                background_session, email=email, public_url=settings.public_url
            )

    # The account is looked up after the response, so its timing cannot reveal whether one exists.
    background_tasks.add_task(send_reset_mail)
    return pages.render_page("reset_requested", email=email)


@router.get("/password")
async def show_password_form(pages: Pages, session: DatabaseSession, token: str = "") -> Response:
    link = await find_password_link(session, token)
    if link is None:
        return pages.render_page("invalid_link", error=NotFoundError())
    return render_password_form(pages, link)


@router.post("/password")
async def submit_password_form(
    pages: Pages, session: DatabaseSession, token: str = "", password: Annotated[str, Form()] = ""
) -> Response:
    link = await find_password_link(session, token)
    if link is None:
        return pages.render_page("invalid_link", error=NotFoundError())
    # Release the database connection while the password is hashed.
    await session.commit()
    try:
        password_hash = await hash_password(password)
        async with notify_if_calendar_link_ends(session, user_id=link.user_id):
            await redeem_password_link(session, link=link, password_hash=password_hash)
    except InvalidInputError as error:
        return render_password_form(pages, link, error)
    except NotFoundError as error:
        return pages.render_page("invalid_link", error=error)
    return pages.render_page("password_saved", email=link.recipient)


def render_password_form(
    pages: Pages, link: PasswordLink, error: InvalidInputError | None = None
) -> Response:
    return pages.render_page(
        "choose_password",
        error=error,
        user=link.user,
        is_invitation=link.purpose == PasswordLinkPurpose.INVITATION,
        min_length=MIN_PASSWORD_LENGTH,
    )
