import pytest

from dev.factories.health import create_pickup_restriction
from dev.factories.households import create_person
from dev.factories.users import create_user
from tests.support.errors import get_error

UNAVAILABLE = (409, "invitation_unavailable")


@pytest.fixture
async def adult(session, household):
    return await create_person(session, household, first_name="Ruth")


def send_invitation(client, person, email="ruth@example.org"):
    return client.post(f"/persons/{person.id}/invitation", json={"email": email})


async def test_head_invites_an_adult(client, adult, list_mail):
    await send_invitation(client, adult)

    assert [mail.recipient for mail in await list_mail()] == ["ruth@example.org"]
    assert (await client.get(f"/persons/{adult.id}")).json()["loginStatus"] == "invited"


async def test_corrected_address_revokes_the_first_link(client, browser, adult, list_mail):
    await send_invitation(client, adult, "typo@example.org")
    [first_mail] = await list_mail()

    (await send_invitation(client, adult)).raise_for_status()

    assert (await browser.get(first_mail.action_url)).status_code == 404


async def test_address_in_use_is_a_field_error_and_is_not_saved(session, client, adult, other_head):
    response = await send_invitation(client, adult, other_head.email)

    await session.refresh(adult)
    assert list(response.json()["fieldErrors"]) == ["email"]
    assert adult.email != other_head.email


async def test_only_the_head_invites(create_client, spouse):
    assert (await send_invitation(create_client(spouse), spouse.person)).status_code == 403


async def test_child_cannot_be_invited(client, ava):
    assert get_error(await send_invitation(client, ava)) == UNAVAILABLE


async def test_active_login_cannot_be_readdressed(client, spouse):
    assert get_error(await send_invitation(client, spouse.person)) == UNAVAILABLE


async def test_staff_invitation_cannot_be_readdressed(session, client, branch, adult):
    await create_user(session, adult, password_hash=None, staff_branch_id=branch.id)

    assert get_error(await send_invitation(client, adult)) == UNAVAILABLE


async def test_head_on_a_do_not_release_list_cannot_invite(session, client, head, ava, adult):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    assert get_error(await send_invitation(client, adult)) == UNAVAILABLE
