import pytest
from sqlalchemy import func, select

from dev.factories.households import create_membership_type
from dev.factories.memberships import create_membership_price
from dev.factories.users import create_household_head
from fieldhouse.billing.models import Invoice, Payment
from fieldhouse.households.models import Household, Person
from tests.support.admin import read_errors, read_text
from tests.support.memberships import list_billed_periods, list_terms
from tests.support.notifications import list_mail_subjects


@pytest.fixture
async def membership_type(session):
    membership_type = await create_membership_type(session, name="Family")
    await create_membership_price(session, membership_type, joining_fee_cents=5000)
    return membership_type


@pytest.fixture
def preview_sale(admin_client, branch, membership_type):
    values = {
        "name": "Reyes",
        "branch_id": branch.id,
        "first_name": "Inés",
        "last_name": "Reyes",
        "date_of_birth": "1985-04-02",
        "email": "ines@example.org",
        "should_invite": "y",
        "people-0-first_name": "Noa",
        "people-0-date_of_birth": "2018-05-17",
        "people-0-relationship": "child",
        "membership_type_id": membership_type.id,
        "starts_on": "2027-01-20",
        "payment": "cash",
    }
    path = "/admin/households/sell-membership"
    return lambda **changes: admin_client.submit_form(path, values | changes)


@pytest.fixture
def confirm_sale(admin_client, preview_sale):
    async def confirm_sale(**changes):
        return await admin_client.confirm_preview(await preview_sale(**changes))

    return confirm_sale


async def count_households(session):
    return await session.scalar(select(func.count(Household.id)))


async def test_preview_states_the_total_and_saves_nothing(session, preview_sale):
    text = read_text(await preview_sale())

    assert "$30.58 for Jan 20, 2027 to Jan 31, 2027" in text
    assert "To collect now (cash) $80.58" in text
    assert await count_households(session) == 0


async def test_sale_creates_the_people(session, confirm_sale):
    await confirm_sale()

    assert sorted(await session.scalars(select(Person.first_name))) == ["Inés", "Noa"]


async def test_sale_records_the_first_payment_with_its_clerk(session, admin_account, confirm_sale):
    await confirm_sale()

    payments = await session.execute(select(Payment.amount_cents, Payment.clerk_id))
    assert payments.all() == [(8058, admin_account.id)]


async def test_sale_invites_the_head(session, confirm_sale):
    await confirm_sale()

    subjects = await list_mail_subjects(session, "ines@example.org")
    assert subjects[-1].startswith("Your Fieldhouse account is ready")


async def test_sale_counts_as_joining_on_the_start_date(session, confirm_sale):
    await confirm_sale()

    assert await list_terms(session) == [("sale", "2027-01-20", None)]


async def test_job_continues_after_the_first_period(session, clock, run_job, confirm_sale):
    await confirm_sale()
    clock.move_to("2027-02-01T18:00:00+00:00")

    await run_job("bill_dues")

    assert await list_billed_periods(session) == [("2027-01-20", 8058), ("2027-02-01", 7900)]


async def test_paying_later_leaves_the_invoice_open(session, confirm_sale):
    await confirm_sale(payment="later")

    assert await session.scalar(select(Invoice.status)) == "open"


async def test_changed_total_is_previewed_again(admin_client, preview_sale):
    response = await admin_client.confirm_preview(await preview_sale(), {"starts_on": "2027-02-01"})

    assert "To collect now (cash) $129.00" in read_text(response)


async def test_same_name_and_birth_date_gives_a_warning(head, preview_sale):
    response = await preview_sale(
        first_name="DANA", last_name="Whitfield", date_of_birth=head.person.date_of_birth
    )

    assert "has the same name and date of birth" in read_text(response)


async def test_warning_names_nobody_at_another_branch(session, other_branch, preview_sale):
    user = await create_household_head(session, other_branch)

    text = read_text(await preview_sale(email=user.email.upper()))

    assert f"A member at Northgate has the email {user.email}." in text
    assert "Whitfield" not in text


async def test_refused_invitation_saves_nothing(session, head, confirm_sale):
    response = await confirm_sale(email=head.email)

    assert read_errors(response) == ["Someone else already signs in with this email."]
    assert await count_households(session) == 1


async def test_type_that_is_too_small_is_refused(membership_type, preview_sale):
    membership_type.max_household_size = 1

    assert read_errors(await preview_sale()) == [
        "This household has more people than the Family membership allows."
    ]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"starts_on": "2027-01-11"}, "Choose today or one of the next 90 days."),
        ({"date_of_birth": "2015-01-01"}, "The head of a household must be an adult."),
        ({"people-0-date_of_birth": "2030-01-01"}, "A date of birth can't be in the future."),
        ({"email": ""}, "Enter an email, or don't send the invitation."),
    ],
)
async def test_bad_input_is_refused_at_its_field(preview_sale, changes, expected_error):
    assert read_errors(await preview_sale(**changes))[0] == expected_error
