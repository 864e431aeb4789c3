"""Changes to a user that only their branch makes."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.address_corrections import redirect_unsent_mail
from fieldhouse.auth.invitations import get_available_email
from fieldhouse.auth.models import Role, User
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


def assign_role(user: User, *, role: Role, staff_branch_id: UUID | None) -> None:
    """Give `user` `role` in addition to Role.MEMBER, which every user keeps."""
    if role is Role.MEMBER:
        user.roles, user.staff_branch_id = [Role.MEMBER], None
    elif staff_branch_id is None:
        raise InvalidInputError({"staffBranchId": _("Choose the branch where they work.")})
    else:
        user.roles, user.staff_branch_id = [Role.MEMBER, role], staff_branch_id


async def change_sign_in_email(session: AsyncSession, *, user: User, email: str) -> None:
    """Change the address of `user` and of their loaded person, and sign them out everywhere."""
    old_email = user.email
    user.person.email = normalize_email(email)
    user.email = await get_available_email(session, user.person)
    user.has_verified_email = True
    await redirect_unsent_mail(session, {old_email: user.email})
    await revoke_credentials(session, user_id=user.id)


async def disable_user(session: AsyncSession, *, user: User) -> None:
    user.is_active = False
    await revoke_credentials(session, user_id=user.id)
