"""Store the people that a notification or mail names."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"

TABLE_NAMES = ("notifications", "outbox_messages")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(
            table_name,
            sa.Column("named_person_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "named_person_ids")
