"""Back office reads and writes are scoped to the admin's branch."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import create_open_invoice
from dev.factories.branches import create_branch_update
from dev.factories.catalog import create_class
from dev.factories.incidents import create_incident
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from dev.factories.staff_tasks import create_task
from dev.factories.users import create_staff_user
from fieldhouse.admin.registry import VIEWS
from fieldhouse.auth.administration import assign_role
from fieldhouse.auth.models import Role
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.privacy.models import DeletionRequest
from tests.support.admin import read_errors, read_text

SLUGS = [
    "branches",
    "deletion-requests",
    "households",
    "incidents",
    "logins",
    "people",
    "tasks",
    "updates",
]
ACTIONS = [
    (view.slug, action.slug) for view in VIEWS if view.slug in SLUGS for action in view.actions
]


@pytest.fixture
async def foreign_records(session, other_branch):
    """One record of `other_branch` for each of SLUGS."""
    user = await create_staff_user(session, other_branch)
    return {
        "branches": other_branch,
        "deletion-requests": await insert_record(
            session, DeletionRequest, {"user": user, "branch": other_branch}
        ),
        "households": user.person.household,
        "incidents": await create_incident(session, user),
        "logins": user,
        "people": user.person,
        "tasks": await create_task(session, user),
        "updates": await create_branch_update(session, other_branch),
    }


@pytest.mark.parametrize("slug", SLUGS)
async def test_list_leaves_out_other_branch_record(
    admin_client, global_admin_client, other_branch, foreign_records, slug
):
    url = f"/admin/{slug}/list?branch={other_branch.id}"
    link = f"/admin/{slug}/details/{foreign_records[slug].id}"

    assert link in (await global_admin_client.get(url)).text
    assert link not in (await admin_client.get(url)).text


@pytest.mark.parametrize("slug", SLUGS)
async def test_details_of_other_branch_record_give_404(
    admin_client, global_admin_client, foreign_records, slug
):
    url = f"/admin/{slug}/details/{foreign_records[slug].id}"

    assert (await global_admin_client.get(url)).status_code == 200
    assert (await admin_client.get(url)).status_code == 404


@pytest.mark.parametrize(("slug", "action_slug"), ACTIONS)
async def test_action_on_other_branch_record_gives_404(
    admin_client, global_admin_client, foreign_records, slug, action_slug
):
    url = f"/admin/{slug}/{foreign_records[slug].id}/{action_slug}"

    assert (await global_admin_client.get(url)).status_code != 404
    assert (await admin_client.get(url)).status_code == 404
    assert (await admin_client.submit_form(url)).status_code == 404


async def test_lookup_leaves_out_other_branch_members(
    admin_client, global_admin_client, foreign_records
):
    url = "/admin/lookups/households?search=whitfield"

    assert len((await global_admin_client.get(url)).json()) == 1
    assert (await admin_client.get(url)).json() == []


async def test_count_leaves_out_other_branch_records(admin_client, household, foreign_records):
    response = await admin_client.get("/admin/households/list")

    assert read_text(response).endswith("1–1 of 1")


async def test_start_page_leaves_out_other_branch_records(
    session, admin_client, household, other_branch, foreign_records
):
    await create_class(session, other_branch, starts_in=timedelta(hours=1))

    response = await admin_client.get("/admin/")

    assert "Nothing is scheduled for today. All caught up" in read_text(response)


async def test_audit_log_leaves_out_other_branch_changes(
    admin_client, global_admin_client, foreign_records
):
    await global_admin_client.submit_form(f"/admin/logins/{foreign_records['logins'].id}/disable")

    assert "Disable login" in read_text(await global_admin_client.get("/admin/audit-log/list"))
    assert "Disable login" not in read_text(await admin_client.get("/admin/audit-log/list"))


async def test_household_page_leaves_out_its_business_with_another_branch(
    session, admin_client, head, household, other_branch
):
    await create_registration(session, await create_class(session, other_branch), [head.person])
    await create_open_invoice(session, head, branch=other_branch)

    text = read_text(await admin_client.get(f"/admin/households/details/{household.id}"))

    assert "Nothing is booked." in text
    assert "No invoices yet." in text


async def test_record_cannot_be_created_in_another_branch(admin_client, other_branch):
    response = await admin_client.submit_form(
        "/admin/updates/new", {"branch_id": str(other_branch.id), "title": "News", "body": "Text"}
    )

    assert read_errors(response) == ["Not a valid choice."]


async def test_member_cannot_be_made_staff_of_another_branch(admin_client, head, other_branch):
    response = await admin_client.submit_form(
        f"/admin/logins/{head.id}/role", {"role": "staff", "staff_branch_id": str(other_branch.id)}
    )

    assert read_errors(response) == ["Not a valid choice."]


@pytest.mark.parametrize("action_slug", ["role", "email", "disable"])
async def test_login_of_a_member_who_works_at_another_branch_cannot_be_changed(
    admin_client, head, other_branch, action_slug
):
    assign_role(head, role=Role.STAFF, staff_branch_id=other_branch.id)

    response = await admin_client.submit_form(f"/admin/logins/{head.id}/{action_slug}")

    assert response.status_code == 403


async def test_member_who_works_at_another_branch_cannot_be_invited_again(
    session, admin_client, head, other_branch
):
    assign_role(head, role=Role.STAFF, staff_branch_id=other_branch.id)
    head.password_hash = None
    head.person.email = "changed@example.org"

    response = await admin_client.submit_form(f"/admin/people/{head.person_id}/invite")

    assert read_errors(response) == ["This person works at a branch that you don't manage."]
    assert await session.scalar(select(OutboxMessage)) is None


@pytest.mark.parametrize(
    "path",
    [
        "admins/list",
        "admins/new",
        "admins/{account_id}/edit",
        "branches/new",
        "membership-types/new",
        "membership-types/{membership_type_id}/edit",
    ],
)
async def test_installation_wide_pages_need_all_branches(
    admin_client, admin_account, household, path
):
    path = path.format(account_id=admin_account.id, membership_type_id=household.membership_type_id)

    assert (await admin_client.get(f"/admin/{path}")).status_code == 403
