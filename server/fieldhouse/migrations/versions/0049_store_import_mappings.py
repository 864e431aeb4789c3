"""Store the layout of a member file and the admin's mapping of it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0049"
down_revision = "0048"


def upgrade() -> None:
    for column_name in ("layout", "mapping", "choice_counts"):
        op.add_column(
            "member_imports",
            sa.Column(column_name, postgresql.JSONB(), server_default="{}", nullable=False),
        )


def downgrade() -> None:
    op.execute("DELETE FROM member_imports WHERE status = 'needs_mapping'")
    for column_name in ("layout", "mapping", "choice_counts"):
        op.drop_column("member_imports", column_name)
