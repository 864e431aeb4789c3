from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_event
from fieldhouse.billing.models import RevenueCategory
from fieldhouse.households.models import MembershipStatus
from fieldhouse.visits.models import Visit


@pytest.fixture
def scan_code(staff_client):
    async def scan_code(code, path="/scanner/cards"):
        headers = {"Idempotency-Key": uuid4().hex}
        return (await staff_client.post(path, json={"code": code}, headers=headers)).json()

    return scan_code


async def test_card_records_a_visit(session, head, scan_code):
    await scan_code(head.person.member_number)

    assert await session.scalar(select(Visit.person_id)) == head.person_id


async def test_event_scanner_reads_a_card(session, branch, head, scan_code):
    event = await create_event(session, branch, starts_in=timedelta(hours=1))

    result = await scan_code(head.person.member_number, f"/scanner/events/{event.id}/scans")

    assert (result["outcome"], result["checkIn"]["holderName"]) == (
        "member_card",
        head.person.full_name,
    )


async def test_denied_card_gives_the_reason(head, household, scan_code):
    household.membership_status = MembershipStatus.ON_HOLD

    check_in = (await scan_code(head.person.member_number))["checkIn"]

    assert (check_in["visitedAt"], check_in["denial"]) == (None, "on_hold")


async def test_member_in_arrears_is_admitted_with_an_alert(session, head, scan_code):
    invoice = await create_open_invoice(session, head, revenue_category=RevenueCategory.MEMBERSHIPS)
    invoice.due_date -= timedelta(days=60)

    check_in = (await scan_code(head.person.member_number))["checkIn"]

    assert (check_in["denial"], check_in["hasOverdueBalance"]) == (None, True)


async def test_card_of_a_removed_person_is_unknown(client, ava, scan_code):
    await client.delete(f"/persons/{ava.id}")

    assert (await scan_code(ava.member_number))["outcome"] == "unknown_code"
