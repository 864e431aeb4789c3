"""HTML responses, and the filters and globals of the templates."""

from collections.abc import Sequence
from datetime import date, datetime, time
from functools import lru_cache
from http import HTTPStatus
from zoneinfo import ZoneInfo

from babel import dates
from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context
from jinja2.runtime import Context
from starlette.requests import Request
from starlette.responses import HTMLResponse, RedirectResponse, Response

from fieldhouse.admin.billing.revisions import get_revision
from fieldhouse.admin.core.context import get_context
from fieldhouse.admin.core.csrf import get_csrf_token
from fieldhouse.admin.core.flash_messages import pop_flash_messages
from fieldhouse.admin.core.navigation import build_navigation
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.urls import build_record_url, build_view_url
from fieldhouse.billing.notifications import describe_payment_method
from fieldhouse.catalog.publication import is_published
from fieldhouse.catalog.section_labels import format_section_count
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.core.formatting import format_wall_clock_time
from fieldhouse.registrations.lifecycle import get_effective_status

LOCALE = "en_US"
# By ISO number.
WEEKDAY_NAMES = {1: "Mon", 2: "Tue", 3: "Wed", 4: "Thu", 5: "Fri", 6: "Sat", 7: "Sun"}

_IRREGULAR_LABELS = {"mind_body": "Mind & body"}


def render_page(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, /, **values: object
) -> Response:
    html = _environment.get_template(template_name).render(values, request=request)
    return HTMLResponse(html, status_code)


def redirect_to(url: str) -> Response:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


@lru_cache(maxsize=1024)
def format_date(day: date, pattern: str = "MMM d, y") -> str:
    return dates.format_date(day, pattern, LOCALE)


def format_time(local_time: time | str) -> str:
    """Format a wall-clock time, or its ISO text, as in "5:30 PM"."""
    return format_wall_clock_time(time.fromisoformat(str(local_time)))


def format_weekdays(weekdays: Sequence[int]) -> str:
    """Format ascending ISO numbers as in "Mon, Wed", or four or more in a row as in "Mon–Fri"."""
    if len(weekdays) == len(WEEKDAY_NAMES):
        return "Every day"
    names = [WEEKDAY_NAMES[weekday] for weekday in weekdays]
    is_range = len(weekdays) > 3 and weekdays[-1] - weekdays[0] == len(weekdays) - 1
    return f"{names[0]}–{names[-1]}" if is_range else ", ".join(names)


def format_local_date(instant: datetime, timezone: str) -> str:
    return format_date(get_local_date(instant, timezone))


def format_local_time(instant: datetime, timezone: str) -> str:
    return format_wall_clock_time(instant.astimezone(ZoneInfo(timezone)))


def format_local_datetime(instant: datetime, timezone: str) -> str:
    return f"{format_local_date(instant, timezone)}, {format_local_time(instant, timezone)}"


def format_label(value: str) -> str:
    """Format an enum value such as `on_hold` as "On hold"."""
    return _IRREGULAR_LABELS.get(value, value.replace("_", " ").capitalize())


@pass_context
def _format_money(template_context: Context, amount_cents: int) -> str:
    return get_context(template_context["request"]).format_money(amount_cents)


_environment = Environment(
    loader=PackageLoader("fieldhouse.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(
    date=format_date,
    effective_status=get_effective_status,
    label=format_label,
    local_date=format_local_date,
    local_datetime=format_local_datetime,
    local_time=format_local_time,
    money=_format_money,
    payment_method=describe_payment_method,
    section_count=format_section_count,
    time=format_time,
    weekdays=format_weekdays,
)
_environment.globals.update(
    Permission=Permission,
    build_navigation=build_navigation,
    build_record_url=build_record_url,
    build_view_url=build_view_url,
    get_context=get_context,
    get_csrf_token=get_csrf_token,
    get_current_time=get_current_time,
    get_local_date=get_local_date,
    get_revision=get_revision,
    is_published=is_published,
    pop_flash_messages=pop_flash_messages,
)
