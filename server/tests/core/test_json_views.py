from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import false, literal, select, text

from fieldhouse.branches.models import Branch
from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.core.json_views import build_json_object, parse_json_as, select_json_array


@dataclass(frozen=True)
class NamedView:
    id: UUID
    name: str


@dataclass(frozen=True)
class TimedView:
    at: datetime


NAMED_JSON = build_json_object(NamedView, Branch)


async def test_fields_come_from_the_attributes_of_the_same_name(session, branch):
    branch.name = 'O\'Hare "North" \\ ñ'

    view = await session.scalar(select(parse_json_as(NamedView, NAMED_JSON)))

    assert view == NamedView(branch.id, 'O\'Hare "North" \\ ñ')


async def test_a_response_model_can_be_the_view(session, branch):
    json_object = build_json_object(BranchSummary, Branch)

    summary = await session.scalar(select(parse_json_as(BranchSummary, json_object)))

    assert summary == BranchSummary.model_validate(branch)


@pytest.mark.parametrize("timezone", ["UTC", "America/Chicago", "Asia/Kolkata"])
async def test_an_instant_is_in_utc_in_any_connection_time_zone(session, timezone):
    instant = datetime(2027, 3, 14, 8, 30, 0, 123456, tzinfo=UTC)
    await session.execute(text(f"SET LOCAL TIME ZONE '{timezone}'"))
    json_object = build_json_object(TimedView, None, at=literal(instant))

    view = await session.scalar(select(parse_json_as(TimedView, json_object)))

    assert (view.at, view.at.utcoffset()) == (instant, timedelta(0))


async def test_an_array_of_no_rows_is_empty(session):
    array = select_json_array(NAMED_JSON, Branch.name).where(false()).scalar_subquery()

    assert await session.scalar(select(parse_json_as(list[NamedView], array))) == []
