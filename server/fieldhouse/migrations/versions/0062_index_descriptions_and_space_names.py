"""Index the descriptions of programs and events, and the names of spaces, for search."""

from alembic import op

revision = "0062"
down_revision = "0061"


def upgrade() -> None:
    op.execute(
        "CREATE INDEX ix_offerings_description_search ON offerings"
        " USING gin ((' ' || fold_text(description)) gin_trgm_ops)"
        " WHERE kind IN ('program', 'event')"
    )
    op.execute(
        "CREATE INDEX ix_spaces_search ON spaces USING gin (build_search_text(name) gin_trgm_ops)"
    )


def downgrade() -> None:
    op.drop_index("ix_spaces_search", "spaces")
    op.drop_index("ix_offerings_description_search", "offerings")
