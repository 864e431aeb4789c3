"""Index the back office's lists of sessions, cancelled rosters and updates."""

import sqlalchemy as sa
from alembic import op

revision = "0056"
down_revision = "0055"


def upgrade() -> None:
    op.create_index(
        op.f("ix_occurrences_starts_at_ends_at"), "occurrences", ["starts_at", "ends_at"]
    )
    op.drop_index(op.f("ix_occurrences_starts_at"), table_name="occurrences")
    op.create_index(
        "ix_offerings_cancelled",
        "offerings",
        ["ends_at"],
        postgresql_where=sa.text("cancelled_at IS NOT NULL"),
    )
    op.create_index(
        "ix_branch_updates_search",
        "branch_updates",
        [sa.literal_column("build_search_text(title)").label("title")],
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index("ix_branch_updates_search", table_name="branch_updates")
    op.drop_index("ix_offerings_cancelled", table_name="offerings")
    op.create_index(op.f("ix_occurrences_starts_at"), "occurrences", ["starts_at"])
    op.drop_index(op.f("ix_occurrences_starts_at_ends_at"), table_name="occurrences")
