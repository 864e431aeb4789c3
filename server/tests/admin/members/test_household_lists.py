"""The lists that a household's page links to."""

import re

import pytest
from markupsafe import Markup

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.users import create_household_head
from tests.support.admin import read_text


@pytest.fixture
async def similar_household(session, gateway, branch, head, household):
    """A household whose number contains that of `household`. Each has one paid registration."""
    other_head = await create_household_head(session, branch)
    other_head.person.household.number = f"{household.number}0"
    program = await create_program(session, branch)
    for user in (head, other_head):
        card = await create_card(session, user)
        await create_paid_registration(session, gateway, program, card, [user.person])
    return other_head.person.household


@pytest.mark.parametrize("link_text", ["All registrations", "All invoices", "Payments"])
async def test_list_leaves_out_a_household_with_a_similar_number(
    admin_client, household, similar_household, link_text
):
    page = await admin_client.get(f"/admin/households/details/{household.id}")
    url = re.search(rf'href="([^"]+)">{link_text}<', page.text)[1]

    response = await admin_client.get(Markup(url).unescape())

    assert read_text(response).endswith("1–1 of 1")
    assert str(similar_household.id) not in response.text


async def test_filter_does_not_name_a_household_of_another_branch(
    session, admin_client, other_branch
):
    household = (await create_household_head(session, other_branch)).person.household

    response = await admin_client.get(f"/admin/invoices/list?household_id={household.id}")

    assert household.name not in read_text(response)
