"""Celery's message broker, which is the application's database unless BROKER_URL is set."""

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.config import Settings
from fieldhouse.core.database_url import build_psycopg_url


def get_broker_url(settings: Settings) -> str:
    if settings.broker_url is not None:
        return settings.broker_url
    url = build_psycopg_url(settings.database_url)
    return f"sqla+{url.render_as_string(hide_password=False)}"


async def delete_consumed_messages(session: AsyncSession) -> None:
    """Delete the rows that Kombu's SQLAlchemy transport only hides. Other brokers have no table."""
    if await session.scalar(select(func.to_regclass("kombu_message").is_not(None))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
