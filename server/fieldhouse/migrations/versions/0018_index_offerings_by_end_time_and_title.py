"""Index offerings by end time and title."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_index(
        op.f("ix_form_signatures_sequence"), "form_signatures", ["sequence"], unique=False
    )
    op.create_index(
        op.f("ix_occurrences_space_id_starts_at"),
        "occurrences",
        ["space_id", "starts_at"],
        unique=False,
    )
    op.drop_index(op.f("ix_offerings_series_id"), table_name="offerings")
    op.create_index(op.f("ix_offerings_ends_at"), "offerings", ["ends_at"], unique=False)
    op.create_index(
        op.f("ix_offerings_kind_ends_at"), "offerings", ["kind", "ends_at"], unique=False
    )
    op.create_index(
        "ix_offerings_search",
        "offerings",
        [sa.literal_column("fold_text(title)").label("title")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_offerings_series_id_ends_at"), "offerings", ["series_id", "ends_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_offerings_series_id_ends_at"), table_name="offerings")
    op.drop_index(
        "ix_offerings_search",
        table_name="offerings",
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_offerings_kind_ends_at"), table_name="offerings")
    op.drop_index(op.f("ix_offerings_ends_at"), table_name="offerings")
    op.create_index(op.f("ix_offerings_series_id"), "offerings", ["series_id"], unique=False)
    op.drop_index(op.f("ix_occurrences_space_id_starts_at"), table_name="occurrences")
    op.drop_index(op.f("ix_form_signatures_sequence"), table_name="form_signatures")
