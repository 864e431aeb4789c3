import pytest
from starlette.datastructures import FormData
from wtforms import Form
from wtforms.form import BaseForm

from dev.factories.users import create_household_head
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField, IntegerField, MoneyField, RowsField, TextField
from fieldhouse.admin.core.scoped_fields import HouseholdField, load_scoped_fields

INVALID_AMOUNT = "Enter an amount, like 45 or 45.50."


class RowForm(Form):
    name = TextField("Name")


@pytest.fixture
def context(session, settings, admin_account, branch):
    return AdminContext(
        request=None,
        session=session,
        settings=settings,
        payment_gateway=None,
        account=admin_account,
        branches=[branch],
    )


def create_form(field, data):
    form = BaseForm({"value": field})
    form.process(FormData(data))
    return form


def validate_field(field, text):
    form = create_form(field, {"value": text})
    form.validate()
    return form["value"]


async def validate_lookup(context, field, text):
    form = create_form(field, {"value": text})
    await load_scoped_fields(form, context)
    form.validate()
    return form["value"]


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("45", 4500), ("45.5", 4550), (" $1,250.07 ", 125007), (".29", 29), ("0", 0)],
)
def test_money_field_reads_dollars_as_cents(text, expected_cents):
    field = validate_field(MoneyField("Price"), text)

    assert (field.data, field.errors) == (expected_cents, [])


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        (MoneyField("Price"), "12,50", INVALID_AMOUNT),
        (MoneyField("Price"), "1.005", INVALID_AMOUNT),
        (MoneyField("Price"), "-5", INVALID_AMOUNT),
        (MoneyField("Price"), "NaN", INVALID_AMOUNT),
        (MoneyField("Price"), "100000.01", "Enter an amount from 0.00 to 100,000.00."),
        (MoneyField("Price"), "", "This is required."),
        (TextField("Name"), "   ", "This is required."),
        (TextField("Name", max_length=3), "four", "Use 3 characters or fewer."),
        (TextField("Name"), "a\x00b", "This contains a character that can't be saved."),
        (IntegerField("Size", maximum=20), str(10**30), "Enter a number from 0 to 20."),
        (DateField("Date"), "9999-01-01", "Enter a year from 1900 to 2100."),
        (DateField("Date"), "2027-02-30", "Not a valid date value."),
    ],
)
def test_invalid_input_gives_one_message(field, text, expected):
    assert validate_field(field, text).errors == [expected]


@pytest.mark.parametrize("field_class", [MoneyField, DateField])
def test_optional_field_reads_empty_input_as_none(field_class):
    field = validate_field(field_class("Label", is_required=False), "")

    assert (field.data, field.errors) == (None, [])


def test_rows_field_refuses_excess_rows_instead_of_dropping_them():
    field = RowsField("Extras", RowForm, max_row_count=1)
    form = create_form(field, {"value-0-name": "Chairs", "value-4-name": "Tables"})

    form.validate()

    assert form["value"].errors == ["Add no more than 1."]


async def test_household_field_accepts_a_suggestion(admin_client, context, household):
    [suggestion] = (await admin_client.get("/admin/lookups/households?search=dana")).json()

    field = await validate_lookup(context, HouseholdField("Household"), suggestion["value"])

    assert field.record is household


async def test_household_field_accepts_a_number_alone(context, household):
    field = await validate_lookup(context, HouseholdField("Household"), household.number)

    assert field.record is household


async def test_household_field_refuses_other_branch_household(session, context, other_branch):
    other_head = await create_household_head(session, other_branch)

    field = await validate_lookup(
        context, HouseholdField("Household"), other_head.person.household.number
    )

    assert field.errors == ["Choose one of the matches that appear as you type."]
