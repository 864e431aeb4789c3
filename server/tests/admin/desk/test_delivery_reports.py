"""What the desk's changes tell members, and what the desk learns about the delivery."""

import re

import pytest

from dev.factories.admin import create_branch_admin
from dev.factories.branches import create_branch
from dev.factories.catalog import create_class
from dev.factories.households import create_household, create_person
from dev.factories.registrations import create_registration
from fieldhouse.calendars.subscriptions import create_subscription
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.admin import read_text
from tests.support.desk import submit_and_read
from tests.support.notifications import list_mail_subjects, list_notification_bodies


@pytest.fixture
async def fitness_class(session, branch):
    return await create_class(session, branch, title="Aqua Fit")


@pytest.fixture
async def ruth(session, branch, fitness_class):
    """Booked for `fitness_class`, with neither a login nor an address."""
    household = await create_household(session, branch, name="Hale")
    person = await create_person(session, household, first_name="Ruth", phone="312-555-0142")
    await create_registration(session, fitness_class, [person])
    return person


async def cancel_class(client, offering):
    path = f"/admin/sessions/{offering.occurrences[0].id}/cancel-class"
    return await client.submit_form(path, follow_redirects=True)


def read_call_list_url(response):
    return re.search(r'href="([^"]*)">Open the call list', response.text)[1]


async def edit_household(client, household, **values):
    data = {
        "name": household.name,
        "branch_id": str(household.branch_id),
        "membership_type_id": str(household.membership_type_id),
        "membership_status": "active",
    }
    await client.submit_form(f"/admin/households/{household.id}/edit", data | values)


async def test_member_without_a_login_is_mailed(session, admin_client, fitness_class, ruth):
    ruth.email = "ruth@example.org"

    await cancel_class(admin_client, fitness_class)

    assert await list_mail_subjects(session, ruth.email) == ["Cancelled: Aqua Fit"]


async def test_message_counts_only_those_who_were_told(
    session, admin_client, fitness_class, head, ruth
):
    await create_registration(session, fitness_class, [head.person])

    response = await cancel_class(admin_client, fitness_class)

    assert "Class cancelled. We told 1 person in the app or by email." in read_text(response)


async def test_message_gives_the_phone_of_an_unreached_member(admin_client, fitness_class, ruth):
    response = await cancel_class(admin_client, fitness_class)

    assert "1 person with no login or email: Ruth Hale, 312-555-0142." in read_text(response)


async def test_message_leaves_a_long_list_to_the_call_list(
    session, admin_client, fitness_class, ruth
):
    ruth.first_name = "Ruth" * 100

    response = await cancel_class(admin_client, fitness_class)

    assert "with no login or email. Open the call list" in read_text(response)


async def test_call_list_keeps_the_phone_numbers(admin_client, fitness_class, ruth):
    url = read_call_list_url(await cancel_class(admin_client, fitness_class))

    response = await admin_client.get(url)

    assert f"Ruth Hale {ruth.member_number} 312-555-0142" in read_text(response)


async def test_call_list_is_hidden_from_another_branch(
    session, admin_client, create_admin_client, other_branch, fitness_class, ruth
):
    url = read_call_list_url(await cancel_class(admin_client, fitness_class))
    other_admin = await create_admin_client(await create_branch_admin(session, other_branch))

    assert (await other_admin.get(url)).status_code == 404


async def test_cancelled_roster_lists_who_was_in_the_class(admin_client, fitness_class, ruth):
    await cancel_class(admin_client, fitness_class)

    response = await admin_client.get(f"/admin/rosters/details/{fitness_class.id}")

    assert "Ruth Hale 312-555-0142" in read_text(response)


async def test_cancelled_roster_omits_who_had_left_before(
    session, admin_client, fitness_class, head
):
    await create_registration(
        session, fitness_class, [head.person], status=RegistrationStatus.CANCELLED
    )
    await cancel_class(admin_client, fitness_class)

    response = await admin_client.get(f"/admin/rosters/details/{fitness_class.id}")

    assert "Dana" not in read_text(response)


async def test_new_membership_status_is_announced_to_every_adult(
    session, admin_client, branch, household, spouse
):
    await edit_household(admin_client, household, membership_status="on_hold")

    assert await list_notification_bodies(session, spouse) == [
        f"Your membership is now on hold (was active). Questions? Call Riverside at {branch.phone}."
    ]


async def test_transfer_changes_the_home_branch(session, global_admin_client, household, head):
    lakeview = await create_branch(session, name="Lakeview")

    await edit_household(global_admin_client, household, branch_id=str(lakeview.id))

    await session.refresh(head)
    assert head.home_branch_id == lakeview.id


async def test_renaming_a_household_announces_nothing(session, admin_client, household, head):
    await edit_household(admin_client, household, name="García")

    assert await list_notification_bodies(session, head) == []


async def test_new_head_is_announced_to_the_former_head(session, admin_client, head, spouse):
    await submit_and_read(admin_client, f"/admin/people/{spouse.person_id}/make-head")

    [body] = await list_notification_bodies(session, head)
    assert body.startswith("Marcus Whitfield is now the head of your household")


async def test_removed_adult_is_mailed(session, admin_client, spouse):
    await submit_and_read(admin_client, f"/admin/people/{spouse.person_id}/remove")

    assert await list_mail_subjects(session, spouse.email) == ["Your membership has changed"]


async def test_new_role_is_announced(session, admin_client, branch, head):
    await admin_client.submit_form(
        f"/admin/logins/{head.id}/role", {"role": "volunteer", "staff_branch_id": str(branch.id)}
    )

    assert await list_notification_bodies(session, head) == [
        "Your role is now volunteer (was member)."
    ]


async def test_new_sign_in_address_announces_the_ended_calendar_link(session, admin_client, head):
    await create_subscription(session, user_id=head.id)

    await admin_client.submit_form(f"/admin/logins/{head.id}/email", {"email": "new@example.org"})

    assert await list_mail_subjects(session, "new@example.org") == [
        "Your calendar has stopped updating"
    ]


async def test_voided_invoice_is_announced(session, admin_client, head, invoice):
    await submit_and_read(admin_client, f"/admin/invoices/{invoice.id}/void")

    assert await list_notification_bodies(session, head) == ["$0.00 is now due (was $45.00)."]
