from uuid import uuid4

import pytest
from pydantic import AnyUrl

from dev.factories.branches import create_branch
from dev.factories.households import create_child, create_person
from dev.factories.users import create_staff_user, create_user
from fieldhouse.auth.models import Role
from fieldhouse.branches.features import Feature


async def test_get_me_without_token_returns_401(create_client):
    response = await create_client().get("/me")

    assert response.status_code == 401


async def test_disabled_account_returns_401_on_the_next_request(client, head):
    head.is_active = False

    response = await client.get("/me")

    assert response.status_code == 401


async def test_features_require_both_branch_and_membership_type(client, branch, household):
    branch.features = [Feature.CLASSES, Feature.RENTALS]
    household.membership_type.features = [Feature.CLASSES, Feature.EVENTS]

    response = await client.get("/me")

    assert response.json()["features"] == ["classes", "card_payments"]


async def test_volunteer_features_exclude_staff_only_tools(create_client, session, branch):
    branch.features = []
    volunteer = await create_staff_user(session, branch, role=Role.VOLUNTEER)

    response = await create_client(volunteer).get("/me")

    assert response.json()["features"] == ["card_payments", "attendance", "incidents", "tasks"]


async def test_head_sees_every_household_member(client, session, household):
    await create_person(session, household, first_name="Marcus")
    await create_child(session, household, first_name="Ava")

    response = await client.get("/me")

    members = response.json()["householdMembers"]
    assert [member["firstName"] for member in members] == ["Dana", "Marcus", "Ava"]


@pytest.mark.parametrize(
    ("is_permitted", "expected"), [(False, ["Marcus"]), (True, ["Marcus", "Ava"])]
)
async def test_other_adult_sees_dependents_only_when_permitted(
    create_client, session, household, is_permitted, expected
):
    spouse = await create_person(session, household, first_name="Marcus")
    await create_child(session, household, first_name="Ava")
    user = await create_user(session, spouse, can_book_for_dependents=is_permitted)

    response = await create_client(user).get("/me")

    assert [member["firstName"] for member in response.json()["householdMembers"]] == expected


async def test_changing_home_branch_keeps_the_staff_branch(create_client, session, branch):
    client = create_client(await create_staff_user(session, branch))
    other_branch = await create_branch(session, name="Northgate")

    await client.patch("/me", json={"homeBranchId": str(other_branch.id)})

    profile = (await client.get("/me")).json()
    assert profile["homeBranch"]["name"] == "Northgate"
    assert profile["staffBranch"]["name"] == "Riverside"


async def test_unknown_home_branch_returns_404(client):
    response = await client.patch("/me", json={"homeBranchId": str(uuid4())})

    assert response.status_code == 404


async def test_get_me_returns_the_privacy_policy_url(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "privacy_policy_url", AnyUrl("https://example.org/privacy"))

    response = await client.get("/me")

    assert response.json()["privacyPolicyUrl"] == "https://example.org/privacy"


async def test_setting_the_language_marks_it_as_chosen(client):
    await client.patch("/me", json={"language": "en"})

    assert (await client.get("/me")).json()["hasChosenLanguage"] is True
