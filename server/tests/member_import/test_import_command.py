import asyncio

import pytest
from click.testing import CliRunner
from sqlalchemy import func, select

from fieldhouse.cli import cli
from fieldhouse.households.models import Person
from tests.support.member_import import CHILD, HEAD, SECRET_KEY, create_csv


@pytest.fixture
def run_command(center, database_url, tmp_path):
    async def run_command(persons, *options):
        path = tmp_path / "members.csv"
        path.write_bytes(create_csv(*persons))
        arguments = ["import-members", str(path), *options]
        environment = {"DATABASE_URL": database_url, "SECRET_KEY": SECRET_KEY.get_secret_value()}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_each_person_is_printed_with_an_iso_date_of_birth(run_command):
    result = await run_command([HEAD, CHILD | {"date_of_birth": "9 Feb 2016"}], "--dry-run")

    assert result.stdout.splitlines() == [
        "00501  Zoë D'Amico  1985-06-23  new",
        "00503  Lena D'Amico  2016-02-09  new",
    ]


@pytest.mark.parametrize(("options", "expected"), [([], 2), (["--dry-run"], 0)])
async def test_persons_are_stored_unless_it_is_a_dry_run(session, run_command, options, expected):
    result = await run_command([HEAD, CHILD], *options)

    assert result.exit_code == 0
    assert await session.scalar(select(func.count(Person.id))) == expected


async def test_problem_is_printed_and_the_exit_code_is_nonzero(run_command):
    result = await run_command([HEAD | {"date_of_birth": ""}], "--dry-run")

    assert result.exit_code == 1
    assert result.stderr.startswith("Row 2, Date of Birth: This is required.")


async def test_defaults_are_listed_with_the_head(run_command):
    person = HEAD | {"home_branch": "", "membership_type": ""}

    result = await run_command([person], "--branch=Riverside", "--membership-type=Adult")

    assert "new (Default branch: Riverside; Default membership type: Adult)" in result.stdout


@pytest.mark.parametrize(
    ("values", "options"),
    [
        ({"membership_type": "FAM"}, ["--value", "Membership Type", "FAM", "Family"]),
        ({"phone": "ask Omar"}, ["--column", "Phone", "ignore"]),
    ],
)
async def test_mapping_option_makes_the_file_importable(run_command, values, options):
    result = await run_command([HEAD | values], *options)

    assert result.exit_code == 0
