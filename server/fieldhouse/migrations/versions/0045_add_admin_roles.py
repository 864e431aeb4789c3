"""Add admin roles. Existing admins become administrators."""

import sqlalchemy as sa
from alembic import op

revision = "0045"
down_revision = "0044"


def upgrade() -> None:
    op.add_column(
        "admin_accounts",
        sa.Column("role", sa.String(40), server_default="administrator", nullable=False),
    )
    op.alter_column("admin_accounts", "role", server_default=None)


def downgrade() -> None:
    op.drop_column("admin_accounts", "role")
