"""The readiness probe, used by load balancers and by the app's connectivity check."""

from fastapi import APIRouter
from sqlalchemy import select

from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


@router.api_route("/healthz", methods=["GET", "HEAD"], include_in_schema=False)
async def check_readiness(session: DatabaseSession) -> dict[str, str]:
    await session.execute(select(1))
    return {"status": "ok"}
