"""Fails when a column or child table is added. Decide in timetable/copying what a copy gets."""

import pytest

from fieldhouse.core.database import Base
from fieldhouse.timetable.copying.records import UNCOPIED_COLUMNS

LISTING_COLUMNS = (
    "branch_id title description category what_to_bring capacity min_age max_age min_age_months"
    " max_age_months membership_type_ids meets_on_holidays is_draft"
)
# Carried unchanged, or shifted or replaced in copying/saving.py.
COPIED_COLUMNS = {
    "offerings": (
        f"{LISTING_COLUMNS} kind series_id group_id photo_id price_cents membership_prices extras"
        " sibling_discount_percent deposit_cents balance_due_days is_childcare"
        " motif registration_opens_at cancel_deadline starts_at ends_at"
    ),
    "class_series": (
        f"{LISTING_COLUMNS} weekdays start_time end_time last_date space_id first_section"
        " last_section instructor staff_user_ids booking_window_days"
    ),
    "occurrences": "offering_id starts_at ends_at space_id first_section last_section instructor",
    "program_groups": "branch_id title description unit",
    "offering_forms": "offering_id form_id",
    # A trigger sets starts_at.
    "staff_assignments": "occurrence_id user_id starts_at",
}
# What members and staff did, which a copy starts without.
UNCOPIED_CHILD_TABLES = {
    "absence_reports",
    "announcements",
    "attendance_events",
    "attendance_records",
    "doses",
    "incidents",
    "participants",
    "past_enrollments",
    "registrations",
    "roster_submissions",
    "safety_sheet_downloads",
    "weekly_booking_decisions",
    "weekly_bookings",
}


@pytest.mark.parametrize("table_name", COPIED_COLUMNS)
def test_every_column_is_copied_or_excluded(table_name):
    column_names = set(Base.metadata.tables[table_name].columns.keys())

    assert column_names - UNCOPIED_COLUMNS == set(COPIED_COLUMNS[table_name].split())


def test_every_child_table_is_copied_or_excluded():
    child_table_names = {
        table.name
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in COPIED_COLUMNS
    }

    assert child_table_names - COPIED_COLUMNS.keys() == UNCOPIED_CHILD_TABLES
