import asyncio
from datetime import timedelta

from dev.factories.catalog import create_program
from fieldhouse.notifications.types import NotificationType
from tests.support.checkout import get_checkout, get_registration
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.orders import build_item, get_reference, list_statuses, post_order, put_order
from tests.support.registrations import post_cancellation, post_registration


async def test_order_holds_every_item_until_the_same_time(client, weeks, ava):
    response = await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))

    order = response.json()
    assert response.status_code == 201
    assert list_statuses(order) == ["pending_payment"] * 2
    assert {item["holdExpiresAt"] for item in order["registrations"]} == {order["holdExpiresAt"]}


async def test_single_registration_is_an_order_of_one(client, weeks, ava):
    [registration] = (await post_registration(client, weeks[0], [ava])).json()

    response = await put_order(
        client, registration, build_item(weeks[0], ava), build_item(weeks[1], ava)
    )

    assert response.json()["registrations"][0]["id"] == registration["id"]


async def test_full_item_is_reported_and_the_rest_is_held(client, weeks, ava):
    weeks[1].capacity = 0

    order = (await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))).json()

    assert list_statuses(order) == ["pending_payment"]
    assert [(item["refId"], item["code"]) for item in order["unavailable"]] == [
        (str(weeks[1].id), "full")
    ]


async def test_full_item_joins_the_waitlist_and_costs_nothing(client, weeks, ava):
    weeks[0].capacity = 0

    order = (
        await post_order(
            client, build_item(weeks[0], ava, joinWaitlist=True), build_item(weeks[1], ava)
        )
    ).json()

    assert (list_statuses(order), order["totalCents"]) == (["waitlisted", "pending_payment"], 21500)


async def test_order_without_an_available_item_is_refused(client, weeks, ava):
    weeks[0].capacity = 0

    assert get_error(await post_order(client, build_item(weeks[0], ava))) == (409, "full")


async def test_items_cannot_overlap_for_a_person(session, client, branch, weeks, ava):
    lesson = await create_program(session, branch, start_times=[weeks[0].starts_at])

    response = await post_order(client, build_item(weeks[0], ava), build_item(lesson, ava))

    assert get_error(response) == (409, "schedule_conflict")


async def test_items_can_overlap_for_different_people(session, client, branch, weeks, ava, theo):
    lesson = await create_program(session, branch, start_times=[weeks[0].starts_at])

    response = await post_order(client, build_item(weeks[0], ava), build_item(lesson, theo))

    assert list_statuses(response.json()) == ["pending_payment"] * 2


async def test_duplicate_item_is_invalid(client, weeks, ava, theo):
    response = await post_order(client, build_item(weeks[0], ava), build_item(weeks[0], theo))

    assert response.json()["fieldErrors"] == {"items": "Choose each activity only once."}


async def test_replacing_every_item_does_not_extend_the_hold(client, clock, weeks, ava):
    order = (await post_order(client, build_item(weeks[0], ava))).json()
    clock.shift(timedelta(minutes=10))

    response = await put_order(client, order, build_item(weeks[1], ava))

    assert response.json()["holdExpiresAt"] == order["holdExpiresAt"]


async def test_ordering_a_held_item_again_does_not_extend_the_hold(client, clock, weeks, ava):
    order = (await post_order(client, build_item(weeks[0], ava))).json()
    clock.shift(timedelta(minutes=10))

    response = await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))

    assert {item["holdExpiresAt"] for item in response.json()["registrations"]} == {
        order["holdExpiresAt"]
    }


async def test_dropped_item_is_offered_to_the_waitlist(
    client, other_client, other_head, weeks, ava
):
    weeks[0].capacity = 1
    order = (await post_order(client, build_item(weeks[0], ava))).json()
    waiting = (
        await post_order(other_client, build_item(weeks[0], other_head.person, joinWaitlist=True))
    ).json()

    await put_order(client, order, build_item(weeks[1], ava))

    assert (await get_registration(other_client, get_reference(waiting)))["canAcceptOffer"]


async def test_offer_leaves_the_order_of_its_waitlist_entry(client, run_job, weeks, ava):
    weeks[0].capacity = 0
    order = (
        await post_order(
            client, build_item(weeks[0], ava, joinWaitlist=True), build_item(weeks[1], ava)
        )
    ).json()
    weeks[0].capacity = 1

    await run_job("reconcile_offerings")

    assert list_statuses(await get_checkout(client, get_reference(order))) == ["waitlisted"]


async def test_cancelling_one_item_keeps_the_others_held(client, weeks, ava):
    order = (await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))).json()

    await post_cancellation(client, get_reference(order))

    state = await get_checkout(client, get_reference(order))
    assert (state["step"], state["totalCents"]) == ("health", 21500)


async def test_expired_order_is_announced_once(session, client, clock, run_job, head, weeks, ava):
    await post_order(client, *(build_item(week, ava) for week in weeks))
    clock.shift(timedelta(minutes=15))

    await run_job("reconcile_offerings")

    assert len(await list_notification_bodies(session, head, NotificationType.HOLD_EXPIRED)) == 1


async def test_adult_cannot_change_an_order_with_people_they_do_not_manage(
    session, client, create_client, weeks, spouse, ava
):
    order = (await post_order(client, build_item(weeks[0], ava))).json()
    spouse.can_book_for_dependents = False

    response = await put_order(create_client(spouse), order, build_item(weeks[1], spouse.person))

    assert response.status_code == 403


async def test_concurrent_orders_in_opposite_item_order_sell_each_spot_once(
    session, client, other_client, other_head, weeks, ava
):
    weeks[0].capacity = weeks[1].capacity = weeks[2].capacity = 1
    await session.commit()

    responses = await asyncio.gather(
        post_order(client, *(build_item(week, ava) for week in weeks)),
        post_order(other_client, *(build_item(week, other_head.person) for week in weeks[::-1])),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
