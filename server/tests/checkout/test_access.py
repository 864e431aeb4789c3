import pytest

from dev.factories.checkout import create_hold
from tests.support.errors import get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "checkout"),
        ("POST", "checkout"),
        ("PUT", "participants"),
        ("POST", "form-responses"),
        ("PUT", "health"),
        ("POST", "cancel"),
        ("DELETE", "participants/{person_id}"),
    ],
)
async def test_registration_of_another_household_is_not_found(
    other_client, other_head, hold, method, path
):
    person = {"personId": str(other_head.person_id)}
    signature = {"formId": str(hold.id), "version": 1, "answers": {}, "signedName": "Grace"}
    # Valid for every route, because each ignores the fields of the others.
    body = {"participants": [person], "responses": [person | signature], "expectedTotalCents": 0}

    response = await other_client.request(
        method,
        f"/registrations/{hold.id}/{path.format(person_id=other_head.person_id)}",
        json=body,
        headers={"Idempotency-Key": "key"},
    )

    assert get_error(response) == (404, "not_found")


async def test_adult_cannot_read_the_wizard_of_a_child_whom_they_do_not_manage(
    create_client, session, head, program, ava, spouse
):
    hold = await create_hold(session, program, head, [spouse.person, ava])

    response = await create_client(spouse).get(f"/registrations/{hold.id}/checkout")

    assert get_error(response) == (403, "forbidden")
