import asyncio

from sqlalchemy import func, select, update

from dev.factories.branches import create_branch
from dev.factories.catalog import create_class
from dev.factories.households import create_child
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.privacy.models import DeletionRequest

PATH = "/me/deletion-request"


async def get_pending_request(client):
    return (await client.get(PATH)).json()["pendingRequest"]


async def count_requests(session):
    return await session.scalar(select(func.count(DeletionRequest.id)))


async def test_request_goes_to_the_branch_of_the_household(client, session, head):
    head.home_branch_id = (await create_branch(session)).id

    await client.put(PATH)

    assert (await get_pending_request(client))["branch"]["name"] == "Riverside"


async def test_simultaneous_requests_create_one_record(client, session):
    responses = await asyncio.gather(client.put(PATH), client.put(PATH))

    assert [response.status_code for response in responses] == [204, 204]
    assert await count_requests(session) == 1


async def test_withdrawal_removes_the_pending_request(client):
    await client.put(PATH)

    await client.delete(PATH)

    assert await get_pending_request(client) is None


async def test_withdrawal_keeps_the_request_of_another_user(client, session, other_client):
    await client.put(PATH)

    await other_client.delete(PATH)

    assert await count_requests(session) == 1


async def test_withdrawal_keeps_a_completed_request(client, session):
    await client.put(PATH)
    await session.execute(update(DeletionRequest).values(completed_at=get_current_time()))

    await client.delete(PATH)

    assert await count_requests(session) == 1


async def test_heads_status_names_the_whole_household(client, ava, theo):
    persons = (await client.get(PATH)).json()["coveredPersons"]

    assert [person["firstName"] for person in persons] == ["Dana", "Ava", "Theo"]


async def test_other_adults_status_names_only_them(create_client, spouse, ava):
    persons = (await create_client(spouse).get(PATH)).json()["coveredPersons"]

    assert [person["firstName"] for person in persons] == ["Marcus"]


async def test_status_lists_every_blocker(client, session, branch, spouse, ava, invoice):
    registration = await create_registration(session, await create_class(session, branch), [ava])

    blockers = (await client.get(PATH)).json()["blockers"]

    assert [(blocker["code"], blocker["target"]) for blocker in blockers] == [
        ("household_has_other_login", None),
        ("account_not_settled", f"invoices/{invoice.id}"),
        ("has_upcoming_registrations", f"registrations/{registration.id}"),
    ]


async def test_households_invoice_does_not_block_another_adult(create_client, spouse, invoice):
    assert (await create_client(spouse).get(PATH)).json()["blockers"] == []


async def test_person_added_after_the_request_blocks_it(client, session, household):
    await client.put(PATH)

    await create_child(session, household)

    assert (await client.get(PATH)).json()["blockers"][0]["code"] == "person_not_named"


async def test_duplicate_request_sends_one_mail_that_names_everyone(client, session, ava):
    await client.put(PATH)
    await client.put(PATH)

    [mail] = await session.scalars(select(OutboxMessage))
    assert "delete the data of: Dana Whitfield, Ava Whitfield." in mail.body


async def test_mail_lists_the_blockers(client, session, invoice):
    await client.put(PATH)

    assert invoice.number in await session.scalar(select(OutboxMessage.body))


async def test_withdrawal_is_confirmed_by_mail(client, session):
    await client.put(PATH)

    await client.delete(PATH)

    subjects = await session.scalars(select(OutboxMessage.subject))
    assert "Your data deletion request is withdrawn" in subjects.all()
