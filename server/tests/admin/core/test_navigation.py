from tests.support.admin import read_text


async def test_group_links_to_its_first_page(admin_client):
    response = await admin_client.get("/admin/refunds/list")

    assert '<a href="/admin/invoices/list" aria-current="location">' in response.text


async def test_list_shows_the_pages_of_its_group_as_tabs(admin_client):
    response = await admin_client.get("/admin/refunds/list")

    assert "Invoices Payments Refunds" in read_text(response)


async def test_tab_needs_the_permission_of_its_view(admin_client, global_admin_client):
    assert "/admin/admins/list" in (await global_admin_client.get("/admin/branches/list")).text
    assert "/admin/admins/list" not in (await admin_client.get("/admin/branches/list")).text
