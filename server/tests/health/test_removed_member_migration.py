import pytest
from sqlalchemy import select, text

from dev.factories.health import create_contact
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.models import ContactLink
from tests.support.migrations import import_migration

migration = import_migration("revoke_pickup_rights_of_removed_members")


@pytest.mark.parametrize(
    ("name", "is_emergency", "expected_rights"),
    [
        ("marcus whitfield", True, [(True, False)]),
        ("Marcus Whitfield", False, []),
        ("June Okafor", False, [(False, True)]),
    ],
    ids=["also-emergency-contact", "pickup-only", "never-a-member"],
)
async def test_migration_revokes_only_a_removed_members_pickup_right(
    session, spouse, ava, name, is_emergency, expected_rights
):
    spouse.person.removed_at = get_current_time()
    await create_contact(session, ava, name=name, is_emergency=is_emergency, is_pickup=True)

    await session.execute(text(migration.REVOKE_PICKUP_RIGHTS))

    rights = await session.execute(select(ContactLink.is_emergency, ContactLink.is_pickup))
    assert rights.all() == expected_rights
