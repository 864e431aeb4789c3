from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord
from dev.factories.catalog import create_event
from dev.factories.registrations import create_registration
from fieldhouse.registrations.models import Registration


async def test_record_with_a_write_only_relationship_is_loaded(session, branch, ava):
    registration = await create_registration(session, await create_event(session, branch), [ava])
    session.expunge_all()

    loaded = await load_record(session, Registration, BaseRecord(id=registration.id))

    assert loaded.person_ids == {ava.id}
