from datetime import date

import pytest
from sqlalchemy import select, text

from dev.factories.branches import create_branch
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import MembershipTerm, TermOrigin
from fieldhouse.memberships.terms import close_term, open_term, record_transfers
from tests.support.memberships import list_terms
from tests.support.migrations import import_migration

JOINED_ON = date(2026, 12, 5)
migration = import_migration("record_branch_and_type_of_terms")


@pytest.fixture
async def term(session, household):
    await open_term(session, household, origin=TermOrigin.SALE, starts_on=JOINED_ON)


@pytest.fixture
async def new_branch(session):
    return await create_branch(session, name="Hillcrest")


async def test_late_dues_job_records_a_type_change_on_its_effective_date(
    session, term, subscription, adult_type, apply_change, bill_on
):
    await apply_change("change_type", membershipTypeId=str(adult_type.id))

    await bill_on("2027-03-20")

    assert await list_terms(session) == [
        ("sale", "2026-12-05", "2027-02-01"),
        ("transfer", "2027-02-01", None),
    ]


async def test_renewal_records_its_type(session, household, price, adult_type, apply_change):
    household.membership_status = MembershipStatus.EXPIRED

    await apply_change("renew", membershipTypeId=str(adult_type.id))

    type_ids = select(MembershipTerm.membership_type_id).filter_by(ends_on=None)
    assert await session.scalar(type_ids) == adult_type.id


async def test_renewal_of_an_open_term_records_a_type_change(
    session, term, household, price, adult_type, apply_change
):
    household.membership_status = MembershipStatus.EXPIRED

    await apply_change("renew", membershipTypeId=str(adult_type.id))

    assert (await list_terms(session))[-1] == ("transfer", "2027-01-12", None)


async def test_term_does_not_end_before_its_transfer(session, term, household, new_branch):
    household.branch_id = new_branch.id
    await record_transfers(session)

    await close_term(session, household.id, ends_on=date(2027, 1, 11))

    assert (await list_terms(session))[-1] == ("transfer", "2027-01-12", "2027-01-12")


@pytest.mark.parametrize(
    ("origin", "expected_joined_on"), [(TermOrigin.SALE, JOINED_ON), (TermOrigin.EXISTING, None)]
)
async def test_migration_fills_existing_terms(session, household, origin, expected_joined_on):
    # The temporary table has no constraints and hides the real one until the transaction ends.
    await session.execute(
        text("CREATE TEMPORARY TABLE membership_terms ON COMMIT DROP AS TABLE membership_terms")
    )
    session.add(MembershipTerm(household_id=household.id, origin=origin, starts_on=JOINED_ON))
    await session.flush()

    await session.execute(text(migration.FILL_TERMS))

    rows = await session.execute(
        select(
            MembershipTerm.branch_id, MembershipTerm.membership_type_id, MembershipTerm.joined_on
        )
    )
    assert rows.one() == (household.branch_id, household.membership_type_id, expected_joined_on)


async def test_downgrade_restores_the_start_of_a_transferred_term(
    session, term, household, new_branch
):
    household.branch_id = new_branch.id
    await record_transfers(session)

    await session.execute(text(migration.MERGE_TRANSFERRED_TERMS))

    assert ("sale", "2026-12-05", None) in await list_terms(session)
