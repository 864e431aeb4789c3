from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import load_account
from dev.factories.admin import create_admin, create_branch_admin
from dev.factories.users import create_password_hash
from dev.sample_data.center import SampleCenter
from fieldhouse.admin.models import AdminRole
from fieldhouse.privacy.deletion_requests import request_deletion


async def load_admins(session: AsyncSession, center: SampleCenter) -> None:
    account = load_account("admin")
    await create_admin(
        session, email=account.email, password_hash=create_password_hash(account.password)
    )
    await create_branch_admin(
        session,
        center.northgate,
        name="Priya Raman",
        email="priya.raman@example.org",
        role=AdminRole.PROGRAM_MANAGER,
    )
    await create_branch_admin(
        session,
        center.lakeview,
        name="Curtis Bell",
        email="curtis.bell@example.org",
        role=AdminRole.FRONT_DESK,
    )
    await request_deletion(session, user_id=center.households[-1].head.id)
