from datetime import date, timedelta

import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_extra, create_rental_request
from dev.factories.users import create_household_head
from fieldhouse.billing.models import CardState
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from tests.support.checkout import get_registration
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.rentals import get_local_time, post_rental


async def test_request_creates_a_registration_for_the_renter(client, head, court, card):
    body = (await post_rental(client, court, card)).json()

    assert (body["kind"], body["status"], body["title"]) == ("rental", "requested", "Court 2")
    assert body["participantIds"] == [str(head.person_id)]


async def test_registration_carries_the_details_of_the_request(client, session, court, card):
    extra = await create_extra(session, court, name="Scoreboard", price_cents=1500)

    response = await post_rental(
        client,
        court,
        card,
        extraIds=[str(extra.id)],
        expectedTotalCents=8500,
        expectedDueOnApprovalCents=2125,
    )

    assert response.json()["rental"] == {
        "purpose": "Pickup basketball",
        "headcount": 10,
        "hourCount": 2,
        "hourlyCents": 3500,
        "spaceCents": 7000,
        "extras": [{"name": "Scoreboard", "priceCents": 1500}],
        "priceCents": 8500,
        "paymentOption": "deposit",
        "dueOnApprovalCents": 2125,
        "declineReason": None,
    }


async def test_request_charges_nothing(client, gateway, court, card):
    response = await post_rental(client, court, card)

    assert (response.status_code, list_charged_amounts(gateway)) == (201, [])


async def test_request_is_not_part_of_the_balance(client, registration):
    assert (await client.get("/balance")).json()["balanceCents"] == 0


async def test_request_keeps_its_price_after_a_price_change(client, terms, registration):
    terms.hourly_cents = 5000

    assert (await get_registration(client, registration))["totalCents"] == 7000


@pytest.mark.parametrize("hourly_cents", [3000, 4000])
async def test_total_other_than_the_one_shown_is_refused(client, terms, court, card, hourly_cents):
    terms.hourly_cents = hourly_cents

    assert get_error(await post_rental(client, court, card)) == (409, "price_changed")


@pytest.mark.parametrize("percent", [10, 50])
async def test_deposit_other_than_the_one_shown_is_refused(client, terms, court, card, percent):
    terms.deposit_percent = percent

    assert get_error(await post_rental(client, court, card)) == (409, "price_changed")


@pytest.mark.parametrize(
    "starts_at",
    [
        pytest.param(get_local_time(13), id="overlaps a request"),
        pytest.param(get_local_time(7), id="starts before opening"),
        pytest.param(get_local_time(19), id="ends after closing"),
        pytest.param(get_local_time(9, 30), id="starts between slots"),
        pytest.param(get_local_time(9, day=date(2027, 1, 11)), id="is in the past"),
    ],
)
async def test_time_outside_the_free_slots_is_refused(client, court, card, registration, starts_at):
    response = await post_rental(client, court, card, starts_at=starts_at)

    assert get_error(response) == (409, "slot_unavailable")


async def test_back_to_back_rentals_are_allowed(client, court, card, registration):
    response = await post_rental(client, court, card, starts_at=get_local_time(16))

    assert response.status_code == 201


async def test_rental_may_overlap_a_class_of_the_renter(client, session, branch, head, court, card):
    offering = await create_class(session, branch, start_times=[get_local_time(14)])
    await create_registration(session, offering, [head.person])

    assert (await post_rental(client, court, card)).status_code == 201


async def test_headcount_at_the_limit_is_accepted(client, court, card):
    assert (await post_rental(client, court, card, headcount=20)).status_code == 201


async def test_headcount_above_the_limit_is_refused(client, court, card):
    response = await post_rental(client, court, card, headcount=21)

    assert response.json()["fieldErrors"] == {"headcount": "This space holds up to 20 people."}


async def test_inactive_household_is_refused(client, household, court, card):
    household.membership_status = MembershipStatus.EXPIRED

    assert get_error(await post_rental(client, court, card)) == (409, "membership_inactive")


async def test_card_is_required_with_a_gateway(client, court):
    assert list((await post_rental(client, court)).json()["fieldErrors"]) == ["cardId"]


async def test_single_use_card_is_refused(client, session, head, court):
    card = await create_card(
        session,
        head,
        state=CardState.SINGLE_USE,
        usable_until=get_current_time() + timedelta(hours=1),
    )

    assert list((await post_rental(client, court, card)).json()["fieldErrors"]) == ["cardId"]


async def test_card_of_another_user_returns_404(client, session, branch, court):
    card = await create_card(session, await create_household_head(session, branch))

    assert (await post_rental(client, court, card)).status_code == 404


async def test_no_card_is_required_without_a_gateway(client_without_gateway, court):
    assert (await post_rental(client_without_gateway, court)).status_code == 201


async def test_no_card_is_required_for_a_free_space(client, terms, court):
    terms.hourly_cents = 0

    response = await post_rental(client, court, expectedTotalCents=0, expectedDueOnApprovalCents=0)

    assert response.status_code == 201


async def test_another_household_cannot_read_the_request(registration, other_client):
    assert (await other_client.get(f"/registrations/{registration.id}")).status_code == 404


async def test_second_rental_adds_no_statement_to_the_registration_list(
    client, session, head, court, registration, record_statements
):
    with record_statements() as statements_for_one:
        await client.get("/registrations")
    await create_rental_request(session, court, head, get_local_time(9))

    with record_statements() as statements_for_two:
        await client.get("/registrations")

    assert len(statements_for_two) == len(statements_for_one)
