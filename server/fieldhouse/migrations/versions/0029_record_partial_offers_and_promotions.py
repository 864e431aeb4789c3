"""Record partial offers, skipped entries and promotions."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.add_column("registrations", sa.Column("offered_spot_count", sa.Integer()))
    op.add_column("registrations", sa.Column("skip_reason", sa.String(length=40)))
    op.add_column("registrations", sa.Column("reported_overlap_id", sa.Uuid()))
    op.add_column("registrations", sa.Column("promoted_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.execute("UPDATE registrations SET state = 'cancelled' WHERE state = 'offer_expired'")
    op.execute(
        "UPDATE registrations SET state = 'waiting', waitlist_offer_expires_at = NULL"
        " WHERE offered_spot_count IS NOT NULL"
    )
    for column_name in ("offered_spot_count", "skip_reason", "reported_overlap_id", "promoted_at"):
        op.drop_column("registrations", column_name)
