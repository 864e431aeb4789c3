"""Index the registrations that a roster leaves out."""

import sqlalchemy as sa
from alembic import op

revision = "0065"
down_revision = "0064"


def upgrade() -> None:
    op.create_index(
        "ix_registrations_unconfirmed",
        "registrations",
        ["offering_id"],
        postgresql_where=sa.text("state <> 'confirmed'"),
        postgresql_include=["id"],
    )


def downgrade() -> None:
    op.drop_index("ix_registrations_unconfirmed", "registrations")
