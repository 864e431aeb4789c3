"""Index the back office's session search, its branch filters and the discounts of invoices."""

from alembic import op

revision = "0061"
down_revision = "0060"


def upgrade() -> None:
    op.execute(
        "CREATE INDEX ix_occurrences_search ON occurrences"
        " USING gin (build_search_text(instructor) gin_trgm_ops)"
    )
    op.create_index(
        "ix_occurrences_offering_id_starts_at_ends_at",
        "occurrences",
        ["offering_id", "starts_at", "ends_at"],
        postgresql_include=["id"],
    )
    op.drop_index("ix_occurrences_offering_id", "occurrences")
    op.create_index(
        "ix_offerings_branch_id_ends_at",
        "offerings",
        ["branch_id", "ends_at"],
        postgresql_include=["id"],
    )
    op.create_index("ix_invoice_lines_type", "invoice_lines", ["type"])


def downgrade() -> None:
    op.drop_index("ix_invoice_lines_type", "invoice_lines")
    op.drop_index("ix_offerings_branch_id_ends_at", "offerings")
    op.create_index("ix_occurrences_offering_id", "occurrences", ["offering_id"])
    op.drop_index("ix_occurrences_offering_id_starts_at_ends_at", "occurrences")
    op.drop_index("ix_occurrences_search", "occurrences")
