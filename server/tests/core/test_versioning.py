import pytest
from sqlalchemy import delete, update
from sqlalchemy.orm.exc import StaleDataError

from fieldhouse.core.errors import EditConflictError, NotFoundError
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Person
from tests.support.races import run_interleaved


def create_rename(person, first_name, *, expected_version):
    async def rename_person(session):
        record = await session.get_one(Person, person.id)
        await lock_for_edit(session, record, expected_version)
        record.first_name = first_name
        await session.flush()

    return rename_person


async def test_flush_increments_the_version(session, ava):
    ava.first_name = "Eva"

    await session.flush()

    assert ava.version == 2


async def test_assigning_an_equal_value_keeps_the_version(session, ava):
    ava.first_name = "Ava"

    await session.flush()

    assert ava.version == 1


async def test_update_statement_makes_the_earlier_version_stale(session, ava):
    await session.execute(update(Person).filter_by(id=ava.id).values(first_name="Eva"))

    with pytest.raises(EditConflictError):
        await lock_for_edit(session, ava, 1)


async def test_loaded_record_can_be_flushed_after_an_update_statement(session, ava):
    await session.execute(update(Person).filter_by(id=ava.id).values(first_name="Eva"))
    ava.last_name = "Stone"

    await session.flush()

    assert ava.version == 3


async def test_deleted_record_is_not_found(session, ava):
    statement = delete(Person).filter_by(id=ava.id)
    await session.execute(statement, execution_options={"synchronize_session": False})

    with pytest.raises(NotFoundError):
        await lock_for_edit(session, ava, 1)


async def test_second_concurrent_edit_of_one_version_conflicts(session, session_factory, ava):
    await session.commit()

    with pytest.raises(EditConflictError):
        await run_interleaved(
            session_factory,
            create_rename(ava, "Eva", expected_version=1),
            create_rename(ava, "Ada", expected_version=1),
        )


async def test_concurrent_edits_without_a_version_both_succeed(session, session_factory, ava):
    await session.commit()

    await run_interleaved(
        session_factory,
        create_rename(ava, "Eva", expected_version=None),
        create_rename(ava, "Ada", expected_version=None),
    )

    await session.refresh(ava)
    assert (ava.first_name, ava.version) == ("Ada", 3)


async def test_concurrent_edit_fails_without_the_lock(session, session_factory, ava, remove_lock):
    await session.commit()
    remove_lock("persons")

    with pytest.raises(StaleDataError):
        await run_interleaved(
            session_factory,
            create_rename(ava, "Eva", expected_version=None),
            create_rename(ava, "Ada", expected_version=None),
        )
