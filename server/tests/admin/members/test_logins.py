from sqlalchemy import select

from dev.factories.users import create_household_head, create_staff_user
from fieldhouse.auth.models import User
from fieldhouse.mail.models import OutboxMessage
from tests.support.admin import read_errors, read_text


async def test_staff_role_applies_to_the_next_api_request(admin_client, client, head, branch):
    await admin_client.submit_form(
        f"/admin/logins/{head.id}/role", {"role": "staff", "staff_branch_id": str(branch.id)}
    )

    assert set((await client.get("/me")).json()["roles"]) == {"member", "staff"}


async def test_staff_role_needs_a_branch(admin_client, head):
    response = await admin_client.submit_form(
        f"/admin/logins/{head.id}/role", {"role": "volunteer", "staff_branch_id": ""}
    )

    assert read_errors(response) == ["Choose the branch where they work."]


async def test_removing_the_role_clears_the_staff_branch(session, admin_client, branch):
    user = await create_staff_user(session, branch)

    await admin_client.submit_form(f"/admin/logins/{user.id}/role", {"role": "member"})

    await session.refresh(user)
    assert (user.roles, user.staff_branch_id) == (["member"], None)


async def test_disabled_login_is_refused_on_the_next_api_request(admin_client, client, head):
    await admin_client.submit_form(f"/admin/logins/{head.id}/disable")

    assert (await client.get("/me")).status_code == 401


async def test_disabled_login_can_be_enabled(session, admin_client, head):
    head.is_active = False

    await admin_client.submit_form(f"/admin/logins/{head.id}/enable")

    assert await session.scalar(select(User.is_active)) is True


async def test_sign_in_email_can_be_changed(session, admin_client, head):
    await admin_client.submit_form(f"/admin/logins/{head.id}/email", {"email": "New@Example.org"})

    assert await session.scalar(select(User.email)) == "new@example.org"


async def test_sign_in_email_must_be_unused(session, admin_client, head, branch):
    other_user = await create_household_head(session, branch)

    response = await admin_client.submit_form(
        f"/admin/logins/{head.id}/email", {"email": other_user.email}
    )

    assert read_errors(response) == ["Someone else already signs in with this email."]


async def test_password_reset_is_mailed_to_the_member(session, admin_client, head):
    await admin_client.submit_form(f"/admin/logins/{head.id}/password-reset")

    assert await session.scalar(select(OutboxMessage.recipient)) == head.email


async def test_staff_filter_leaves_out_members(session, admin_client, head, branch):
    staff_user = await create_staff_user(session, branch)

    response = await admin_client.get("/admin/logins/list?show=staff_and_volunteers")

    assert f"{staff_user.email} Staff at Riverside" in read_text(response)
    assert head.email not in read_text(response)
