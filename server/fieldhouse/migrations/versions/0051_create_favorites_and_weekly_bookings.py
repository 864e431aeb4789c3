"""Create favorites and weekly bookings, and let an update be urgent."""

import sqlalchemy as sa
from alembic import op

revision = "0051"
down_revision = "0050"


def upgrade() -> None:
    op.add_column(
        "branches",
        sa.Column("weekly_booking_percent", sa.Integer(), server_default="50", nullable=False),
    )
    op.add_column("branch_updates", sa.Column("urgent_until", sa.DateTime(timezone=True)))
    op.create_table(
        "favorites",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("kind", sa.String(40), primary_key=True),
        sa.Column("folded_name", sa.Text(), primary_key=True),
    )
    op.create_table(
        "weekly_bookings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "series_id",
            sa.Uuid(),
            sa.ForeignKey("class_series.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("person_id", sa.Uuid(), sa.ForeignKey("persons.id"), nullable=False, index=True),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paused_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("series_id", "weekday", "person_id"),
    )
    op.create_table(
        "weekly_booking_decisions",
        sa.Column(
            "offering_id",
            sa.Uuid(),
            sa.ForeignKey("offerings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "person_id", sa.Uuid(), sa.ForeignKey("persons.id"), primary_key=True, index=True
        ),
        sa.Column("outcome", sa.String(40), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
    )


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE type LIKE 'weekly_booking_%'")
    for table_name in ("weekly_booking_decisions", "weekly_bookings", "favorites"):
        op.drop_table(table_name)
    op.drop_column("branch_updates", "urgent_until")
    op.drop_column("branches", "weekly_booking_percent")
