"""Link a class series to its previous season, and add moved class dates and closed holidays."""

import sqlalchemy as sa
from alembic import op

revision = "0057"
down_revision = "0056"


def upgrade() -> None:
    op.add_column("class_series", sa.Column("previous_series_id", sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_class_series_previous_series_id_class_series"),
        "class_series",
        "class_series",
        ["previous_series_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(
        op.f("ix_class_series_previous_series_id"), "class_series", ["previous_series_id"]
    )
    op.add_column("offerings", sa.Column("regular_date", sa.Date()))
    op.add_column(
        "holidays", sa.Column("is_closed", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("holidays", "is_closed")
    op.drop_column("offerings", "regular_date")
    op.drop_column("class_series", "previous_series_id")
