import asyncio
from datetime import date

from dev.factories.health import create_immunization
from dev.factories.uploads import create_file_content, create_upload
from dev.factories.users import create_household_head
from fieldhouse.health.immunizations import MAX_IMMUNIZATIONS_PER_PERSON
from fieldhouse.health.models import Immunization

MMR = {"vaccine": "MMR", "date": "2022-05-09"}


async def test_uploaded_pdf_is_served_by_its_immunization(client, ava):
    content = create_file_content("PDF")
    upload = (await client.post("/uploads", files={"file": content})).json()
    created = await client.post(
        f"/persons/{ava.id}/immunizations", json=MMR | {"fileUrl": upload["url"]}
    )

    response = await client.get(created.json()["fileUrl"])

    assert (response.headers["content-type"], response.content) == ("application/pdf", content)


async def test_upload_of_another_user_cannot_be_attached(client, session, settings, branch, ava):
    upload = await create_upload(session, settings, await create_household_head(session, branch))

    response = await client.post(
        f"/persons/{ava.id}/immunizations", json=MMR | {"fileUrl": f"/uploads/{upload.id}"}
    )

    assert response.status_code == 404


async def test_file_is_excluded_from_the_http_cache(client, session, settings, head, ava):
    upload = await create_upload(session, settings, head)
    immunization = await create_immunization(session, ava, upload=upload)

    response = await client.get(immunization.file_url)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_immunization_serves_no_other_upload(client, session, settings, head, ava):
    immunization = await create_immunization(
        session, ava, upload=await create_upload(session, settings, head)
    )
    other_upload = await create_upload(session, settings, head)

    response = await client.get(f"/immunizations/{immunization.id}/files/{other_upload.id}")

    assert response.status_code == 404


async def test_update_keeps_a_file_that_another_adult_uploaded(
    client, session, settings, ava, spouse
):
    immunization = await create_immunization(
        session, ava, upload=await create_upload(session, settings, spouse)
    )

    response = await client.put(
        f"/immunizations/{immunization.id}", json=MMR | {"fileUrl": immunization.file_url}
    )

    assert response.json()["fileUrl"] == immunization.file_url


async def test_detached_file_is_no_longer_served(client, session, settings, head, ava):
    immunization = await create_immunization(
        session, ava, upload=await create_upload(session, settings, head)
    )

    await client.put(f"/immunizations/{immunization.id}", json=MMR | {"fileUrl": None})

    assert (await client.get(immunization.file_url)).status_code == 404


async def test_future_date_gives_a_field_error(client, ava):
    response = await client.post(
        f"/persons/{ava.id}/immunizations", json=MMR | {"date": "2027-01-13"}
    )

    assert response.json()["fieldErrors"] == {"date": "The date can't be in the future."}


async def test_deleted_immunization_is_not_listed(client, session, ava):
    immunization = await create_immunization(session, ava)

    await client.delete(f"/immunizations/{immunization.id}")

    assert (await client.get(f"/persons/{ava.id}")).json()["immunizations"] == []


async def test_duplicate_create_returns_the_same_record(client, ava):
    path = f"/persons/{ava.id}/immunizations"

    first, second = await asyncio.gather(client.post(path, json=MMR), client.post(path, json=MMR))

    assert first.json()["id"] == second.json()["id"]


async def test_same_dose_with_another_file_is_a_new_record(client, session, settings, head, ava):
    path = f"/persons/{ava.id}/immunizations"
    upload = await create_upload(session, settings, head)
    first = await client.post(path, json=MMR)

    second = await client.post(path, json=MMR | {"fileUrl": f"/uploads/{upload.id}"})

    assert first.json()["id"] != second.json()["id"]


async def test_create_past_the_limit_returns_409(client, session, ava):
    session.add_all(
        Immunization(person_id=ava.id, vaccine="Tdap", date=date(2022, 5, 9))
        for _ in range(MAX_IMMUNIZATIONS_PER_PERSON)
    )

    response = await client.post(f"/persons/{ava.id}/immunizations", json=MMR)

    assert response.status_code == 409
