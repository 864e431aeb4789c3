"""Record verified sign-in addresses and the logins that an import resets."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"

MARK_VERIFIED_ADDRESSES = """
    UPDATE users SET has_verified_email = true
    WHERE id IN (SELECT record_id FROM audit_entries WHERE action = 'Change email')
"""


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("has_verified_email", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "member_imports",
        sa.Column("reset_login_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.execute(MARK_VERIFIED_ADDRESSES)


def downgrade() -> None:
    op.drop_column("member_imports", "reset_login_count")
    op.drop_column("users", "has_verified_email")
