import asyncio

import pytest
from click.testing import CliRunner
from sqlalchemy import select

from dev.factories.users import DEFAULT_PASSWORD
from fieldhouse.admin.models import AdminAccount, AuditEntry
from fieldhouse.cli import cli
from tests.support.admin import read_errors, read_text

NEW_PASSWORD = "a-new-password"
PASSWORD_DATA = {"password": NEW_PASSWORD, "password_confirmation": NEW_PASSWORD}
ACCOUNT_DATA = {
    "name": "Sam Lee",
    "email": "sam@example.org",
    "role": "administrator",
    **PASSWORD_DATA,
}


@pytest.fixture
def run_command(session, database_url):
    async def run_command(*arguments, stdin=None, **environment):
        await session.commit()
        environment["DATABASE_URL"] = database_url
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, stdin, environment)

    return run_command


async def test_create_admin_prompts_for_a_login_that_can_add_a_branch(
    run_command, create_admin_client
):
    await run_command("create-admin", stdin=f"Sam@example.org\n{NEW_PASSWORD}\n{NEW_PASSWORD}\n")

    client = await create_admin_client()
    await client.sign_in("sam@example.org", NEW_PASSWORD)
    assert (await client.get("/admin/branches/new")).status_code == 200


async def test_create_admin_reads_the_password_from_the_environment(session, run_command):
    await run_command("create-admin", "--email=sam@example.org", ADMIN_PASSWORD=NEW_PASSWORD)

    assert await session.scalar(select(AdminAccount.email)) == "sam@example.org"


async def test_create_admin_refuses_a_short_password(run_command):
    result = await run_command("create-admin", "--email=sam@example.org", "--password=short")

    assert result.exit_code == 2
    assert "'--password': Use at least 8 characters." in result.output


async def test_create_admin_refuses_an_address_in_use(run_command, admin_account):
    result = await run_command(
        "create-admin", f"--email={admin_account.email}", ADMIN_PASSWORD=NEW_PASSWORD
    )

    assert "'--email': This is already in use." in result.output


async def test_reset_admin_password_restores_access(
    run_command, create_admin_client, admin_account
):
    await run_command(
        "reset-admin-password", f"--email={admin_account.email}", ADMIN_PASSWORD=NEW_PASSWORD
    )

    client = await create_admin_client()
    assert (await client.sign_in(admin_account.email, NEW_PASSWORD)).status_code == 303


async def test_added_admin_sees_only_the_chosen_branch(
    global_admin_client, create_admin_client, branch, other_branch
):
    await global_admin_client.submit_form(
        "/admin/admins/new", ACCOUNT_DATA | {"branch_ids": str(other_branch.id)}
    )

    client = await create_admin_client()
    await client.sign_in("sam@example.org", NEW_PASSWORD)
    text = read_text(await client.get("/admin/branches/list"))
    assert other_branch.name in text
    assert branch.name not in text


async def test_admin_needs_a_branch(global_admin_client):
    response = await global_admin_client.submit_form("/admin/admins/new", ACCOUNT_DATA)

    assert read_errors(response) == ["Choose either all branches or some of these."]


async def test_admin_cannot_reduce_their_own_access(
    global_admin_client, global_admin_account, branch
):
    response = await global_admin_client.submit_form(
        f"/admin/admins/{global_admin_account.id}/edit",
        ACCOUNT_DATA | {"branch_ids": str(branch.id)},
    )

    assert "You can't reduce your own access." in read_errors(response)[0]


async def test_admin_cannot_change_their_own_role(global_admin_client, global_admin_account):
    response = await global_admin_client.submit_form(
        f"/admin/admins/{global_admin_account.id}/edit",
        ACCOUNT_DATA | {"has_all_branches": "y", "role": "finance"},
    )

    assert "You can't reduce your own access." in read_errors(response)[0]


async def test_admin_cannot_disable_themselves(global_admin_client, global_admin_account):
    response = await global_admin_client.submit_form(
        f"/admin/admins/{global_admin_account.id}/disable"
    )

    assert response.status_code == 403


@pytest.mark.parametrize("action_slug", ["disable", "password"])
async def test_disabling_or_setting_a_password_signs_the_admin_out(
    global_admin_client, admin_client, admin_account, action_slug
):
    await global_admin_client.submit_form(
        f"/admin/admins/{admin_account.id}/{action_slug}", PASSWORD_DATA
    )

    assert (await admin_client.get("/admin/")).headers["location"] == "/admin/login"


async def test_changing_the_password_ends_only_the_other_sessions(
    admin_client, admin_account, create_admin_client
):
    other_client = await create_admin_client(admin_account)

    await admin_client.submit_form(
        "/admin/account/password", PASSWORD_DATA | {"current_password": DEFAULT_PASSWORD}
    )

    assert (await admin_client.get("/admin/")).status_code == 200
    assert (await other_client.get("/admin/")).status_code == 303


async def test_changing_the_password_needs_the_current_one(session, admin_client):
    response = await admin_client.submit_form(
        "/admin/account/password", PASSWORD_DATA | {"current_password": "wrong-password"}
    )

    assert read_errors(response) == ["That isn't your current password."]
    assert await session.scalar(select(AuditEntry)) is None
