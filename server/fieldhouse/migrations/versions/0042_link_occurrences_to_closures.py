"""Link occurrences to the closure that affected them, and give class series sections."""

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.add_column("class_series", sa.Column("first_section", sa.Integer()))
    op.add_column("class_series", sa.Column("last_section", sa.Integer()))
    op.add_column("occurrences", sa.Column("closure_id", sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_occurrences_closure_id"),
        "occurrences",
        "closures",
        ["closure_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_occurrences_closure_id"), "occurrences", ["closure_id"])


def downgrade() -> None:
    op.drop_column("occurrences", "closure_id")
    op.drop_column("class_series", "last_section")
    op.drop_column("class_series", "first_section")
