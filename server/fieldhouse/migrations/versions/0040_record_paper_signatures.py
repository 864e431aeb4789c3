"""Record the admin who entered a signature on paper."""

import sqlalchemy as sa
from alembic import op

revision = "0040"
down_revision = "0039"


def upgrade() -> None:
    op.add_column(
        "form_signatures", sa.Column("clerk_id", sa.Uuid(), sa.ForeignKey("admin_accounts.id"))
    )


def downgrade() -> None:
    op.drop_column("form_signatures", "clerk_id")
