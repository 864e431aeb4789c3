"""Index the back office's lists of sessions, cancelled rosters and updates."""

import sqlalchemy as sa
from alembic import op

revision = "0056"
down_revision = "0055"

_SEARCH_COLUMN_BY_TABLE = {"occurrences": "instructor", "branch_updates": "title"}


def upgrade() -> None:
    op.create_index(op.f("ix_occurrences_starts_at_ends_at"), "occurrences", ["starts_at", "ends_at"])
    op.drop_index(op.f("ix_occurrences_starts_at"), table_name="occurrences")
    op.create_index(
        "ix_offerings_cancelled",
        "offerings",
        ["ends_at"],
        postgresql_where=sa.text("cancelled_at IS NOT NULL"),
    )
    for table_name, column_name in _SEARCH_COLUMN_BY_TABLE.items():
        op.create_index(
            f"ix_{table_name}_search",
            table_name,
            [sa.literal_column(f"build_search_text({column_name})").label(column_name)],
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
        )


def downgrade() -> None:
    for table_name in _SEARCH_COLUMN_BY_TABLE:
        op.drop_index(f"ix_{table_name}_search", table_name=table_name)
    op.drop_index("ix_offerings_cancelled", table_name="offerings")
    op.create_index(op.f("ix_occurrences_starts_at"), "occurrences", ["starts_at"])
    op.drop_index(op.f("ix_occurrences_starts_at_ends_at"), table_name="occurrences")
