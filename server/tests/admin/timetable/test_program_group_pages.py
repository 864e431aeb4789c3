import pytest
from sqlalchemy import select

from dev.factories.catalog import create_program, create_program_group
from fieldhouse.catalog.models import Offering, ProgramGroup


@pytest.fixture
async def group(session, branch):
    return await create_program_group(session, branch)


async def list_grouped_ids(session):
    return list(await session.scalars(select(Offering.id).where(Offering.group_id.is_not(None))))


async def post_group(client, branch, program):
    values = {"title": "Camp", "unit": "week", "program_ids": program.id}
    return await client.submit_form(f"/admin/program-groups/new?branch={branch.id}", values)


async def test_new_group_takes_the_chosen_programs(session, admin_client, branch):
    program = await create_program(session, branch)

    await post_group(admin_client, branch, program)

    assert await list_grouped_ids(session) == [program.id]


async def test_program_of_another_branch_is_refused(
    session, global_admin_client, branch, other_branch
):
    await post_group(global_admin_client, branch, await create_program(session, other_branch))

    assert await list_grouped_ids(session) == []


async def test_new_group_belongs_to_the_selected_branch(session, global_admin_client, other_branch):
    await post_group(global_admin_client, other_branch, await create_program(session, other_branch))

    assert await session.scalar(select(ProgramGroup.branch_id)) == other_branch.id


async def test_edit_exchanges_the_programs(session, admin_client, branch, group):
    await create_program(session, branch, group_id=group.id)
    added = await create_program(session, branch)
    page = await admin_client.get(f"/admin/program-groups/{group.id}/edit")

    await admin_client.submit_page(page, {"title": "Camp", "program_ids": [str(added.id)]})

    assert await list_grouped_ids(session) == [added.id]


async def test_deleting_a_group_keeps_its_programs(session, admin_client, client, branch, group):
    await create_program(session, branch, group_id=group.id)

    await admin_client.submit_form(f"/admin/program-groups/{group.id}/delete")

    assert [item["group"] for item in (await client.get("/programs")).json()["items"]] == [None]
