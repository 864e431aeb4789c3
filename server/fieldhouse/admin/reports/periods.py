"""The periods that a report offers in one click, and the labels of dates."""

from datetime import date, timedelta
from enum import StrEnum

from fieldhouse.admin.core.rendering import format_date
from fieldhouse.core.months import add_months
from fieldhouse.reports.scope import ReportScope


class Period(StrEnum):
    TODAY = "Today"
    YESTERDAY = "Yesterday"
    LAST_30_DAYS = "Last 30 days"
    LAST_MONTH = "Last month"
    LAST_12_MONTHS = "Last 12 months"
    LAST_YEAR = "Last year"
    NEXT_30_DAYS = "Next 30 days"
    NEXT_12_MONTHS = "Next 12 months"

    def calculate_dates(self, today: date) -> tuple[date, date]:
        match self:
            case Period.TODAY:
                return today, today
            case Period.YESTERDAY:
                return today - timedelta(days=1), today - timedelta(days=1)
            case Period.LAST_30_DAYS:
                return today - timedelta(days=29), today
            case Period.LAST_MONTH:
                return add_months(today, -1, day=1), add_months(today, -1, day=31)
            case Period.LAST_12_MONTHS:
                return add_months(today, -11, day=1), today
            case Period.LAST_YEAR:
                return date(today.year - 1, 1, 1), date(today.year - 1, 12, 31)
            case Period.NEXT_30_DAYS:
                return today, today + timedelta(days=29)
            case Period.NEXT_12_MONTHS:
                return today, add_months(today, 11, day=31)

    def build_parameters(self, today: date) -> dict[str, str]:
        first_date, last_date = self.calculate_dates(today)
        return {"first_date": str(first_date), "last_date": str(last_date)}


def format_period(scope: ReportScope) -> str:
    if scope.first_date == scope.last_date:
        return format_date(scope.first_date)
    return f"{format_date(scope.first_date)} – {format_date(scope.last_date)}"


def format_interval_labels(scope: ReportScope) -> list[str]:
    pattern = "MMM d" if scope.is_daily else "MMM"
    return [format_date(start, pattern) for start in scope.interval_starts]
