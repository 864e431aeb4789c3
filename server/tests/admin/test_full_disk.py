from dev.factories.catalog import create_program
from tests.support.admin import read_errors, read_text
from tests.support.full_disk import create_noise_image, limit_file_size

FULL_DISK_MESSAGE = (
    "The center's server is out of space, so that file wasn't saved. Try again later."
)


async def upload_program_photo(admin_client, program, size):
    files = {"photo": ("photo.png", create_noise_image(size))}
    with limit_file_size():
        return await admin_client.submit_form(
            f"/admin/programs/{program.id}/upload-photo", files=files
        )


async def test_back_office_form_reports_full_upload_directory(session, admin_client, branch):
    program = await create_program(session, branch)

    response = await upload_program_photo(admin_client, program, (800, 800))

    assert read_errors(response) == [FULL_DISK_MESSAGE]


async def test_back_office_page_reports_full_temporary_directory(session, admin_client, branch):
    program = await create_program(session, branch)

    response = await upload_program_photo(admin_client, program, (1500, 1500))

    assert response.status_code == 507
    assert FULL_DISK_MESSAGE in read_text(response)
