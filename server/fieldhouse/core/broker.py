"""Celery's message broker, which is the application's database unless BROKER_URL is set."""

from sqlalchemy import func, make_url, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.config import Settings


def get_broker_url(settings: Settings) -> str:
    if settings.broker_url is not None:
        return settings.broker_url
    url = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    return f"sqla+{url.render_as_string(hide_password=False)}"


async def delete_consumed_messages(session: AsyncSession) -> None:
    """Delete the rows that Kombu's SQLAlchemy transport only hides. Other brokers have no table."""
    if await session.scalar(select(func.to_regclass("kombu_message").is_not(None))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
