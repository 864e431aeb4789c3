"""Add record versions."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"

TABLE_NAMES = (
    "branch_updates",
    "branches",
    "class_series",
    "contacts",
    "health_records",
    "households",
    "immunizations",
    "incidents",
    "membership_types",
    "notification_preferences",
    "occurrences",
    "offerings",
    "persons",
    "spaces",
    "task_items",
    "tasks",
    "users",
)


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(
            table_name, sa.Column("version", sa.Integer(), server_default="1", nullable=False)
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "version")
