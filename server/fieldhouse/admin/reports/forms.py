"""The filters of the reports. Each field is a query parameter."""

from wtforms import SelectField

from fieldhouse.admin.core.choice_fields import RecordField, create_enum_choices
from fieldhouse.admin.core.period_form import PeriodForm, ScopeForm
from fieldhouse.admin.core.rendering import WEEKDAY_NAMES
from fieldhouse.catalog.models import Category, OfferingKind
from fieldhouse.reports.unpaid import AGE_THRESHOLD_DAYS


def _coerce_category(value: str | None) -> Category | None:
    return Category(value) if value else None


class UnpaidForm(ScopeForm):
    min_days_overdue = SelectField(
        "Age",
        coerce=int,
        default=0,
        choices=[
            (0, "All unpaid"),
            (1, "Overdue"),
            *((days, f"Over {days - 1} days") for days in AGE_THRESHOLD_DAYS[1:]),
        ],
    )


class MembershipForm(PeriodForm):
    membership_type_id = RecordField("Membership", is_required=False, blank_label="All types")


class CategoryForm(PeriodForm):
    category = SelectField(
        "Category",
        coerce=_coerce_category,
        choices=[("", "All categories"), *create_enum_choices(Category)],
    )


class EnrollmentForm(CategoryForm):
    kind = SelectField(
        "Type",
        coerce=OfferingKind,
        default=OfferingKind.PROGRAM,
        choices=[
            (OfferingKind.PROGRAM, "Programs"),
            (OfferingKind.CLASS, "Classes"),
            (OfferingKind.EVENT, "Events"),
        ],
    )


class VisitForm(PeriodForm):
    weekday = SelectField(
        "Day", coerce=int, default=0, choices=[(0, "Every day"), *WEEKDAY_NAMES.items()]
    )
