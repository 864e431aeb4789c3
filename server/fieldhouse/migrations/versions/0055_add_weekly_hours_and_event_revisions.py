"""Add the structured hours of branches, and the revisions of calendar feed events."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0055"
down_revision = "0054"


def upgrade() -> None:
    op.add_column("branches", sa.Column("weekly_hours", JSONB, server_default="[]", nullable=False))
    op.add_column(
        "calendar_subscriptions",
        sa.Column("event_revisions", JSONB, server_default="{}", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("calendar_subscriptions", "event_revisions")
    op.drop_column("branches", "weekly_hours")
