"""The hosted pages that change a password or an address. Both ask for the current password."""

from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import ClientAddress
from fieldhouse.auth.email_changes import complete_email_change, find_email_change
from fieldhouse.auth.models import User
from fieldhouse.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.auth.sign_in import ACCOUNT_THROTTLE, InvalidCredentialsError, verify_credentials
from fieldhouse.calendars.notifications import notify_if_calendar_link_ends
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import ApplicationError, InvalidInputError, NotFoundError
from fieldhouse.core.hosted_pages import Pages
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit

FormText = Annotated[str, Form()]

router = APIRouter(prefix="/auth", include_in_schema=False)


@router.get("/change-password")
async def show_password_change_form(pages: Pages, login_hint: str = "") -> Response:
    return pages.render_page("change_password", email=login_hint, min_length=MIN_PASSWORD_LENGTH)


@router.post("/change-password")
async def submit_password_change_form(
    pages: Pages,
    session: DatabaseSession,
    client_address: ClientAddress,
    email: FormText = "",
    current_password: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        user = await _verify_current_password(session, email, current_password, client_address)
        password_hash = await hash_password(password)
        await lock_for_edit(session, user, user.version)
        async with notify_if_calendar_link_ends(session, user_id=user.id):
            user.password_hash = password_hash
            await revoke_credentials(session, user_id=user.id)
    except ApplicationError as error:
        return pages.render_page(
            "change_password", error=error, email=email, min_length=MIN_PASSWORD_LENGTH
        )
    return pages.render_page("password_saved", email=user.email)


@router.get("/email")
async def show_email_form(pages: Pages, session: DatabaseSession, token: str = "") -> Response:
    change = await find_email_change(session, token)
    if change is None:
        return pages.render_page("invalid_email_link", error=NotFoundError())
    return pages.render_page("confirm_email", email=change.email)


@router.post("/email")
async def submit_email_form(
    pages: Pages,
    session: DatabaseSession,
    client_address: ClientAddress,
    token: str = "",
    current_password: FormText = "",
) -> Response:
    change = await find_email_change(session, token)
    if change is None:
        return pages.render_page("invalid_email_link", error=NotFoundError())
    old_email, new_email = change.user.email, change.email
    try:
        user = await _verify_current_password(session, old_email, current_password, client_address)
        await complete_email_change(session, user=user, token=token)
    except ApplicationError as error:
        await session.rollback()
        return pages.render_page("confirm_email", error=error, email=new_email)
    return pages.render_page("email_saved", email=new_email)


async def _verify_current_password(
    session: AsyncSession, email: str, password: str, client_address: str
) -> User:
    """Return the active user. Commits `session`, which releases the user's shared lock."""
    wrong_password_error = InvalidInputError(
        {"current_password": _("That isn't your current password.")}
    )
    if not password:
        raise InvalidInputError({"current_password": _("Enter your password.")})
    try:
        user = await verify_credentials(
            session,
            User,
            email=email,
            password=password,
            client_address=client_address,
            account_throttle=ACCOUNT_THROTTLE,
        )
    except InvalidCredentialsError:
        raise wrong_password_error from None
    await session.commit()
    if not user.is_active:
        raise wrong_password_error
    return user
