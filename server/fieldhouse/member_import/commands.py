"""`python -m fieldhouse import-members`."""

import asyncio
from collections.abc import Sequence
from pathlib import Path

import click

from fieldhouse.core.config import SecretKeySettings, load_settings
from fieldhouse.core.database import open_session_factory
from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.member_import.changes import ImportPlan, PersonChange
from fieldhouse.member_import.columns import CHOICE_COLUMNS, Column
from fieldhouse.member_import.importing import apply_import, preview_import
from fieldhouse.member_import.mapping import FileMapping, Layout
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.problems import InvalidFileError
from fieldhouse.migrations.checks import ensure_current_schema

IGNORED_COLUMN = "ignore"


async def _run_import(
    settings: SecretKeySettings, member_import: MemberImport, *, dry_run: bool
) -> ImportPlan:
    async with (
        open_session_factory(settings.database_url) as session_factory,
        session_factory.begin() as session,
    ):
        if dry_run:
            return await preview_import(session, member_import, settings.secret_key)
        plan = await apply_import(session, member_import, settings.secret_key)
        # Store member_import so that the back office can send its invitations.
        session.add(member_import)
        return plan


def _format_change(change: PersonChange) -> str:
    number, details = change.row.member_number or "(none)", change.row.details
    line = f"{number}  {details.full_name}  {details.date_of_birth}  {change.outcome}"
    description = change.describe_outcome() or "; ".join(change.row.choices)
    return f"{line} ({description})" if description else line


@click.command("import-members")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Check the file and list its people; save nothing.")
@click.option("--branch", help="The branch of new households whose rows name none.")
@click.option("--membership-type", help="The type of new households whose rows name none.")
@click.option(
    "--column",
    "columns",
    type=(str, click.Choice([*map(str, Column), IGNORED_COLUMN], case_sensitive=False)),
    multiple=True,
    metavar="HEADING COLUMN",
    help=f"Read the file's HEADING as COLUMN, or not at all with '{IGNORED_COLUMN}'.",
)
@click.option(
    "--value",
    "values",
    type=(click.Choice([*map(str, CHOICE_COLUMNS)], case_sensitive=False), str, str),
    multiple=True,
    metavar="COLUMN VALUE REPLACEMENT",
    help="Read VALUE in COLUMN as REPLACEMENT.",
)
def import_members(
    file: Path,
    dry_run: bool,
    branch: str | None,
    membership_type: str | None,
    columns: Sequence[tuple[str, str]],
    values: Sequence[tuple[str, str, str]],
) -> None:
    """Add or update households and people from a CSV or xlsx FILE. Nobody is invited."""
    settings = load_settings(SecretKeySettings)
    ensure_current_schema(settings.database_url)
    with file.open("rb") as stream:
        # Reading MAX_FILE_BYTES + 1 detects an oversized file without loading all of it.
        content = stream.read(MAX_FILE_BYTES + 1)
    defaults = {Column.HOME_BRANCH: branch, Column.MEMBERSHIP_TYPE: membership_type}
    mapping = FileMapping(defaults={column: name for column, name in defaults.items() if name})
    for heading, name in columns:
        mapping.columns[heading] = None if name == IGNORED_COLUMN else Column(name)
    for name, value, replacement in values:
        mapping.values.setdefault(Column(name), {})[value] = replacement
    member_import = MemberImport(
        file_name=click.format_filename(file.name),
        content=content,
        branch_ids=None,
        mapping=mapping.model_dump(mode="json"),
    )
    try:
        plan = asyncio.run(_run_import(settings, member_import, dry_run=dry_run))
    except InvalidFileError as error:
        click.echo("\n".join(map(str, error.problems)), err=True)
        raise click.ClickException("Nothing was imported.") from None

    click.echo("\n".join(map(_format_change, plan.persons)))
    for item in Layout.model_validate(member_import.layout).file_columns:
        if item.heading != item.column:
            click.echo(f"Column “{item.heading}”: {item.column or 'not imported'}.", err=True)
    if reset_count := member_import.reset_login_count:
        click.echo(f"Logins that a changed email address signs out: {reset_count:,}.", err=True)
    counts = member_import.describe_outcomes()
    if dry_run:
        click.echo(f"Dry run, nothing was saved: {counts}.", err=True)
    else:
        click.echo(f"Imported: {counts}. Send invitations from /admin, Member import.", err=True)
