"""Subscription to branch-wide mail. It is by address, so that it needs no login."""

from collections.abc import Collection
from dataclasses import dataclass
from hashlib import sha256

from itsdangerous import BadSignature, Signer
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.config import Settings
from fieldhouse.mail.models import Unsubscription


def _hash_address(email: str) -> str:
    return sha256(email.strip().lower().encode()).hexdigest()


def _create_signer(settings: Settings) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt="unsubscribe", digest_method=sha256)


@dataclass(frozen=True)
class MailingList:
    settings: Settings
    unsubscribed_hashes: Collection[str]

    def is_subscribed(self, email: str) -> bool:
        return _hash_address(email) not in self.unsubscribed_hashes

    def build_unsubscribe_url(self, email: str) -> str:
        token = _create_signer(self.settings).sign(_hash_address(email)).decode()
        return f"{self.settings.public_url}/unsubscribe?token={token}"


async def load_mailing_list(session: AsyncSession, settings: Settings) -> MailingList:
    return MailingList(settings, set(await session.scalars(select(Unsubscription.address_hash))))


def read_address_hash(settings: Settings, token: str) -> str | None:
    """Return None if `token` is not from build_unsubscribe_url."""
    try:
        return _create_signer(settings).unsign(token).decode()
    except BadSignature:
        return None


async def set_subscription(
    session: AsyncSession, address_hash: str, *, is_subscribed: bool
) -> None:
    if is_subscribed:
        await session.execute(delete(Unsubscription).filter_by(address_hash=address_hash))
    else:
        await session.execute(
            insert(Unsubscription).values(address_hash=address_hash).on_conflict_do_nothing()
        )
