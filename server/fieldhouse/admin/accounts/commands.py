"""The commands that give access to the back office when nobody can sign in."""

import asyncio
from collections.abc import Awaitable, Callable

import click
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.accounts.management import create_admin_account, set_admin_password
from fieldhouse.admin.models import AdminAccount, AdminRole
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.config import DatabaseSettings, load_settings
from fieldhouse.core.database import open_session_factory
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.migrations.checks import ensure_current_schema

email_option = click.option("--email", prompt=True)
password_option = click.password_option(envvar="ADMIN_PASSWORD", show_envvar=True)


def _run_in_transaction(operation: Callable[[AsyncSession], Awaitable[None]]) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    ensure_current_schema(database_url)

    async def run_operation() -> None:
        async with open_session_factory(database_url) as factory, factory.begin() as session:
            await operation(session)

    try:
        asyncio.run(run_operation())
    except InvalidInputError as error:
        options = [f"--{name}" for name in error.field_errors or ()]
        raise click.BadParameter(str(error.message), param_hint=options) from None


@click.command("create-admin")
@email_option
@password_option
@click.option("--name", help="Shown in the audit log.  [default: the email address]")
def create_admin(email: str, password: str, name: str | None) -> None:
    """Create a back office administrator of all branches."""

    async def create_account(session: AsyncSession) -> None:
        await create_admin_account(
            session,
            name=name or normalize_email(email),
            email=email,
            password=password,
            role=AdminRole.ADMINISTRATOR,
            has_all_branches=True,
        )

    _run_in_transaction(create_account)
    click.echo("Admin created. Sign in at /admin.")


@click.command("reset-admin-password")
@email_option
@password_option
def reset_admin_password(email: str, password: str) -> None:
    """Set a back office admin's password and end their sessions."""

    async def reset_password(session: AsyncSession) -> None:
        account = await session.scalar(
            select(AdminAccount).where(AdminAccount.email == normalize_email(email))
        )
        if account is None:
            raise click.BadParameter("No admin has this address.", param_hint=["--email"])
        await set_admin_password(session, account=account, password=password)

    _run_in_transaction(reset_password)
    click.echo("Password set.")
