from uuid import uuid4

import pytest

from dev.factories.admin import create_branch_admin
from dev.factories.attendance import create_staffed_occurrence
from dev.factories.health import create_pickup_restriction
from dev.factories.households import create_child
from fieldhouse.core.i18n import Language
from tests.support.incidents import post_incident
from tests.support.notifications import list_mail_subjects, list_unread_titles


@pytest.fixture
async def ben(session, other_head):
    household = other_head.person.household
    return await create_child(session, household, first_name="Ben", last_name="Núñez")


@pytest.fixture
async def occurrence(session, branch, volunteer, other_head, ava, ben):
    will = await create_child(session, other_head.person.household, first_name="Will")
    return await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[ava, ben, will]
    )


@pytest.fixture
async def incident(staff_client, occurrence, ava, ben):
    response = await post_incident(
        staff_client,
        sessionId=str(occurrence.id),
        personIds=[str(ava.id), str(ben.id)],
        location="Ben's cubby",
        peopleInvolved="Mia Park (7) and the lifeguard",
        description="Ben Núñez pushed Ava. Mia saw it.",
    )
    return response.json()


@pytest.fixture
def post_summary(staff_client, incident, ava):
    return lambda text, person=ava: staff_client.post(
        f"/incidents/{incident['id']}/guardian-summaries",
        json={"personId": str(person.id), "text": text},
        headers={"Idempotency-Key": str(uuid4())},
    )


@pytest.fixture
async def summary_url(post_summary):
    [summary] = (await post_summary("Ava was pushed.")).json()["guardianSummaries"]
    return f"/guardian-summaries/{summary['id']}"


async def test_report_alerts_the_branch_staff(session, staff, volunteer_client, occurrence):
    await post_incident(volunteer_client, sessionId=str(occurrence.id), type="injury")

    assert await list_unread_titles(session, staff) == ["New incident: injury"]


async def test_report_is_mailed_to_the_branch_admins(session, branch, staff_client):
    admin = await create_branch_admin(session, branch)

    await post_incident(staff_client, type="injury")

    assert await list_mail_subjects(session, admin.email) == ["New incident: injury"]


async def test_report_does_not_alert_volunteers(session, volunteer, incident):
    assert await list_unread_titles(session, volunteer) == []


async def test_report_lists_the_linked_people(incident):
    assert [person["name"] for person in incident["persons"]] == ["Ava Whitfield", "Ben Núñez"]


async def test_person_outside_the_roster_cannot_be_linked(volunteer_client, occurrence, theo):
    response = await post_incident(
        volunteer_client, sessionId=str(occurrence.id), personIds=[str(theo.id)]
    )

    assert list(response.json()["fieldErrors"]) == ["personIds"]


async def test_follow_up_links_a_further_person(staff_client, occurrence, ava):
    incident = (await post_incident(staff_client, sessionId=str(occurrence.id))).json()

    response = await staff_client.post(
        f"/incidents/{incident['id']}/notes",
        json={"personIds": [str(ava.id)]},
        headers={"Idempotency-Key": "link"},
    )

    assert [person["name"] for person in response.json()["persons"]] == ["Ava Whitfield"]


async def test_draft_replaces_other_names(incident):
    expected = "Another participant pushed Ava. Another participant saw it."

    assert incident["persons"][0]["summaryDraft"] == expected


async def test_draft_is_in_the_reporters_language(staff_client, staff, incident):
    staff.language = Language.SPANISH

    response = await staff_client.get(f"/incidents/{incident['id']}")

    assert response.json()["persons"][0]["summaryDraft"].startswith("Otro participante ")


@pytest.mark.parametrize("name", ["Ben", "ben", "NUNEZ", "Ben's friend", "Mia", "Will"])
async def test_summary_with_another_childs_name_is_refused(post_summary, name):
    response = await post_summary(f"Ava was pushed by {name}.")

    assert list(response.json()["fieldErrors"]) == ["text"]


async def test_ordinary_word_is_not_taken_for_a_bystanders_name(post_summary):
    assert (await post_summary("Ava will be fine.")).status_code == 200


async def test_summary_for_an_unlinked_child_returns_404(post_summary, theo):
    assert (await post_summary("He fell.", theo)).status_code == 404


async def test_guardian_is_notified(session, head, summary_url):
    assert await list_unread_titles(session, head) == ["An incident report about Ava"]


async def test_guardian_reads_nothing_typed_in_the_report(client, summary_url):
    response = await client.get(summary_url)

    assert response.json()["text"] == "Ava was pushed."
    assert "Ben" not in response.text


async def test_staff_see_the_acknowledgement(client, staff_client, incident, summary_url):
    await client.put(f"{summary_url}/acknowledgement")

    [summary] = (await staff_client.get(f"/incidents/{incident['id']}")).json()["guardianSummaries"]

    assert summary["acknowledgedByName"] == "Dana Whitfield"


async def test_first_acknowledgement_is_kept(client, create_client, spouse, summary_url):
    spouse.can_book_for_dependents = True
    await client.put(f"{summary_url}/acknowledgement")

    response = await create_client(spouse).put(f"{summary_url}/acknowledgement")

    assert response.json()["acknowledgedByName"] == "Dana Whitfield"


async def test_unacknowledged_summary_is_a_safety_alert(client, summary_url):
    alerts = (await client.get("/household/safety-alerts")).json()

    assert [item["person"]["firstName"] for item in alerts["unacknowledgedSummaries"]] == ["Ava"]


async def test_child_with_two_summaries_is_flagged_once_for_a_missing_phone(client, post_summary):
    await post_summary("Ava was pushed.")
    await post_summary("Ava is fine.")

    alerts = (await client.get("/household/safety-alerts")).json()

    assert len(alerts["unacknowledgedSummaries"]) == 2
    assert [child["firstName"] for child in alerts["childrenWithoutPhone"]] == ["Ava"]


async def test_acknowledged_summary_is_no_safety_alert(client, summary_url):
    await client.put(f"{summary_url}/acknowledgement")

    assert (await client.get("/household/safety-alerts")).json()["unacknowledgedSummaries"] == []


async def test_summary_is_no_safety_alert_for_a_restricted_adult(
    session, client, head, ava, summary_url
):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    assert (await client.get("/household/safety-alerts")).json()["unacknowledgedSummaries"] == []


async def test_restricted_adult_cannot_read_the_summary(session, client, head, ava, summary_url):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    assert (await client.get(summary_url)).status_code == 404


async def test_staff_learn_that_no_guardian_can_sign_in(post_summary, head):
    head.is_active = False

    [summary] = (await post_summary("Ava was pushed.")).json()["guardianSummaries"]

    assert summary["hasReader"] is False
