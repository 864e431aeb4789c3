from datetime import date, datetime, timedelta

import pytest

from dev.factories.attendance import add_mark, create_staffed_occurrence
from dev.factories.catalog import create_class, create_empty_series, create_program
from dev.factories.households import create_household
from dev.factories.registrations import create_registration
from fieldhouse.attendance.models import AbsenceReport, Mark
from fieldhouse.core.clock import get_current_time
from fieldhouse.memberships.models import MembershipTerm, TermOrigin
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.visits.models import Visit
from tests.support.reports import export_report, load_metrics, select_columns


async def create_term(session, branch, origin, starts_on, ends_on=None):
    household = await create_household(session, branch)
    session.add(
        MembershipTerm(
            household_id=household.id,
            branch_id=branch.id,
            membership_type_id=household.membership_type_id,
            origin=origin,
            starts_on=starts_on,
            ends_on=ends_on,
        )
    )
    return household


def add_visit(session, branch, visited_at):
    session.add(Visit(branch_id=branch.id, visited_at=datetime.fromisoformat(visited_at)))


async def test_memberships_are_counted_by_month(session, admin_client, branch):
    await create_term(session, branch, TermOrigin.SALE, date(2025, 1, 1), date(2026, 10, 31))
    await create_term(session, branch, TermOrigin.SALE, date(2025, 1, 1), date(2026, 12, 31))
    await create_term(session, branch, TermOrigin.RENEWAL, date(2026, 11, 1))
    await create_term(session, branch, TermOrigin.EXISTING, date(2027, 1, 12))

    rows = await export_report(admin_client, "membership", first_date="2026-11-01")

    assert select_columns(rows, "Month", "Joined", "Added", "Cancelled", "Active") == [
        ("November 2026", "1", "0", "0", "2"),
        ("December 2026", "0", "0", "1", "1"),
        ("January 2027", "0", "1", "0", "2"),
    ]


async def test_memberships_are_filtered_by_type(session, admin_client, branch):
    household = await create_term(session, branch, TermOrigin.SALE, date(2026, 11, 1))
    await create_term(session, branch, TermOrigin.SALE, date(2026, 11, 1))

    metrics = await load_metrics(
        admin_client, "membership", membership_type_id=household.membership_type_id
    )

    assert metrics["Active"] == "1"


async def test_enrollment_counts_confirmed_and_waitlisted_spots(
    session, admin_client, branch, ava, theo
):
    program = await create_program(session, branch, capacity=4)
    await create_registration(session, program, [ava, theo])
    await create_registration(session, program, status=RegistrationStatus.WAITLISTED)
    await create_registration(session, program, status=RegistrationStatus.CANCELLED)

    metrics = await load_metrics(admin_client, "enrollment")

    assert metrics == {"Enrolled": "2", "% full": "50%", "Open": "2", "Waitlisted": "1"}


async def test_enrollment_sums_the_dates_of_a_class(session, admin_client, branch):
    series = await create_empty_series(session, branch)
    for day_count in (1, 8):
        offering = await create_class(
            session, branch, series_id=series.id, capacity=5, starts_in=timedelta(days=day_count)
        )
        await create_registration(session, offering)

    rows = await export_report(admin_client, "enrollment", kind="class")

    assert select_columns(rows, "Capacity", "Enrolled") == [("10", "2")]


async def test_enrollment_omits_drafts_and_cancelled_programs(session, admin_client, branch):
    await create_program(session, branch, title="Published")
    await create_program(session, branch, is_draft=True)
    await create_program(session, branch, cancelled_at=get_current_time())

    assert [row["Title"] for row in await export_report(admin_client, "enrollment")] == [
        "Published"
    ]


async def test_each_person_on_a_roster_has_one_outcome(
    session, admin_client, branch, staff, head, spouse, ava, theo
):
    occurrence = await create_staffed_occurrence(
        session, branch, persons=[head.person, spouse.person, ava, theo]
    )
    add_mark(session, occurrence, head.person, staff, Mark.LATE)
    add_mark(session, occurrence, ava, staff, Mark.ABSENT)
    add_mark(session, occurrence, theo, staff, Mark.ABSENT)
    session.add(AbsenceReport(occurrence_id=occurrence.id, person_id=theo.id, note="Sick"))

    rows = await export_report(admin_client, "attendance")

    headings = ("Attended", "Excused", "No-shows", "Not marked", "% attended")
    assert select_columns(rows, *headings) == [("1", "1", "1", "1", "33.33")]


async def test_attendance_omits_upcoming_and_cancelled_sessions(session, admin_client, branch, ava):
    await create_staffed_occurrence(session, branch, persons=[ava], title="Started")
    await create_staffed_occurrence(session, branch, persons=[ava], starts_in=timedelta(hours=1))
    cancelled = await create_staffed_occurrence(session, branch, persons=[ava])
    cancelled.cancelled_at = get_current_time()

    assert [row["Title"] for row in await export_report(admin_client, "attendance")] == ["Started"]


@pytest.mark.parametrize("report_name", ["enrollment", "attendance"])
async def test_category_filter_selects_one_category(
    session, admin_client, branch, ava, report_name
):
    await create_staffed_occurrence(session, branch, persons=[ava])

    assert len(await export_report(admin_client, report_name, category="sports")) == 1
    assert await export_report(admin_client, report_name, category="dance") == []


async def test_visits_are_counted_by_local_hour(session, global_admin_client, branch, other_branch):
    other_branch.timezone = "America/Los_Angeles"
    add_visit(session, branch, "2027-01-11T09:00-06:00")
    add_visit(session, branch, "2027-01-10T09:59-06:00")
    add_visit(session, other_branch, "2027-01-11T09:00-06:00")

    rows = await export_report(global_admin_client, "visit")

    assert select_columns(rows, "Hour", "Visits") == [("7 AM", "1"), ("8 AM", "0"), ("9 AM", "2")]


async def test_weekday_filter_averages_over_that_weekday(session, admin_client, branch):
    add_visit(session, branch, "2027-01-11T09:00-06:00")
    add_visit(session, branch, "2027-01-10T09:00-06:00")

    metrics = await load_metrics(admin_client, "visit", first_date="2027-01-01", weekday=1)

    assert (metrics["Visits"], metrics["Daily average"]) == ("1", "0.5")
