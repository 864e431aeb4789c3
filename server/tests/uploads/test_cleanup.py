import os
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.health import create_immunization
from dev.factories.uploads import create_upload
from fieldhouse.core.clock import get_current_time
from fieldhouse.uploads.cleanup import delete_unattached_uploads
from fieldhouse.uploads.models import Upload
from fieldhouse.uploads.storage import get_upload_path


@pytest.fixture
async def upload(session, settings, head):
    return await create_upload(session, settings, head)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
async def test_unattached_file_is_kept_for_a_day(
    session, settings, clock, upload, age_hours, is_kept
):
    clock.shift(timedelta(hours=age_hours))

    await delete_unattached_uploads(session, settings)

    assert get_upload_path(settings, upload).exists() == is_kept


async def test_attached_file_is_kept(session, settings, clock, head, upload):
    await create_immunization(session, head.person, upload=upload)
    clock.shift(timedelta(days=400))

    await delete_unattached_uploads(session, settings)

    assert get_upload_path(settings, upload).exists()


async def test_undeletable_file_does_not_block_the_others(session, settings, clock, head, upload):
    other_upload = await create_upload(session, settings, head)
    get_upload_path(settings, upload).unlink()
    get_upload_path(settings, upload).mkdir()
    clock.shift(timedelta(days=2))

    await delete_unattached_uploads(session, settings)

    assert not get_upload_path(settings, other_upload).exists()
    assert list(await session.scalars(select(Upload.id))) == [upload.id]


@pytest.fixture
def write_file(settings):
    def write_file(name, *, age):
        path = settings.upload_directory / name
        path.write_bytes(b"%PDF-")
        timestamp = (get_current_time() - age).timestamp()
        os.utime(path, (timestamp, timestamp))
        return path

    return write_file


@pytest.mark.parametrize(
    ("name", "age_hours", "is_kept"),
    [("{id}.pdf", 25, False), ("{id}.pdf", 23, True), ("notes.txt", 25, True)],
)
async def test_file_without_a_record_is_deleted_after_a_day(
    upload, write_file, run_job, name, age_hours, is_kept
):
    path = write_file(name.format(id=uuid4()), age=timedelta(hours=age_hours))

    await run_job("clean_up_uploads")

    assert path.exists() == is_kept


async def test_database_that_knows_no_file_deletes_none(write_file, run_job):
    path = write_file(f"{uuid4()}.pdf", age=timedelta(days=30))

    await run_job("clean_up_uploads")

    assert path.exists()
