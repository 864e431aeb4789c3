from dev.factories.catalog import create_program
from dev.factories.registrations import create_registration
from tests.support.orders import build_item, post_order


async def get_group(client, group):
    return (await client.get(f"/program-groups/{group.id}")).json()


async def test_group_is_one_entry_of_the_list(session, client, branch, weeks):
    await create_program(session, branch)

    page = (await client.get("/programs")).json()

    assert page["totalCount"] == 2
    assert [item["group"] and item["group"]["programCount"] for item in page["items"]] == [3, None]


async def test_group_is_listed_when_only_a_later_program_matches(client, weeks):
    page = (await client.get("/programs", params={"dateFrom": str(weeks[2].start_date)})).json()

    assert [item["id"] for item in page["items"]] == [str(weeks[2].id)]


async def test_search_matches_the_title_of_the_group(client, group, weeks):
    group.title = "Wilderness Weeks"

    assert (await client.get("/programs?search=wilderness")).json()["totalCount"] == 1


async def test_group_is_open_while_one_program_has_spots(client, group, weeks):
    weeks[0].capacity = 0

    assert (await get_group(client, group))["availability"] == "open"


async def test_grid_omits_unpublished_programs_and_shortens_titles(client, group, weeks):
    weeks[1].is_draft = True

    assert [item["label"] for item in (await get_group(client, group))["programs"]] == [
        "Week 1",
        "Week 3",
    ]


async def test_grid_names_who_is_busy(session, client, branch, group, weeks, theo):
    lesson = await create_program(session, branch, start_times=[weeks[0].starts_at])
    await create_registration(session, lesson, [theo])

    [restriction] = (await get_group(client, group))["programs"][0]["restrictions"]

    assert (restriction["personId"], restriction["reasonCode"]) == (
        str(theo.id),
        "schedule_conflict",
    )


async def test_own_hold_stays_selectable(client, group, weeks, ava):
    await post_order(client, build_item(weeks[0], ava))

    assert (await get_group(client, group))["programs"][0]["restrictions"] == []
