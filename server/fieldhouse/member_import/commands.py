"""`python -m fieldhouse import-members`."""

import asyncio
from pathlib import Path

import click

from fieldhouse.core.config import DatabaseSettings, load_settings
from fieldhouse.core.database import open_session_factory
from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.member_import.changes import ImportPlan, PersonChange
from fieldhouse.member_import.importing import apply_import, preview_import
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.problems import InvalidFileError


async def _run_import(
    database_url: str, member_import: MemberImport, *, dry_run: bool
) -> ImportPlan:
    async with (
        open_session_factory(database_url) as session_factory,
        session_factory.begin() as session,
    ):
        if dry_run:
            return await preview_import(session, member_import)
        plan = await apply_import(session, member_import)
        # Store member_import so that the back office can send its invitations.
        session.add(member_import)
        return plan


def _format_change(change: PersonChange) -> str:
    number, details = change.row.member_number, change.row.details
    line = f"{number}  {details.full_name}  {details.date_of_birth}  {change.outcome}"
    description = change.describe_outcome()
    return f"{line} ({description})" if description else line


@click.command("import-members")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Check the file and list its people; save nothing.")
def import_members(file: Path, dry_run: bool) -> None:
    """Add or update households and people from a CSV or xlsx FILE. Nobody is invited."""
    database_url = str(load_settings(DatabaseSettings).database_url)
    with file.open("rb") as stream:
        # Reading MAX_FILE_BYTES + 1 detects an oversized file without loading all of it.
        content = stream.read(MAX_FILE_BYTES + 1)
    member_import = MemberImport(
        file_name=click.format_filename(file.name), content=content, branch_ids=None
    )
    try:
        plan = asyncio.run(_run_import(database_url, member_import, dry_run=dry_run))
    except InvalidFileError as error:
        click.echo("\n".join(map(str, error.problems)), err=True)
        raise click.ClickException("Nothing was imported.") from None

    click.echo("\n".join(map(_format_change, plan.persons)))
    if reset_count := member_import.reset_login_count:
        click.echo(f"Logins that a changed email address signs out: {reset_count:,}.", err=True)
    counts = member_import.describe_outcomes()
    if dry_run:
        click.echo(f"Dry run, nothing was saved: {counts}.", err=True)
    else:
        click.echo(f"Imported: {counts}. Send invitations from /admin, Member import.", err=True)
