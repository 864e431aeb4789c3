import pytest

from dev.factories.catalog import create_class, create_event
from dev.factories.registrations import create_registration
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.notifications.types import NotificationType
from tests.support.checkout import (
    get_registration,
)
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import create_waitlist_entry, post_cancellation


@pytest.fixture
async def full_class(session, branch):
    return await create_class(session, branch, capacity=0)


@pytest.fixture(autouse=True)
async def entry(session, full_class, head):
    return await create_waitlist_entry(session, full_class, [head.person])


@pytest.fixture
async def backup_class(session, branch):
    return await create_class(session, branch, title="Yoga")


@pytest.fixture
async def backup(session, backup_class, head):
    return await create_registration(session, backup_class, [head.person])


async def test_eligibility_warns_before_the_backup_is_booked(client, backup_class):
    [person] = (await client.get(f"/offerings/{backup_class.id}/eligibility")).json()

    assert person["isEligible"]
    assert person["waitlistWarning"].startswith("Dana is on the waitlist for Power Cycle")


@pytest.mark.usefixtures("backup")
async def test_entry_names_the_backup(client, entry):
    body = await get_registration(client, entry)

    assert body["waitlistWarning"].startswith("Dana is booked for Yoga")


@pytest.mark.usefixtures("backup")
async def test_listed_entry_names_the_backup(client, entry):
    items = (await client.get("/registrations")).json()["items"]

    [item] = [item for item in items if item["id"] == str(entry.id)]
    assert item["waitlistWarning"].startswith("Dana is booked for Yoga")


@pytest.mark.usefixtures("backup")
async def test_class_names_the_backup(client, full_class):
    [booking] = (await client.get(f"/classes/{full_class.id}")).json()["bookings"]

    assert booking["waitlistWarning"].startswith("Dana is booked for Yoga")


@pytest.mark.parametrize("titles", [("Aqua Fit", "Yoga"), ("Yoga", "Aqua Fit")])
async def test_simultaneous_backups_are_named_in_title_order(
    client, session, branch, head, entry, titles
):
    for title in titles:
        backup_class = await create_class(session, branch, title=title)
        await create_registration(session, backup_class, [head.person])

    body = await get_registration(client, entry)

    assert body["waitlistWarning"].startswith("Dana is booked for Aqua Fit")


async def test_warning_ends_with_the_backup(client, entry, backup):
    await post_cancellation(client, backup)

    assert (await get_registration(client, entry))["waitlistWarning"] is None


@pytest.mark.usefixtures("backup")
async def test_warning_omits_a_booking_that_the_caller_may_not_see(
    create_client, session, branch, head, spouse, backup_class
):
    event = await create_event(session, branch, capacity=0, start_times=[backup_class.starts_at])
    shared_entry = await create_waitlist_entry(session, event, [head.person, spouse.person])

    body = await get_registration(create_client(spouse), shared_entry)

    assert body["waitlistWarning"] is None


@pytest.mark.usefixtures("backup")
async def test_overlap_is_announced_once(session, head, run_job):
    await run_job("reconcile_offerings", run_count=2)

    [body] = await list_notification_bodies(session, head, NotificationType.WAITLIST_OVERLAP)
    assert body.startswith("Dana is booked for Yoga")


@pytest.mark.usefixtures("backup")
async def test_skipped_entry_is_told_once_with_the_reason(session, head, full_class, run_job):
    await change_capacity(session, offering_id=full_class.id, capacity=1)
    await run_job("reconcile_offerings")

    [body] = await list_notification_bodies(session, head, NotificationType.WAITLIST_SKIPPED)
    assert "we couldn't give it to Dana. This overlaps with Yoga" in body


@pytest.mark.usefixtures("backup")
async def test_skipped_entry_is_told_of_each_new_spot(session, head, full_class):
    await change_capacity(session, offering_id=full_class.id, capacity=1)

    await change_capacity(session, offering_id=full_class.id, capacity=2)

    bodies = await list_notification_bodies(session, head, NotificationType.WAITLIST_SKIPPED)
    assert len(bodies) == 2


async def test_entry_that_no_spot_reaches_is_not_told(
    session, other_head, full_class, backup_class
):
    await create_waitlist_entry(session, full_class, [other_head.person])
    await create_registration(session, backup_class, [other_head.person])

    await change_capacity(session, offering_id=full_class.id, capacity=1)

    assert await list_notification_bodies(session, other_head) == []
