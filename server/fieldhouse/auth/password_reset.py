from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import PasswordLinkPurpose, User
from fieldhouse.auth.password_links import create_password_link
from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import USER_IS_ENABLED
from fieldhouse.core.i18n import _, get_language
from fieldhouse.mail.outbox import MailAction, enqueue_mail

RESET_LINK_LIFETIME = timedelta(hours=1)
RESET_ACCOUNT_THROTTLE = Throttle("reset_account", max_attempt_count=3)
RESET_ADDRESS_THROTTLE = Throttle("reset_address", max_attempt_count=50)


async def send_password_reset(session: AsyncSession, *, email: str, public_url: str) -> None:
    """Queue a reset mail in the current language if the normalized `email` has an account."""
    user = await session.scalar(select(User).where(User.email == email, USER_IS_ENABLED))
    if user is None or not await RESET_ACCOUNT_THROTTLE.record_attempt(session, email):
        return
    url = create_password_link(
        session,
        user=user,
        purpose=PasswordLinkPurpose.RESET,
        lifetime=RESET_LINK_LIFETIME,
        public_url=public_url,
    )
    enqueue_mail(
        session,
        recipient=user.email,
        language=get_language(),
        subject=_("Reset your Fieldhouse password"),
        body=_(
            "Use this link within one hour to choose a new password. If you didn't ask for it,"
            " you can ignore this email and your password will stay the same."
        ),
        action=MailAction(_("Choose a new password"), url),
        is_urgent=True,
    )
