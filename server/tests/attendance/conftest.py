import pytest

from dev.factories.attendance import create_staffed_occurrence


@pytest.fixture
async def occurrence(session, branch, volunteer, ava):
    """An occurrence at 8:30–9:30 AM today, with `volunteer` assigned and `ava` on the roster."""
    return await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
