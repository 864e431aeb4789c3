from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.core.json_views import build_json_object


@dataclass(frozen=True)
class ClosureView:
    space_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    reason: str


@dataclass(frozen=True)
class HolidayView:
    name: str
    first_date: date
    last_date: date


CLOSURE_JSON = build_json_object(ClosureView, Closure)
HOLIDAY_JSON = build_json_object(HolidayView, Holiday)
